import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../application/applicationContext';
import { NavigationRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { usePhoneVoices } from './usePhoneVoices';
import { VoiceList } from './VoiceList';

export function VoiceRow() {
  const { t } = useTranslation('sound');
  const voice = useSettings((settings) => settings.voice);
  // Listing the voices starts the speech engine, which the built-in voice does not need.
  const { getAvailability } = usePhoneVoices(voice !== 'builtIn');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <NavigationRow
        label={t('voice.title')}
        value={t(`voice.names.${voice}`)}
        caption={getAvailability(voice) === 'notInstalled' ? t('voice.uninstalled') : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('voice.title')}
        subtitle={t('voice.subtitle')}
        onClose={() => setIsSheetOpen(false)}
      >
        <VoiceList />
      </Sheet>
    </>
  );
}
