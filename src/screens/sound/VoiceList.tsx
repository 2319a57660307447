import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { useApplication, useSettings } from '../../application/applicationContext';
import { Button } from '../../components/Button';
import { SelectableRow } from '../../components/Rows';
import { VOICE_CHOICES, type VoiceChoice } from '../../model/sound';
import { space } from '../../theme/tokens';
import { ListenButton, ListenButtonSpacer } from './ListenButton';
import { SampleFailureNote, SoundNote } from './SoundNote';
import { usePhoneVoices } from './usePhoneVoices';
import { useSoundSample } from './useSoundSample';

export function VoiceList() {
  const { t } = useTranslation(['sound', 'common']);
  const { updateSettings } = useApplication().settings;
  const chosenVoice = useSettings((settings) => settings.voice);
  const { getAvailability, retryCheck } = usePhoneVoices();
  const sample = useSoundSample();
  const availabilities = VOICE_CHOICES.map(getAvailability);

  function getCaption(voice: VoiceChoice): string {
    const availability = getAvailability(voice);
    if (availability === 'notInstalled' && voice === chosenVoice) return t('voice.uninstalled');
    if (availability !== 'available') return t(`voice.${availability}`);
    return sample.playingId === voice ? t('playing') : t(`voice.captions.${voice}`);
  }

  return (
    <View>
      <View role="radiogroup" aria-label={t('voice.title')}>
        {VOICE_CHOICES.map((voice) => {
          const name = t(`voice.names.${voice}`);
          const availability = getAvailability(voice);
          const isAvailable = availability === 'available';
          return (
            <SelectableRow
              key={voice}
              label={name}
              caption={getCaption(voice)}
              isSelected={voice === chosenVoice}
              // The chosen row is never dimmed, so that its caption stays readable.
              disabled={!isAvailable && voice !== chosenVoice}
              onPress={() => updateSettings({ voice })}
              accessory={
                isAvailable ? (
                  <ListenButton sample={sample} sampleId={voice} name={name} />
                ) : (
                  <ListenButtonSpacer isLoading={availability === 'checking'} />
                )
              }
            />
          );
        })}
      </View>
      <SampleFailureNote failure={sample.failure} />
      {availabilities.includes('notInstalled') && (
        <SoundNote
          title={t('voice.install.title')}
          message={t(Platform.OS === 'android' ? 'voice.install.android' : 'voice.install.ios')}
        />
      )}
      {availabilities.includes('unknown') && (
        <SoundNote title={t('voice.checkFailed.title')} message={t('voice.checkFailed.message')}>
          <Button
            variant="outlined"
            label={t('common:retry')}
            onPress={retryCheck}
            style={styles.retryButton}
          />
        </SoundNote>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  retryButton: { alignSelf: 'flex-start', marginTop: space.sm },
});
