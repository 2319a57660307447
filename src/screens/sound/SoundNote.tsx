import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, radii, space } from '../../theme/tokens';
import type { SoundSample } from './useSoundSample';

interface SoundNoteProps {
  title?: string;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

/** Says why a voice or sound is unavailable, and what to do next. */
export function SoundNote({ title, message, children }: SoundNoteProps) {
  return (
    <View aria-live="polite" style={styles.note}>
      {title !== undefined && <AppText variant="label">{title}</AppText>}
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
      {children}
    </View>
  );
}

/** For the volume sliders. A `SampleRow` shows the failure of its own sample. */
export function SampleFailureNote({ failure }: Pick<SoundSample, 'failure'>) {
  const { t } = useTranslation('sound');
  if (failure?.id !== 'currentMix') return null;
  return <SoundNote message={t(`sampleFailures.${failure.reason}`)} />;
}

const styles = StyleSheet.create({
  note: {
    gap: space.xs,
    marginTop: space.md,
    padding: space.md,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
});
