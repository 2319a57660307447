import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from '../theme/tokens';

/** The vertical safe-area insets, with a minimum for phones that have no notch or home bar. */
export function useScreenInsets(): { top: number; bottom: number } {
  const { top, bottom } = useSafeAreaInsets();
  return { top: Math.max(top, space.md), bottom: Math.max(bottom, space.sm) };
}
