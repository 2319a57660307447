import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { layoutStyles } from '../../components/layoutStyles';
import { colors } from '../../theme/tokens';

const STROKE_WIDTH = 3;

interface ProgressRingProps {
  size: number;
  /** From 0 to 1, clockwise from the top. */
  progress: SharedValue<number>;
}

/** Two semicircles rotate into two clipped halves, so that only a transform animates. */
export function ProgressRing(props: ProgressRingProps) {
  return (
    <View style={layoutStyles.overlay}>
      <HalfRing {...props} halfIndex={0} />
      <HalfRing {...props} halfIndex={1} />
    </View>
  );
}

function HalfRing({ size, progress, halfIndex }: ProgressRingProps & { halfIndex: 0 | 1 }) {
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const leftSemicircle = `M${center} ${center + radius}a${radius} ${radius} 0 0 1 0 ${-2 * radius}`;
  const clipLeft = halfIndex === 0 ? center : 0;

  const rotationStyle = useAnimatedStyle(() => {
    const halfTurns = clamp(2 * progress.get(), halfIndex, halfIndex + 1);
    return {
      opacity: halfTurns > halfIndex ? 1 : 0,
      transform: [{ rotate: `${180 * halfTurns}deg` }],
    };
  });

  return (
    <View style={[styles.clip, { left: clipLeft, width: center, height: size }]}>
      <Animated.View style={[{ left: -clipLeft, width: size, height: size }, rotationStyle]}>
        <Svg aria-hidden width={size} height={size}>
          <Path d={leftSemicircle} fill="none" stroke={colors.accent} strokeWidth={STROKE_WIDTH} />
        </Svg>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden' },
});
