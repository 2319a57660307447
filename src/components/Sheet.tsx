import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, durationsMs, radii, sizes, space } from '../theme/tokens';
import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { ScrollFade } from './ScrollFade';
import { useScreenInsets } from './useScreenInsets';
import { useScrollTracking } from './useScrollTracking';

const SLIDE = { duration: durationsMs.sheet, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 96;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetProps {
  isOpen: boolean;
  title: string;
  /** Scrolls with the content. */
  subtitle?: string;
  /** Called on a downward drag, a tap outside, Android back and the VoiceOver escape gesture. */
  onClose(): void;
  /** Scrolls inside the gutters. Mounted only while the sheet is on screen. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...sheetProps }: SheetProps) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return <SheetModal isOpen={isOpen} setIsMounted={setIsMounted} {...sheetProps} />;
}

function SheetModal({
  isOpen,
  title,
  subtitle,
  onClose,
  setIsMounted,
  children,
}: SheetProps & { setIsMounted(isMounted: boolean): void }) {
  const { t } = useTranslation();
  const insets = useScreenInsets();
  const windowHeight = useWindowDimensions().height;
  const offset = useSharedValue(windowHeight);
  const { scrollOffset, handleScroll } = useScrollTracking();

  useEffect(() => {
    offset.set(
      withTiming(isOpen ? 0 : windowHeight, SLIDE, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(setIsMounted, false);
      }),
    );
  }, [isOpen, offset, setIsMounted, windowHeight]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(isOpen)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE));
    });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* An Android modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={layoutStyles.fill} onAccessibilityEscape={onClose}>
        <Animated.View style={[layoutStyles.overlay, styles.scrim, scrimStyle]} />
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          style={[layoutStyles.fill, { minHeight: insets.top + sizes.touchTarget }]}
        />
        <Animated.View style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={styles.handle} />
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
              <ScrollFade scrollOffset={scrollOffset} style={layoutStyles.hairline} />
            </View>
          </GestureDetector>
          <Animated.ScrollView
            onScroll={handleScroll}
            indicatorStyle="white"
            alwaysBounceVertical={false}
            contentContainerStyle={[
              layoutStyles.column,
              { paddingBottom: insets.bottom + space.md },
            ]}
          >
            {subtitle !== undefined && (
              <AppText variant="caption" color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </AppText>
            )}
            {children}
          </Animated.ScrollView>
        </Animated.View>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.panel,
  },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  subtitle: { marginBottom: space.sm },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 4,
    marginTop: 10,
    marginBottom: space.md,
    borderRadius: radii.full,
    backgroundColor: colors.outline,
  },
});
