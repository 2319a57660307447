import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { layoutStyles } from './layoutStyles';

const FADE_DISTANCE = 20;

interface ScrollFadeProps {
  scrollOffset: SharedValue<number>;
  /** The offset at which the fade begins. */
  startOffset?: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Decoration that covers its parent, and fades in as content scrolls beneath it. */
export function ScrollFade({ scrollOffset, startOffset = 0, style, children }: ScrollFadeProps) {
  const opacityStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get() - startOffset, [0, FADE_DISTANCE], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[layoutStyles.overlay, style, opacityStyle]}>
      {children}
    </Animated.View>
  );
}
