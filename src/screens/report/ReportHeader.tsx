import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { LandscapeHeader } from '../../components/landscape/Landscape';
import { formatLocalDate, getLocalDate, NO_BREAK_SPACE } from '../../i18n/formats';
import type { Walk } from '../../model/walk';
import { sizes, space } from '../../theme/tokens';

export function ReportHeader({ walk }: { walk: Walk }) {
  const { t } = useTranslation('report');
  const { clock } = useServices();
  const startDate = getLocalDate(walk.startedAt, walk.utcOffsetMinutes);
  const currentDate = getLocalDate(clock.getEpochMs(), clock.getUtcOffsetMinutes());
  const isThisYear = startDate.getUTCFullYear() === currentDate.getUTCFullYear();
  const day = formatLocalDate(startDate, isThisYear ? 'day' : 'dayWithYear');
  // With large text, the line wraps before the time instead of inside it.
  const time = formatLocalDate(startDate, 'time').replace(/ /g, NO_BREAK_SPACE);

  return (
    <LandscapeHeader scene="closing">
      <View style={styles.dateLine}>
        <AppText variant="overline" color="overline" isCentered style={styles.date}>
          {`${day} · ${time}`}
        </AppText>
      </View>
      <AppText variant="title" role="heading" isCentered style={styles.title}>
        {t('title')}
      </AppText>
    </LandscapeHeader>
  );
}

const styles = StyleSheet.create({
  dateLine: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
  },
  title: { marginBottom: space.sm },
  date: { letterSpacing: 1.4 },
});
