import { useId } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { mixColors, type Scene } from '../../theme/scenes';
import { FIR, getRidgePath, type Ridge } from './geometry';

export function getMistColor(scene: Scene): string {
  return mixColors(scene.farRidge, scene.horizon, 0.55);
}

interface RidgeLayerProps {
  ridge: Ridge;
  scene: Scene;
  /** Upward offset in artwork units. */
  lift: number;
  /** Where the fill ends, after the lift. */
  bottomY: number;
}

export function RidgeLayer({ ridge, scene, lift, bottomY }: RidgeLayerProps) {
  const gradientId = useId();
  const topColor = mixColors(scene.farRidge, scene.ground, ridge.groundMix);
  const baseColor =
    ridge.mistMix === null ? scene.ground : mixColors(topColor, getMistColor(scene), ridge.mistMix);

  return (
    <G transform={`translate(0 ${-lift})`}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={ridge.topY}
          y2={ridge.baseY}
        >
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={baseColor} />
        </LinearGradient>
      </Defs>
      {ridge.firs.map(({ x, topY, height }) => (
        <Path
          key={x}
          d={FIR.path}
          fill={topColor}
          transform={`translate(${x} ${topY}) scale(${height / FIR.height})`}
        />
      ))}
      <Path d={getRidgePath(ridge, bottomY + lift)} fill={`url(#${gradientId})`} />
    </G>
  );
}
