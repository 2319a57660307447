import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../../application/applicationContext';
import { NavigationRow } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { BackgroundSoundList } from './BackgroundSoundList';

export function BackgroundSoundRow() {
  const { t } = useTranslation('sound');
  const sound = useSettings((settings) => settings.backgroundSound);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <NavigationRow
        label={t('background.title')}
        value={t(`background.names.${sound ?? 'off'}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('background.title')}
        onClose={() => setIsSheetOpen(false)}
      >
        <BackgroundSoundList />
      </Sheet>
    </>
  );
}
