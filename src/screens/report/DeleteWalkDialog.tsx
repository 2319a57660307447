import { useTranslation } from 'react-i18next';

import { useApplication } from '../../application/applicationContext';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import type { Walk } from '../../model/walk';

interface DeleteWalkDialogProps {
  walk: Walk;
  isOpen: boolean;
  onClose(): void;
  onDeleted?(): void;
}

/** Asks for confirmation, deletes the walk and reports the result in a toast. */
export function DeleteWalkDialog({ walk, isOpen, onClose, onDeleted }: DeleteWalkDialogProps) {
  const { t } = useTranslation('report');
  const { walkArchive, toasts } = useApplication();
  const isInHealthStore = walk.healthSaved || walk.pendingHealthWrite === 'mindfulMinutes';
  const sentences = [
    t('deletion.message'),
    ...(isInHealthStore
      ? [t('deletion.healthMessage', { healthStore: getHealthStoreName() })]
      : []),
  ];

  async function deleteWalk(): Promise<void> {
    // The dialog still takes taps while it fades out.
    if (!isOpen) return;
    onClose();
    try {
      await walkArchive.deleteWalk(walk.id);
    } catch {
      return toasts.showToast('deleteFailed');
    }
    toasts.showToast('walkDeleted');
    onDeleted?.();
  }

  return (
    <ConfirmationDialog
      isOpen={isOpen}
      title={t('deletion.title')}
      message={sentences.join(' ')}
      confirmLabel={t('deletion.confirm')}
      onConfirm={deleteWalk}
      onCancel={onClose}
    />
  );
}
