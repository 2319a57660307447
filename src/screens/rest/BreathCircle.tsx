import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '../../application/applicationContext';
import { AppText } from '../../components/AppText';
import { GlowCircle } from '../../components/GlowCircle';
import { layoutStyles } from '../../components/layoutStyles';
import { useIsScreenVisible } from '../../components/motion';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { colors, radii } from '../../theme/tokens';
import type { BreathTurn } from '../../walk/breathCycle';
import type { RestState } from '../../walk/walkState';
import { getRestElapsedMs } from './useBreathTurn';

export const EXHALED_SCALE = 0.68;
const EXHALED_OPACITY = 0.3;
const HALO_WIDTH = 16;

/** Grows while breathing in and shrinks while breathing out. With reduced motion it fades instead. */
export function BreathCircle({ rest, turn }: { rest: RestState; turn: BreathTurn }) {
  const { t } = useTranslation('walk');
  const { clock } = useServices();
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  const size = useIsShortScreen() ? 256 : 296;
  const { direction, startMs, endMs } = turn;
  const instruction = t(`rest.${direction}`);
  useAnnouncement(isScreenVisible ? instruction : null);

  // Linear in time, from 0 (exhaled) to 1 (inhaled), so that it can restart in the middle of a turn.
  const fullness = useSharedValue(0);
  useEffect(() => {
    if (!isScreenVisible) return;
    const remainingMs = Math.max(endMs - getRestElapsedMs(clock, rest), 0);
    const remainingShare = remainingMs / (endMs - startMs);
    const isInhaling = direction === 'inhale';
    fullness.set(isInhaling ? 1 - remainingShare : remainingShare);
    fullness.set(
      withTiming(isInhaling ? 1 : 0, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => cancelAnimation(fullness);
  }, [clock, direction, endMs, fullness, isScreenVisible, rest, startMs]);

  const circleStyle = useAnimatedStyle(() => {
    const eased = (1 - Math.cos(Math.PI * fullness.get())) / 2;
    return isMotionReduced
      ? { opacity: interpolate(eased, [0, 1], [EXHALED_OPACITY, 1]) }
      : { transform: [{ scale: interpolate(eased, [0, 1], [EXHALED_SCALE, 1]) }] };
  });

  return (
    <View style={[styles.outline, { width: size, height: size }]}>
      <Animated.View
        testID="breath-circle"
        style={[layoutStyles.overlay, styles.halo, circleStyle]}
      >
        <GlowCircle size={size - 2 * HALO_WIDTH} />
      </Animated.View>
      <AppText variant="sentenceSmall" isCentered style={styles.instruction}>
        {instruction}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  outline: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.accentSurface,
    borderRadius: radii.full,
  },
  instruction: { paddingHorizontal: 2 * HALO_WIDTH },
  halo: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
});
