import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import { NoticeCard } from '../../components/NoticeCard';
import { SelectableRow } from '../../components/Rows';
import { VOICE_CHOICES, type VoiceChoice } from '../../model/sound';
import { space } from '../../theme/tokens';
import { SampleRow } from './SampleRow';
import { UnavailableVoiceRow } from './UnavailableVoiceRow';
import { usePhoneVoices } from './usePhoneVoices';
import { useSoundSample } from './useSoundSample';

export function VoiceList() {
  const { t } = useTranslation(['sound', 'common']);
  const { updateSettings } = useApplication().settings;
  const chosenVoice = useSettings((settings) => settings.voice);
  const { getAvailability, retryCheck } = usePhoneVoices();
  const sample = useSoundSample();
  const availabilities = VOICE_CHOICES.map(getAvailability);

  function renderRow(voice: VoiceChoice) {
    const label = t(`voice.names.${voice}`);
    const availability = getAvailability(voice);
    const isSelected = voice === chosenVoice;

    if (availability === 'available') {
      return (
        <SampleRow
          key={voice}
          sample={sample}
          sampleId={voice}
          label={label}
          caption={t(`voice.captions.${voice}`)}
          isSelected={isSelected}
          onPress={() => updateSettings({ voice })}
        />
      );
    }
    if (isSelected) {
      const captionKey = availability === 'notInstalled' ? 'uninstalled' : availability;
      return (
        <SelectableRow key={voice} isSelected label={label} caption={t(`voice.${captionKey}`)} />
      );
    }
    return (
      <UnavailableVoiceRow
        key={voice}
        label={label}
        caption={t(`voice.${availability}`)}
        isLoading={availability === 'checking'}
      />
    );
  }

  return (
    <View>
      <View role="radiogroup" aria-label={t('voice.title')}>
        {VOICE_CHOICES.map(renderRow)}
      </View>
      {availabilities.includes('notInstalled') && (
        <NoticeCard
          aria-live="polite"
          style={styles.notice}
          title={t('voice.install.title')}
          message={t(Platform.OS === 'android' ? 'voice.install.android' : 'voice.install.ios')}
        />
      )}
      {availabilities.includes('unknown') && (
        <NoticeCard
          aria-live="polite"
          style={styles.notice}
          title={t('voice.checkFailed.title')}
          message={t('voice.checkFailed.message')}
        >
          <Button variant="outlined" label={t('common:retry')} onPress={retryCheck} />
        </NoticeCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: space.md },
});
