import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useIsForeground } from './useIsForeground';

/** True while the app is in the foreground and the calling screen is focused. */
export function useIsScreenVisible(): boolean {
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  return isForeground && isFocused;
}

/** True while the screen is visible and motion is not reduced. Cancel animations when false. */
export function useShouldAnimate(): boolean {
  const isScreenVisible = useIsScreenVisible();
  const isMotionReduced = useReducedMotion();
  return isScreenVisible && !isMotionReduced;
}

/** The `animation` option of a navigation stack. */
export function useStackAnimation(): 'fade' | 'slide_from_right' {
  return useReducedMotion() ? 'fade' : 'slide_from_right';
}

/** Counts cycles of `periodMs` while `useShouldAnimate` is true. Only the fraction is meaningful. */
export function useLoopProgress(periodMs: number): SharedValue<number> {
  const shouldAnimate = useShouldAnimate();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!shouldAnimate) return;
    const cycle = withTiming(progress.get() + 1, { duration: periodMs, easing: Easing.linear });
    progress.set(withRepeat(cycle, -1));
    return () => cancelAnimation(progress);
  }, [shouldAnimate, periodMs, progress]);

  return progress;
}
