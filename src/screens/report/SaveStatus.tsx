import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useApplication } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { NoticeCard } from '../../components/NoticeCard';
import { getHealthStoreName } from '../../i18n/getHealthStoreName';
import type { Walk } from '../../model/walk';
import { space } from '../../theme/tokens';

function getSavedStatus({ healthSaved, pendingHealthWrite, healthWriteFailed }: Walk) {
  if (healthSaved) return 'health';
  if (pendingHealthWrite === null) return 'phone';
  return healthWriteFailed ? 'healthFailed' : 'healthPending';
}

/** Says where the walk, with its mood and note, is stored. */
export function SaveStatus({ walk }: { walk: Walk }) {
  const { t } = useTranslation(['report', 'common']);
  const { walkArchive, toasts } = useApplication();
  const isUnsaved = useStore(walkArchive.store, ({ unsavedWalkIds }) =>
    unsavedWalkIds.includes(walk.id),
  );

  async function retrySave(): Promise<void> {
    const isSaved = await walkArchive.retryWrites();
    if (isSaved) toasts.dismissToast('walkNotSaved');
    toasts.showToast(isSaved ? 'walkSaved' : 'walkNotSaved');
  }

  if (isUnsaved) {
    return (
      <NoticeCard
        icon={CircleAlert}
        iconColor="overline"
        title={t('saveStatus.unsaved')}
        message={t('saveStatus.unsavedMessage')}
      >
        <Button variant="outlined" label={t('common:retry')} onPress={retrySave} />
      </NoticeCard>
    );
  }
  return (
    <View style={styles.line}>
      <Icon icon={Check} color="textSecondary" size={14} />
      <AppText variant="footnote" color="textSecondary" style={styles.text}>
        {t(`saveStatus.${getSavedStatus(walk)}`, { healthStore: getHealthStoreName() })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
  text: { flexShrink: 1 },
});
