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
import { ListenButton, ListenButtonSpacer } from './ListenButton';
import { SampleFailureNote } from './SoundNote';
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

  return (
    <View>
      <AppText variant="caption" color="textSecondary" style={styles.description}>
        {t('background.description')}
      </AppText>
      <View role="radiogroup" aria-label={t('background.title')}>
        {[null, ...BACKGROUND_SOUNDS].map((sound) => {
          const key = sound ?? 'off';
          const name = t(`background.names.${key}`);
          return (
            <SelectableRow
              key={key}
              leading={<IconTile {...TILES[key]} />}
              label={name}
              caption={sample.playingId === key ? t('playing') : t(`background.captions.${key}`)}
              isSelected={sound === chosenSound}
              onPress={() => updateSettings({ backgroundSound: sound })}
              accessory={
                sound ? (
                  <ListenButton sample={sample} sampleId={sound} name={name} />
                ) : (
                  <ListenButtonSpacer />
                )
              }
            />
          );
        })}
      </View>
      <SampleFailureNote failure={sample.failure} />
    </View>
  );
}

const styles = StyleSheet.create({
  description: { marginBottom: space.sm },
});
