import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { colors, radii, space, type ColorName } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_STYLES = {
  filled: { variant: 'action', color: 'background' },
  outlined: { variant: 'body', color: 'text' },
  accent: { variant: 'bodyStrong', color: 'accent' },
  text: { variant: 'body', color: 'textSecondary' },
  destructive: { variant: 'body', color: 'destructive' },
  destructiveFilled: { variant: 'bodyStrong', color: 'text' },
} satisfies Record<string, { variant: TextVariant; color: ColorName }>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  /** `filled` (the default) is a screen's main action. `text` and `destructive` have no outline. */
  variant?: keyof typeof LABEL_STYLES;
  /** Shown before the label. */
  icon?: LucideIcon;
}

/** Stretches to its parent's width unless the parent or `style` aligns it. */
export function Button({ label, variant = 'filled', icon, style, ...touchableProps }: ButtonProps) {
  const labelStyle = LABEL_STYLES[variant];
  return (
    <Touchable style={[styles.button, variantStyles[variant], style]} {...touchableProps}>
      {icon && <Icon icon={icon} color={labelStyle.color} />}
      <AppText {...labelStyle} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.gutter,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});

const variantStyles = StyleSheet.create({
  filled: { minHeight: 52, backgroundColor: colors.accent },
  outlined: { minHeight: 48, borderWidth: 1, borderColor: colors.outline },
  accent: {
    minHeight: 48,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  text: { paddingHorizontal: space.md },
  destructive: { paddingHorizontal: space.md },
  destructiveFilled: { minHeight: 48, backgroundColor: colors.destructiveFill },
});
