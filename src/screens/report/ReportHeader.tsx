import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useServices } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { BackIconButton } from '../../components/BackIconButton';
import { LandscapeHeader } from '../../components/landscape/Landscape';
import { layoutStyles } from '../../components/layoutStyles';
import { useScreenInsets } from '../../components/useScreenInsets';
import { formatLocalDate, getLocalDate } from '../../i18n/formats';
import type { Walk } from '../../model/walk';
import { colors, sizes, space } from '../../theme/tokens';

/** The scroll offsets between which the top bar's background fades in. */
const BAR_FADE_OFFSETS = [0, 48];
const NO_BREAK_SPACE = '\u00A0';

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

/** Keeps the back button in reach, and the scrolled report out from under the status bar. */
export function ReportTopBar({ scrollOffset }: { scrollOffset: SharedValue<number> }) {
  const insets = useScreenInsets();
  const backgroundStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), BAR_FADE_OFFSETS, [0, 1], 'clamp'),
  }));
  return (
    <View style={[styles.bar, { paddingTop: insets.top }]}>
      <Animated.View style={[layoutStyles.overlay, styles.barBackground, backgroundStyle]} />
      <View style={layoutStyles.column}>
        <BackIconButton />
      </View>
    </View>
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
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  barBackground: {
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.background,
  },
});
