import type { LucideIcon } from 'lucide-react-native';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { IconTile } from '../../components/IconTile';
import { SelectableRow } from '../../components/Rows';
import { BACKGROUND_SOUNDS, type BackgroundSound } from '../../model/sound';
import type { SceneName } from '../../theme/scenes';
import { space } from '../../theme/tokens';
import { SampleRow } from './SampleRow';
import { useSoundSample } from './useSoundSample';

const TILES: Record<BackgroundSound | 'off', { icon: LucideIcon; scene: SceneName }> = {
  off: { icon: VolumeOff, scene: 'settling' },
  wind: { icon: Wind, scene: 'feet' },
  rain: { icon: CloudDrizzle, scene: 'hereNow' },
  waves: { icon: Waves, scene: 'breathSteps' },
};

export function BackgroundSoundList() {
  const { t } = useTranslation('sound');
  const { updateSettings } = useApplication().settings;
  const chosenSound = useSettings((settings) => settings.backgroundSound);
  const sample = useSoundSample();

  function getRowProps(sound: BackgroundSound | null) {
    const key = sound ?? 'off';
    return {
      leading: <IconTile {...TILES[key]} />,
      label: t(`background.names.${key}`),
      caption: t(`background.captions.${key}`),
      isSelected: sound === chosenSound,
      onPress: () => updateSettings({ backgroundSound: sound }),
    };
  }

  return (
    <View>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {t('background.description')}
      </AppText>
      <View role="radiogroup" aria-label={t('background.title')}>
        <SelectableRow {...getRowProps(null)} />
        {BACKGROUND_SOUNDS.map((sound) => (
          <SampleRow key={sound} sample={sample} sampleId={sound} {...getRowProps(sound)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: space.sm },
});
