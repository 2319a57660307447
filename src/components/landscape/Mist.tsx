import { useId, type ReactNode } from 'react';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import type { Scene } from '../../theme/scenes';
import { durationsMs } from '../../theme/tokens';
import { layoutStyles } from '../layoutStyles';
import { useLoopProgress } from '../motion';
import { MIST_BANDS, MIST_RADII } from './geometry';
import { getMistColor } from './RidgeLayer';

/** The farthest that the mist moves to either side, in points. */
export const DRIFT_DISTANCE = 36;

export function MistBands({ scene, lift }: { scene: Scene; lift: number }) {
  const gradientId = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={getMistColor(scene)} stopOpacity={0.3} />
          <Stop offset={1} stopColor={scene.farRidge} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {MIST_BANDS.map(({ x, y }) => (
        <Ellipse
          key={x}
          cx={x}
          cy={y - lift}
          rx={MIST_RADII.x}
          ry={MIST_RADII.y}
          fill={`url(#${gradientId})`}
        />
      ))}
    </>
  );
}

export function MistDrift({ children }: { children: ReactNode }) {
  const progress = useLoopProgress(durationsMs.mistDrift);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: DRIFT_DISTANCE * Math.sin(2 * Math.PI * progress.get()) }],
  }));
  return <Animated.View style={[layoutStyles.overlay, driftStyle]}>{children}</Animated.View>;
}
