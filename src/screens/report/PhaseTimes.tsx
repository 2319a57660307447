import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';
import { formatDuration, formatSpokenDuration } from '../../i18n/formats';
import { phaseColors } from '../../theme/scenes';
import { radii, space } from '../../theme/tokens';
import type { PhaseTime } from './reportFigures';

const SWATCH_SIZE = 8;

/** The phase bar and its legend, which also explains the colours of the route. */
export function PhaseTimes({ phaseTimes }: { phaseTimes: PhaseTime[] }) {
  const { t } = useTranslation('report');
  return (
    <View>
      <SectionHeading>{t('phaseHeading')}</SectionHeading>
      <View aria-hidden style={styles.bar}>
        {phaseTimes.map(({ phase, durationMs }) => (
          <View
            key={phase}
            style={[styles.swatch, { flex: durationMs, backgroundColor: phaseColors[phase] }]}
          />
        ))}
      </View>
      {phaseTimes.map(({ phase, durationMs }) => (
        <View
          key={phase}
          accessible
          role="group"
          aria-label={`${t(`phases.${phase}`)} ${formatSpokenDuration(durationMs)}`}
          style={styles.row}
        >
          <View style={[styles.swatch, { backgroundColor: phaseColors[phase] }]} />
          <AppText style={styles.name}>{t(`phases.${phase}`)}</AppText>
          <AppText color="textSecondary" style={styles.duration}>
            {formatDuration(durationMs)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, marginBottom: space.sm },
  swatch: { minWidth: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: radii.full },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 5 },
  name: { flex: 1 },
  duration: { fontVariant: ['tabular-nums'] },
});
