import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useIsShortScreen } from '../../components/useIsShortScreen';
import { space } from '../../theme/tokens';

export interface Notice {
  icon: LucideIcon;
  title: string;
  body: string;
}

interface NoticeListProps {
  notices: readonly Notice[];
  /** Smaller type and gaps, for notices of a line or two that share a screen with controls. */
  isCompact?: boolean;
}

export function NoticeList({ notices, isCompact = false }: NoticeListProps) {
  const compactGap = useIsShortScreen() ? 12 : 20;
  return (
    <View style={{ gap: isCompact ? compactGap : space.lg }}>
      {notices.map(({ icon, title, body }) => (
        <View key={title} style={styles.notice}>
          <Icon icon={icon} color="overline" size={22} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" role={isCompact ? undefined : 'heading'}>
              {title}
            </AppText>
            <AppText variant={isCompact ? 'caption' : 'body'} color="textSecondary">
              {body}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.md },
  text: { flex: 1, gap: 2 },
});
