import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText } from '../../components/AppText';
import { GlowCircle } from '../../components/GlowCircle';
import { layoutStyles } from '../../components/layoutStyles';
import { useIsScreenVisible } from '../../components/motion';
import { colors, radii, space } from '../../theme/tokens';
import { ProgressRing } from './ProgressRing';

export const HOLD_DURATION_MS = 900;
const HINT_DURATION_MS = 3000;
const BUTTON_SIZE = 82;

/** Pauses after a hold, so that a stray tap cannot. A screen reader activates it directly. */
export function HoldToPause({ onPause }: { onPause(): void }) {
  const { t } = useTranslation('walk');
  const isScreenVisible = useIsScreenVisible();
  const [showsHint, setShowsHint] = useState(false);
  const [isHeld, setIsHeld] = useState(false);
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!showsHint || !isScreenVisible) return;
    const timeout = setTimeout(() => setShowsHint(false), HINT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [showsHint, isScreenVisible]);

  // Not `onLongPress`, which is cancelled when the thumb drifts 10 pt, as it does while walking.
  useEffect(() => {
    if (!isHeld || !isScreenVisible) return;
    const timeout = setTimeout(onPause, HOLD_DURATION_MS);
    // The ring reports progress, so it also fills with reduced motion.
    progress.set(
      withTiming(1, {
        duration: HOLD_DURATION_MS,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    return () => {
      clearTimeout(timeout);
      progress.set(0);
    };
  }, [isHeld, isScreenVisible, onPause, progress]);

  return (
    <View style={styles.container}>
      <Pressable
        role="button"
        aria-label={t('hold.label')}
        accessibilityActions={[{ name: 'activate', label: t('hold.label') }]}
        onAccessibilityAction={onPause}
        onAccessibilityTap={onPause}
        onPressIn={() => setIsHeld(true)}
        onPressOut={() => setIsHeld(false)}
        onPress={() => setShowsHint(true)}
        style={styles.button}
      >
        <View style={layoutStyles.overlay}>
          <GlowCircle size={BUTTON_SIZE} strokeWidth={2} intensity={0.5} />
        </View>
        <ProgressRing size={BUTTON_SIZE} progress={progress} />
        <View style={styles.pauseBar} />
        <View style={styles.pauseBar} />
      </Pressable>
      <AppText variant="caption" color={showsHint ? 'accent' : 'textSecondary'} isCentered>
        {t(showsHint ? 'hold.hint' : 'hold.caption')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: space.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  pauseBar: { width: 5, height: 24, borderRadius: radii.full, backgroundColor: colors.text },
});
