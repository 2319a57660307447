import Slider from '@react-native-community/slider';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '../../components/AppText';
import { RowContainer } from '../../components/Rows';
import { colors, sizes, space } from '../../theme/tokens';

/** The slider counts whole percent, since its native value is a 32-bit float. */
const MAX_PERCENT = 100;
const DRAG_STEP_PERCENT = 5;
const ACTION_STEP_PERCENT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface VolumeRowProps {
  label: string;
  caption?: string;
  /** From 0 to 1. */
  volume: number;
  /** Called when the thumb is released, and on each screen-reader adjustment. */
  onChange(volume: number): void;
}

export function VolumeRow({ label, caption, volume, onChange }: VolumeRowProps) {
  const percent = Math.round(volume * MAX_PERCENT);

  function changePercent(nextPercent: number): void {
    onChange(Math.min(Math.max(Math.round(nextPercent), 0), MAX_PERCENT) / MAX_PERCENT);
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'increment') changePercent(percent + ACTION_STEP_PERCENT);
    if (actionName === 'decrement') changePercent(percent - ACTION_STEP_PERCENT);
  }

  return (
    <RowContainer style={styles.row}>
      <AppText aria-hidden>{label}</AppText>
      {/* A screen reader adjusts this view: the native slider completes only on a touch release. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={MAX_PERCENT}
        aria-valuenow={percent}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAction}
      >
        <View aria-hidden>
          <Slider
            testID="volume-slider"
            value={percent}
            maximumValue={MAX_PERCENT}
            step={DRAG_STEP_PERCENT}
            tapToSeek
            minimumTrackTintColor={colors.accent}
            maximumTrackTintColor={colors.outline}
            thumbTintColor={colors.text}
            style={styles.slider}
            onSlidingComplete={changePercent}
          />
        </View>
      </View>
      {caption !== undefined && (
        <AppText variant="footnote" color="textSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </RowContainer>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: space.md },
  slider: { height: sizes.touchTarget },
  caption: { marginBottom: space.md },
});
