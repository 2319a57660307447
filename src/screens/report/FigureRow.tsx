import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { space } from '../../theme/tokens';

export interface Figure {
  label: string;
  value: string;
  unit?: string;
  /** Replaces `value` and `unit` for screen readers. */
  spokenValue?: string;
}

/** Large figures side by side, which wrap with large text. */
export function FigureRow({ figures }: { figures: Figure[] }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, unit, spokenValue }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[label, spokenValue ?? value, unit].filter(Boolean).join(' ')}
          style={styles.figure}
        >
          <View style={styles.valueLine}>
            <AppText variant="figure">{value}</AppText>
            {unit !== undefined && <AppText variant="caption">{unit}</AppText>}
          </View>
          <AppText variant="footnote" color="textSecondary" isCentered>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, rowGap: space.md },
  figure: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 2 },
  valueLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
});
