import { useTranslation } from 'react-i18next';

import { useApplication, useSettings } from '../../application/applicationContext';
import { NoticeCard } from '../../components/NoticeCard';
import { SwitchRow } from '../../components/Rows';
import { SectionHeading } from '../../components/SectionHeading';
import type { Settings } from '../../settings/settingsSchema';
import { space } from '../../theme/tokens';
import { BackgroundSoundRow } from '../sound/BackgroundSoundRow';
import { useSoundSample } from '../sound/useSoundSample';
import { VoiceRow } from '../sound/VoiceRow';
import { VolumeRow } from './VolumeRow';

export function GuidanceSection() {
  const { t } = useTranslation(['settings', 'sound']);
  const { settings } = useApplication();
  const { voiceVol, duckVol, haptics } = useSettings((values) => values);
  const { playSample, failure } = useSoundSample();

  function changeMix(changes: Partial<Pick<Settings, 'voiceVol' | 'duckVol'>>): void {
    settings.updateSettings(changes);
    playSample('currentMix');
  }

  return (
    <>
      <SectionHeading>{t('sections.guidance')}</SectionHeading>
      <VolumeRow
        label={t('voiceVolume')}
        volume={voiceVol}
        onChange={(volume) => changeMix({ voiceVol: volume })}
      />
      <VolumeRow
        label={t('musicLevel.label')}
        caption={t('musicLevel.caption')}
        volume={duckVol}
        onChange={(volume) => changeMix({ duckVol: volume })}
      />
      {failure?.id === 'currentMix' && (
        <NoticeCard
          aria-live="polite"
          message={t(`sound:sampleFailures.${failure.reason}`)}
          style={{ marginTop: space.md }}
        />
      )}
      <VoiceRow />
      <BackgroundSoundRow />
      <SwitchRow
        label={t('haptics')}
        isOn={haptics}
        onChange={(isOn) => settings.updateSettings({ haptics: isOn })}
      />
    </>
  );
}
