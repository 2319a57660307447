import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { NavigationRow, RowContainer } from '../../components/Rows';
import { space } from '../../theme/tokens';
import { getHealthStoreName } from './getHealthStoreName';
import type { PermissionState } from './usePermission';

/** Shows the system prompt while it can, and otherwise opens the system settings. */
export function PermissionRow({ kind, status, requestPermission }: PermissionState) {
  const { t } = useTranslation('settings', { keyPrefix: 'permissions' });
  const { permissions } = useServices();
  const texts = {
    label: kind === 'health' ? getHealthStoreName() : t(`names.${kind}`),
    value: status === null ? undefined : t(`statuses.${status}`),
  };

  function changePermission(): void {
    if (status === 'requestable') requestPermission();
    else if (status !== null) void permissions.openSystemSettings(kind);
  }

  // Plain text instead of a disabled row, which would be too dim to read.
  if (status === 'unavailable') {
    return (
      <RowContainer accessible style={styles.textRow}>
        <AppText>{texts.label}</AppText>
        <AppText color="textSecondary">{texts.value}</AppText>
      </RowContainer>
    );
  }
  return <NavigationRow {...texts} onPress={changePermission} />;
}

const styles = StyleSheet.create({
  textRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingVertical: space.md,
  },
});
