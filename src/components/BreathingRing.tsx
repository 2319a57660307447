import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors, durationsMs, radii, space } from '../theme/tokens';
import { AppText } from './AppText';
import { GlowCircle } from './GlowCircle';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { useLoopProgress } from './motion';
import { Touchable } from './Touchable';
import { useIsShortScreen } from './useIsShortScreen';

const BREATH_SCALE = 0.05;
const RIPPLE_SCALES = [1.1, 1.24];
/** The ring grows with the font scale, so that its label stays inside it. */
const MAX_RING_SCALE = 1.6;

interface BreathingRingProps {
  icon: LucideIcon;
  label: string;
  onPress(): void;
}

/** The main action of Home and Pause. */
export function BreathingRing({ icon, label, onPress }: BreathingRingProps) {
  const { fontScale } = useWindowDimensions();
  const baseSize = useIsShortScreen() ? 108 : 128;
  const size = baseSize * Math.min(Math.max(fontScale, 1), MAX_RING_SCALE);
  const progress = useLoopProgress(durationsMs.ringBreath);

  const ringStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 1 + BREATH_SCALE * Math.sin(Math.PI * progress.get()) ** 2 }],
  }));
  const rippleStyle = useAnimatedStyle(() => {
    // The offset leaves the ripple visible when the loop is stopped at 0.
    const ripple = (progress.get() + 0.5) % 1;
    return {
      opacity: interpolate(ripple, [0, 0.5, 1], [0, 0.18, 0]),
      transform: [{ scale: interpolate(ripple, [0, 1], RIPPLE_SCALES) }],
    };
  });

  return (
    <Touchable onPress={onPress} style={[styles.ring, { width: size, height: size }]}>
      <Animated.View style={[layoutStyles.overlay, styles.ripple, rippleStyle]} />
      <Animated.View style={[layoutStyles.overlay, ringStyle]}>
        <GlowCircle size={size} />
      </Animated.View>
      <Icon icon={icon} size={28} />
      <AppText variant="overline" isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    marginVertical: space.md,
    borderRadius: radii.full,
  },
  ripple: { borderWidth: 1, borderColor: colors.accent, borderRadius: radii.full },
});
