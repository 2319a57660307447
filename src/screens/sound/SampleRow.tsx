import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SampleId } from '../../audio/samplePlayer';
import { IconButton } from '../../components/IconButton';
import { SelectableRow } from '../../components/Rows';
import { colors } from '../../theme/tokens';
import type { SoundSample } from './useSoundSample';

interface SampleRowProps extends ComponentProps<typeof SelectableRow> {
  sample: SoundSample;
  sampleId: SampleId;
}

/** A choice with a Listen button. The state of its sample replaces the caption. */
export function SampleRow({ sample, sampleId, caption, ...rowProps }: SampleRowProps) {
  const { t } = useTranslation('sound');
  const isPlaying = sample.playingId === sampleId;
  const failure = sample.failure?.id === sampleId ? sample.failure.reason : null;
  const regularCaption = isPlaying ? t('playing') : caption;

  return (
    <SelectableRow
      caption={failure ? t(`sampleFailures.${failure}`) : regularCaption}
      accessory={
        <IconButton
          isOutlined
          icon={isPlaying ? Square : Play}
          iconSize={16}
          color={isPlaying ? 'accent' : 'text'}
          label={t(isPlaying ? 'stop' : 'listen', { name: rowProps.label })}
          onPress={() => (isPlaying ? sample.stopSample() : sample.playSample(sampleId))}
          style={isPlaying && styles.playing}
        />
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  playing: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
