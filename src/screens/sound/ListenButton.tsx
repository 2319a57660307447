import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { SampleId } from '../../audio/samplePlayer';
import { IconButton } from '../../components/IconButton';
import { colors, sizes } from '../../theme/tokens';
import type { SoundSample } from './useSoundSample';

interface ListenButtonProps {
  sample: SoundSample;
  sampleId: SampleId;
  /** The name of the voice or sound, for screen readers. */
  name: string;
}

export function ListenButton({ sample, sampleId, name }: ListenButtonProps) {
  const { t } = useTranslation('sound');
  const isPlaying = sample.playingId === sampleId;
  return (
    <IconButton
      isOutlined
      icon={isPlaying ? Square : Play}
      iconSize={16}
      color={isPlaying ? 'accent' : 'text'}
      label={t(isPlaying ? 'stop' : 'listen', { name })}
      onPress={() => (isPlaying ? sample.stopSample() : sample.playSample(sampleId))}
      style={isPlaying && styles.playing}
    />
  );
}

/** Keeps the width of a `ListenButton`, so that the check marks of a list stay in one column. */
export function ListenButtonSpacer({ isLoading = false }: { isLoading?: boolean }) {
  return (
    <View aria-hidden style={styles.spacer}>
      {isLoading && <ActivityIndicator color={colors.textSecondary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  playing: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  spacer: { width: sizes.touchTarget },
});
