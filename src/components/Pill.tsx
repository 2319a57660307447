import { StyleSheet } from 'react-native';

import { colors, radii, space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends TouchableProps {
  /** When defined, the pill is a radio button. Colour the children with `accent` while true. */
  isSelected?: boolean;
}

/** An outlined capsule with centred children. Equal width and height make it a circle. */
export function Pill({ isSelected, style, ...touchableProps }: PillProps) {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      style={[styles.pill, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.full,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
});
