import { area } from 'd3-shape';
import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { SectionHeading } from '../../components/SectionHeading';
import { formatLocalDate, formatNumber, getLocalDate } from '../../i18n/formats';
import type { WalkRecord } from '../../model/walk';
import { phaseColors } from '../../theme/scenes';
import { colors, space } from '../../theme/tokens';
import { FigureRow } from './FigureRow';
import { CHART_FRAME, createHeartRateGeometry } from './heartRateGeometry';
import { createPolylinePath, getX, getY } from './polyline';
import type { HeartRateFigures } from './reportFigures';

const LINE_COLOR = phaseColors.body;
const LIMIT_STYLE = { stroke: colors.textSecondary, strokeDasharray: '3 4' };
const LIMIT_SAMPLE_WIDTH = 17;

const drawArea = area(getX, CHART_FRAME.height, getY).digits(1);

interface HeartRateChartProps {
  record: WalkRecord;
  figures: HeartRateFigures;
}

export function HeartRateChart({ record, figures }: HeartRateChartProps) {
  const { t } = useTranslation('report');
  const fillId = useId();
  const { startedAt, elapsedMs, utcOffsetMinutes, hrUpper } = record.walk;
  const { runs, limitY } = createHeartRateGeometry(record, figures);
  const { width, height } = CHART_FRAME;
  const formatTime = (tMs: number) =>
    formatLocalDate(getLocalDate(startedAt + tMs, utcOffsetMinutes), 'time');

  return (
    <View>
      <View style={styles.spreadRow}>
        <SectionHeading>{t('heartRate.heading')}</SectionHeading>
        <View style={styles.limit}>
          <Svg aria-hidden width={LIMIT_SAMPLE_WIDTH} height={2}>
            <Line {...LIMIT_STYLE} x2={LIMIT_SAMPLE_WIDTH} y1={1} y2={1} />
          </Svg>
          <AppText variant="footnote" color="textSecondary">
            {t('heartRate.limit', { bpm: hrUpper })}
          </AppText>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={t('heartRate.description', { ...figures, limitBpm: hrUpper })}
        style={styles.chart}
      >
        <View style={{ aspectRatio: width / height }}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <Defs>
              <LinearGradient id={fillId} x1={0} x2={0} y1={0} y2={1}>
                <Stop offset={0} stopColor={LINE_COLOR} stopOpacity={0.3} />
                <Stop offset={1} stopColor={LINE_COLOR} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={runs.map((points) => drawArea(points)).join('')} fill={`url(#${fillId})`} />
            <Line {...LIMIT_STYLE} x2={width} y1={limitY} y2={limitY} strokeOpacity={0.7} />
            <Path
              d={createPolylinePath(runs)}
              fill="none"
              stroke={LINE_COLOR}
              strokeWidth={1.6}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <View style={styles.spreadRow}>
          <AppText variant="footnote" color="textSecondary">
            {formatTime(0)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatTime(elapsedMs)}
          </AppText>
        </View>
      </View>
      <FigureRow
        figures={[
          { label: t('heartRate.lowest'), value: formatNumber(figures.minBpm) },
          { label: t('heartRate.average'), value: formatNumber(figures.averageBpm) },
          { label: t('heartRate.highest'), value: formatNumber(figures.maxBpm) },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  limit: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: space.sm },
  chart: { marginTop: space.xs, marginBottom: space.md },
});
