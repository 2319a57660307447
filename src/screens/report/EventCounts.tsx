import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { formatNumber } from '../../i18n/formats';
import { getLanguage } from '../../i18n/i18n';
import { colors, radii, space } from '../../theme/tokens';
import type { ReportFigures } from './reportFigures';

const COUNT_NAMES = ['stations', 'pauses', 'rests'] as const;

export function EventCounts({ counts }: Pick<ReportFigures, 'counts'>) {
  const { t } = useTranslation('report');
  // Korean puts a count after its noun.
  const isLabelFirst = getLanguage() === 'ko';
  return (
    <View style={styles.row}>
      {COUNT_NAMES.map((name) => {
        const value = formatNumber(counts[name]);
        const label = t(`counts.${name}`, { count: counts[name] });
        return (
          <View
            key={name}
            accessible
            role="group"
            aria-label={t('counts.description', { value, label })}
            style={[styles.tile, isLabelFirst && styles.reversed]}
          >
            <AppText variant="figureSmall">{value}</AppText>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: space.md },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: 10,
    paddingHorizontal: space.xs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
  },
  reversed: { flexDirection: 'row-reverse' },
});
