import { usePathname } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useApplication } from '../application/applicationContext';
import { getHealthStoreName } from '../i18n/getHealthStoreName';
import { colors, durationsMs, radii, space } from '../theme/tokens';
import type { ToastId } from '../toasts/toasts';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { useAnnouncement } from './useAnnouncement';
import { useIsForeground } from './useIsForeground';
import { useScreenInsets } from './useScreenInsets';

const SUCCESS_TOASTS: readonly ToastId[] = ['walkSaved', 'walkDeleted', 'allDataDeleted'];
/** These screens have their controls at the bottom, and none on the landscape above them. */
const LANDSCAPE_PATHNAME = /^\/($|walk|onboarding)/;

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
  const message = t(`toasts.${id}`, { healthStore: getHealthStoreName() });
  const isSuccess = SUCCESS_TOASTS.includes(id);
  const isRaised = LANDSCAPE_PATHNAME.test(usePathname()) || Keyboard.isVisible();

  useAnnouncement(message);
  useEffect(() => {
    const timeout = setTimeout(() => toasts.dismissToast(id), durationsMs.toast);
    return () => clearTimeout(timeout);
  }, [id, toasts]);

  return (
    <View
      style={[
        layoutStyles.overlay,
        styles.host,
        isRaised ? styles.raisedHost : { bottom: insets.bottom },
      ]}
    >
      <Animated.View
        accessible
        role="alert"
        entering={FadeIn.duration(durationsMs.sheet)}
        style={styles.toast}
      >
        <Icon
          icon={isSuccess ? Check : CircleAlert}
          color={isSuccess ? 'accent' : 'overline'}
          size={18}
        />
        <AppText variant="caption" style={styles.message}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.md },
  // Ends above Home's length picker, which is the highest control, on a 568 pt screen.
  raisedHost: { bottom: '60%' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.highlight,
  },
  message: { flexShrink: 1 },
});
