import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, durationsMs, space } from '../theme/tokens';
import { useHasElapsed } from './useHasElapsed';

/** A spinner, centred in the free space of its parent. A fast load ends before it appears. */
export function LoadingState() {
  const { t } = useTranslation();
  const showsSpinner = useHasElapsed(durationsMs.spinnerDelay);
  return (
    <View style={styles.container}>
      {showsSpinner && <ActivityIndicator aria-label={t('loading')} color={colors.accent} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', minHeight: 2 * space.xl },
});
