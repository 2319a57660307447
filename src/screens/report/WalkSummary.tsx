import CirclePause from 'lucide-react-native/icons/circle-pause';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatDistance,
  formatDuration,
  formatNumber,
  formatSpokenDuration,
} from '../../i18n/formats';
import { NoticeCard } from '../../components/NoticeCard';
import type { WalkRecord } from '../../model/walk';
import { space } from '../../theme/tokens';
import { EventCounts } from './EventCounts';
import { FigureRow } from './FigureRow';
import { HeartRateChart } from './HeartRateChart';
import { PhaseTimes } from './PhaseTimes';
import { getReportFigures } from './reportFigures';
import { createRouteGeometry } from './routeGeometry';
import { RouteMap } from './RouteMap';

const REMARK_ICONS = { interrupted: CirclePause, veryShort: Footprints };

/** The part of the report that never changes. Memoized, so the geometry is computed once. */
export const WalkSummary = memo(function WalkSummary({ record }: { record: WalkRecord }) {
  const { t } = useTranslation('report');
  const { totalMs, steps, distanceM, phaseTimes, counts, heartRate, remark } =
    getReportFigures(record);
  const route = createRouteGeometry(record);

  return (
    <>
      <FigureRow
        figures={[
          {
            label: t('totalTime'),
            value: formatDuration(totalMs),
            spokenValue: formatSpokenDuration(totalMs),
          },
          steps === null
            ? { label: t('stepsUnavailable'), value: '–', spokenValue: '' }
            : { label: t('steps'), value: formatNumber(steps) },
          ...(distanceM === null ? [] : [{ label: t('distance'), ...formatDistance(distanceM) }]),
        ]}
      />
      <View style={styles.cards}>
        {remark && (
          <NoticeCard
            icon={REMARK_ICONS[remark]}
            title={t(`${remark}.title`)}
            message={t(`${remark}.message`)}
          />
        )}
        {route ? (
          <RouteMap route={route} distanceM={record.walk.distanceM} />
        ) : (
          <NoticeCard
            icon={MapPinOff}
            title={t('route.unavailableTitle')}
            message={t('route.unavailableMessage')}
          />
        )}
      </View>
      {phaseTimes.length > 0 && <PhaseTimes phaseTimes={phaseTimes} />}
      <EventCounts counts={counts} />
      {heartRate && <HeartRateChart record={record} figures={heartRate} />}
    </>
  );
});

const styles = StyleSheet.create({
  cards: { gap: space.md, marginTop: space.gutter },
});
