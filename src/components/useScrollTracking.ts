import { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';

/** Pass `handleScroll` to an animated scroll view. `scrollOffset` follows it without a render. */
export function useScrollTracking() {
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) =>
    scrollOffset.set(contentOffset.y),
  );
  return { scrollOffset, handleScroll };
}
