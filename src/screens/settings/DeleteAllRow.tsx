import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApplication } from '../../application/applicationContext';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { Row } from '../../components/Rows';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';

export function DeleteAllRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAll' });
  const { deleteAllData, toasts } = useApplication();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmDeletion(): void {
    setIsDialogOpen(false);
    deleteAllData().then(
      () => toasts.showToast('allDataDeleted'),
      () => toasts.showToast('deleteFailed'),
    );
  }

  return (
    <>
      <Row label={t('label')} labelColor="destructive" onPress={() => setIsDialogOpen(true)} />
      <ConfirmationDialog
        isOpen={isDialogOpen}
        title={t('title')}
        message={t('message', { healthStore: getHealthStoreName() })}
        confirmLabel={t('confirm')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
