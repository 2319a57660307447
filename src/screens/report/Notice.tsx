import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { colors, radii, space, type ColorName } from '../../theme/tokens';

interface NoticeProps {
  icon: LucideIcon;
  iconColor?: ColorName;
  title: string;
  message: string;
  /** An action below the message. */
  children?: ReactNode;
}

/** A card that explains why part of the report is missing or unusual. */
export function Notice({
  icon,
  iconColor = 'textSecondary',
  title,
  message,
  children,
}: NoticeProps) {
  return (
    <View style={styles.card}>
      <View style={styles.row}>
        <Icon icon={icon} color={iconColor} size={22} />
        <View accessible style={styles.text}>
          <AppText variant="bodyMedium">{title}</AppText>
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
