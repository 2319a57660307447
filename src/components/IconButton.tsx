import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  iconSize?: number;
  isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  iconSize,
  isOutlined = false,
  style,
  ...touchableProps
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isOutlined && styles.outlined, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} size={iconSize} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderColor: colors.outline, borderRadius: radii.full },
});
