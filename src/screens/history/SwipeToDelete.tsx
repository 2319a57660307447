import Trash from 'lucide-react-native/icons/trash-2';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { colors } from '../../theme/tokens';

const ACTION_WIDTH = 88;
/** Wider than any screen, which leaves a rightward swipe to the navigator's back gesture. */
const UNREACHABLE_DRAG_OFFSET = 10_000;

interface SwipeToDeleteProps {
  /** True from the start of a leftward swipe. Setting it to false slides the row back. */
  isRevealed: boolean;
  onRevealChange(isRevealed: boolean): void;
  onDelete(): void;
  children: ReactNode;
}

export function SwipeToDelete({
  isRevealed,
  onRevealChange,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation('report');
  const swipeableRef = useRef<SwipeableMethods>(null);
  const wasRevealed = useRef(false);

  useEffect(() => {
    if (wasRevealed.current && !isRevealed) swipeableRef.current?.close();
    wasRevealed.current = isRevealed;
  }, [isRevealed]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={isRevealed ? undefined : UNREACHABLE_DRAG_OFFSET}
      onSwipeableOpenStartDrag={() => onRevealChange(true)}
      onSwipeableWillClose={() => onRevealChange(false)}
      renderRightActions={(_progress, translation) => (
        <SlidingAction translation={translation}>
          {isRevealed && (
            <IconButton
              icon={Trash}
              iconSize={24}
              label={t('deleteWalk')}
              onPress={onDelete}
              style={styles.button}
            />
          )}
        </SlidingAction>
      )}
    >
      {children}
    </Swipeable>
  );
}

/** Moves with the row, which is transparent and would otherwise show the action through it. */
function SlidingAction({
  translation,
  children,
}: {
  translation: SharedValue<number>;
  children: ReactNode;
}) {
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: translation.get() + ACTION_WIDTH }],
  }));
  return <Animated.View style={[styles.action, slideStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  action: { width: ACTION_WIDTH, backgroundColor: colors.destructiveFill },
  button: { flex: 1, width: ACTION_WIDTH },
});
