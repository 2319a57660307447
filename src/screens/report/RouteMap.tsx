import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { formatDistance } from '../../i18n/formats';
import { phaseColors } from '../../theme/scenes';
import { colors, radii, space } from '../../theme/tokens';
import { createPolylinePath, type Point } from './polyline';
import { ROUTE_FRAME, type RouteGeometry } from './routeGeometry';

const GRID_SPACING = 18;
/** More marks than this at full size would cover the line. */
const MAX_FULL_SIZE_STATION_COUNT = 4;
const SMALL_STATION_SCALE = 0.6;
const LEGEND_MARK_SIZE = 16;
const LEGEND_MARK_CENTER = { x: LEGEND_MARK_SIZE / 2, y: LEGEND_MARK_SIZE / 2 };
const LINE_STYLE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

type MarkKind = 'start' | 'station' | 'end';

/** The end fits inside the start's ring, so both show when a walk ends where it began. */
function Mark({ kind, point, scale = 1 }: { kind: MarkKind; point: Point; scale?: number }) {
  const color = kind === 'station' ? phaseColors.station : colors.text;
  return (
    <G transform={`translate(${point.x} ${point.y}) scale(${scale})`}>
      {kind !== 'end' && <Circle r={6.5} fill={colors.panel} stroke={color} strokeWidth={1.8} />}
      {kind === 'station' && <Circle r={2.2} fill={color} />}
      {kind === 'end' && <Circle r={4.8} fill={color} stroke={colors.panel} strokeWidth={1.2} />}
    </G>
  );
}

function LegendItem({ kind, label }: { kind: MarkKind; label: string }) {
  return (
    <View style={styles.legendItem}>
      <Svg width={LEGEND_MARK_SIZE} height={LEGEND_MARK_SIZE}>
        <Mark kind={kind} point={LEGEND_MARK_CENTER} />
      </Svg>
      <AppText variant="footnote" color="textSecondary">
        {label}
      </AppText>
    </View>
  );
}

export function RouteMap({ route, distanceM }: { route: RouteGeometry; distanceM: number }) {
  const { t } = useTranslation('report');
  const gridId = useId();
  const { parts, start, end, stations } = route;
  const { width, height } = ROUTE_FRAME;
  const stationScale = stations.length > MAX_FULL_SIZE_STATION_COUNT ? SMALL_STATION_SCALE : 1;

  return (
    <View
      accessible
      role="img"
      aria-label={t('route.description', formatDistance(distanceM))}
      style={styles.card}
    >
      <View style={{ aspectRatio: width / height }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
          <Defs>
            <Pattern
              id={gridId}
              width={GRID_SPACING}
              height={GRID_SPACING}
              patternUnits="userSpaceOnUse"
            >
              <Circle
                cx={GRID_SPACING / 2}
                cy={GRID_SPACING / 2}
                r={0.9}
                fill={colors.text}
                fillOpacity={0.16}
              />
            </Pattern>
          </Defs>
          <Rect width={width} height={height} fill={`url(#${gridId})`} />
          <Path
            {...LINE_STYLE}
            d={createPolylinePath(parts.map(({ points }) => points))}
            stroke={colors.accent}
            strokeOpacity={0.07}
            strokeWidth={11}
          />
          {parts.map(({ phase, points }, index) => (
            <Path
              key={index}
              {...LINE_STYLE}
              d={createPolylinePath([points])}
              stroke={phaseColors[phase]}
              strokeWidth={3}
            />
          ))}
          {stations.map((point, index) => (
            <Mark key={index} kind="station" point={point} scale={stationScale} />
          ))}
          <Mark kind="start" point={start} />
          <Mark kind="end" point={end} />
        </Svg>
      </View>
      <View style={styles.legend}>
        <LegendItem kind="start" label={t('route.start')} />
        {stations.length > 0 && <LegendItem kind="station" label={t('phases.station')} />}
        <LegendItem kind="end" label={t('route.end')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.md,
    paddingTop: space.xs,
    paddingBottom: 12,
    paddingHorizontal: space.md,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
