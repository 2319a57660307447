import { useCallback, useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { layoutStyles } from './layoutStyles';
import { useShouldAnimate } from './motion';

interface CrossFadeProps<Value extends string> {
  value: Value;
  durationMs: number;
  /** An opaque layer needs no fade-in, since the outgoing layer uncovers it. */
  isOpaque?: boolean;
  /** Applied to both layers. The outgoing layer also covers the parent. */
  layerStyle?: StyleProp<ViewStyle>;
  renderValue(value: Value): ReactNode;
}

/** Fades between successive values, or switches at once while `useShouldAnimate` is false. */
export function CrossFade<Value extends string>({
  value,
  durationMs,
  isOpaque = false,
  layerStyle,
  renderValue,
}: CrossFadeProps<Value>) {
  const shouldAnimate = useShouldAnimate();
  const [currentValue, setCurrentValue] = useState(value);
  const [outgoingValue, setOutgoingValue] = useState<Value | null>(null);
  const removeOutgoingLayer = useCallback(() => setOutgoingValue(null), []);

  if (value !== currentValue) {
    setCurrentValue(value);
    setOutgoingValue(currentValue);
  } else if (outgoingValue !== null && !shouldAnimate) {
    setOutgoingValue(null);
  }

  return (
    <>
      <FadeLayer
        key={currentValue}
        direction={outgoingValue === null || isOpaque ? 'none' : 'in'}
        durationMs={durationMs}
        style={layerStyle}
      >
        {renderValue(currentValue)}
      </FadeLayer>
      {outgoingValue !== null && (
        <FadeLayer
          key={outgoingValue}
          direction="out"
          durationMs={durationMs}
          style={[layerStyle, layoutStyles.overlay]}
          onFadedOut={removeOutgoingLayer}
        >
          {renderValue(outgoingValue)}
        </FadeLayer>
      )}
    </>
  );
}

interface FadeLayerProps {
  direction: 'in' | 'out' | 'none';
  durationMs: number;
  style: StyleProp<ViewStyle>;
  onFadedOut?(): void;
  children: ReactNode;
}

function FadeLayer({ direction, durationMs, style, onFadedOut, children }: FadeLayerProps) {
  const opacity = useSharedValue(direction === 'in' ? 0 : 1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (direction === 'none') {
      opacity.set(1);
      return;
    }
    opacity.set(
      withTiming(direction === 'in' ? 1 : 0, { duration: durationMs }, (isFinished) => {
        if (isFinished && onFadedOut) scheduleOnRN(onFadedOut);
      }),
    );
    return () => cancelAnimation(opacity);
  }, [direction, durationMs, onFadedOut, opacity]);

  return (
    <Animated.View
      aria-hidden={direction === 'out'}
      needsOffscreenAlphaCompositing={direction === 'out'}
      style={[style, opacityStyle]}
    >
      {children}
    </Animated.View>
  );
}
