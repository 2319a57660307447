import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../theme/tokens';

interface GlowCircleProps {
  size: number;
  strokeWidth?: number;
  /** Scales the opacity of the stroke and of the glow, from 0 to 1. */
  intensity?: number;
}

/** An accent ring with an inner glow. */
export function GlowCircle({ size, strokeWidth = 2.5, intensity = 1 }: GlowCircleProps) {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={colors.accent} stopOpacity={0.03 * intensity} />
          <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.07 * intensity} />
          <Stop offset={0.8} stopColor={colors.accent} stopOpacity={0.2 * intensity} />
          <Stop offset={1} stopColor={colors.accent} stopOpacity={0.42 * intensity} />
        </RadialGradient>
      </Defs>
      <Circle
        cx={size / 2}
        cy={size / 2}
        r={(size - strokeWidth) / 2}
        fill={`url(#${gradientId})`}
        stroke={colors.accent}
        strokeOpacity={0.92 * intensity}
        strokeWidth={strokeWidth}
      />
    </Svg>
  );
}
