import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { navigateBack } from '../../components/navigateBack';
import type { Walk } from '../../model/walk';
import { space } from '../../theme/tokens';
import { DeleteWalkDialog } from './DeleteWalkDialog';
import { SaveStatus } from './SaveStatus';
import { useCurrentWalk } from './useCurrentWalk';

export function ReportFooter({ walk: initialWalk }: { walk: Walk }) {
  const { t } = useTranslation('report');
  const walk = useCurrentWalk(initialWalk);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <View style={styles.footer}>
      <SaveStatus walk={walk} />
      <Button label={t('done')} onPress={navigateBack} style={styles.done} />
      <Button
        variant="destructive"
        label={t('deleteWalk')}
        onPress={() => setIsDialogOpen(true)}
        style={styles.delete}
      />
      <DeleteWalkDialog
        walk={walk}
        isOpen={isDialogOpen}
        onClose={() => setIsDialogOpen(false)}
        onDeleted={navigateBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
  done: { marginTop: space.sm + space.xs },
  delete: { alignSelf: 'center' },
});
