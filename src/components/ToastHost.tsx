import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useApplication } from '../application/applicationContext';
import { colors, durationsMs, radii, space } from '../theme/tokens';
import type { ToastId } from '../toasts/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { useAnnouncement } from './useAnnouncement';
import { useIsForeground } from './useIsForeground';
import { useScreenInsets } from './useScreenInsets';

const SUCCESS_TOASTS: readonly ToastId[] = ['walkSaved', 'walkDeleted', 'allDataDeleted'];

/** Shows the queued toasts in turn. A toast stays queued while the app is in the background. */
export function ToastHost() {
  const { toasts } = useApplication();
  const isForeground = useIsForeground();
  const toastId = useStore(toasts.store, ({ queue }) => (isForeground ? queue[0] : undefined));
  return toastId ? <Toast key={toastId} id={toastId} /> : null;
}

function Toast({ id }: { id: ToastId }) {
  const { t } = useTranslation();
  const { toasts } = useApplication();
  const insets = useScreenInsets();
  const message = t(`toasts.${id}`);
  const isSuccess = SUCCESS_TOASTS.includes(id);

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(() => toasts.dismissToast(id), durationsMs.toast);
    return () => clearTimeout(timeout);
  }, [id, toasts]);

  return (
    <View style={[layoutStyles.overlay, styles.host, { paddingTop: insets.top + space.xs }]}>
      <Animated.View
        accessible
        role="alert"
        entering={FadeInUp.duration(durationsMs.sheet)}
        style={styles.toast}
      >
        <Icon icon={isSuccess ? Check : CircleAlert} color={isSuccess ? 'accent' : 'overline'} />
        <AppText style={styles.message}>{message}</AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', paddingHorizontal: space.md },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingVertical: 12,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.highlight,
  },
  message: { flexShrink: 1 },
});
