import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Check from 'lucide-react-native/icons/check';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import SearchX from 'lucide-react-native/icons/search-x';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { GlowCircle } from '../../components/GlowCircle';
import { Icon } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { HeartSensor } from '../../services/heartSensorPairing';
import { colors, radii, space } from '../../theme/tokens';
import { getSensorName } from './getSensorName';

const RING_SIZE = 52;

/** `null` shows a spinner. */
const ICONS = {
  idle: HeartPulse,
  searching: null,
  found: Bluetooth,
  noneFound: SearchX,
  bluetoothOff: BluetoothOff,
  permissionRefused: Lock,
  unavailable: BluetoothOff,
  connecting: null,
  failed: Unlink,
  connected: Check,
} satisfies Record<string, LucideIcon | null>;

export type PairingState = keyof typeof ICONS;

interface PairingCardProps {
  state: PairingState;
  /** Required by the states whose text names the sensor. */
  sensor?: HeartSensor;
  /** The state's actions, below the card. */
  children?: ReactNode;
}

export function PairingCard({ state, sensor, children }: PairingCardProps) {
  const { t } = useTranslation('watch');
  const name = sensor && getSensorName(sensor);
  const title = t(`states.${state}.title`, { name });
  const message = t(`states.${state}.message`, { name });
  const icon = ICONS[state];
  const isConnected = state === 'connected';

  useAnnouncement(state === 'idle' ? null : `${title}. ${message}`);

  return (
    <View style={styles.container}>
      <View accessible style={styles.card}>
        <View aria-hidden style={styles.ring}>
          <View style={layoutStyles.overlay}>
            <GlowCircle size={RING_SIZE} strokeWidth={1.5} intensity={isConnected ? 1 : 0.45} />
          </View>
          {icon ? (
            <Icon icon={icon} color={isConnected ? 'accent' : 'text'} />
          ) : (
            <ActivityIndicator color={colors.accent} />
          )}
        </View>
        <View style={layoutStyles.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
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
  container: { gap: space.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 96,
    marginBottom: space.sm,
    padding: space.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: 'center', justifyContent: 'center' },
});
