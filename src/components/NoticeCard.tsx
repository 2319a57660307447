import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, space, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface NoticeCardProps extends ViewProps {
  icon?: LucideIcon;
  iconColor?: ColorName;
  title?: string;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

/** Explains why something is missing or unusual, and what to do next. */
export function NoticeCard({
  icon,
  iconColor = 'textSecondary',
  title,
  message,
  children,
  style,
  ...viewProps
}: NoticeCardProps) {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <View style={styles.row}>
        {icon && <Icon icon={icon} color={iconColor} size={22} />}
        <View accessible style={styles.text}>
          {title !== undefined && <AppText variant="bodyMedium">{title}</AppText>}
          <AppText variant="caption" color="textSecondary">
            {message}
          </AppText>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', gap: 14 },
  text: { flex: 1, gap: 2 },
});
