import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, space } from '../../theme/tokens';
import { PAGE_NAMES, type PageName } from './onboardingPages';

const DOT_SIZE = 6;

export function PageIndicator({ page }: { page: PageName }) {
  const { t } = useTranslation('onboarding');
  const pageNumber = PAGE_NAMES.indexOf(page) + 1;
  return (
    <View
      accessible
      role="img"
      aria-label={t('progress', { pageNumber, pageCount: PAGE_NAMES.length })}
      style={styles.dots}
    >
      {PAGE_NAMES.map((name) => (
        <View key={name} style={[styles.dot, name === page && styles.currentDot]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: DOT_SIZE, paddingVertical: space.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
  currentDot: { width: 3 * DOT_SIZE, backgroundColor: colors.accent },
});
