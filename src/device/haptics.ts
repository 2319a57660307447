import type * as ExpoHaptics from 'expo-haptics';
import type { Vibration } from 'react-native';

import type { HapticKind, Haptics } from '../services/haptics';

export interface HapticsDependencies {
  library: Pick<
    typeof ExpoHaptics,
    'impactAsync' | 'notificationAsync' | 'ImpactFeedbackStyle' | 'NotificationFeedbackType'
  >;
  vibration: Pick<Vibration, 'vibrate'>;
  platform: 'ios' | 'android';
  isForeground(): boolean;
}

const VIBRATION_PATTERNS_MS: Record<'ios' | 'android', Record<HapticKind, number[]>> = {
  // Each entry is the delay before one pulse, whose length is fixed at about 400 ms.
  ios: { cue: [0], inhale: [0], exhale: [0], slowDown: [0, 700], pause: [0, 700, 700] },
  // Entries alternate between a delay and a pulse.
  android: {
    cue: [0, 50],
    inhale: [0, 60],
    exhale: [0, 35],
    slowDown: [0, 150, 150, 150],
    pause: [0, 100, 100, 100, 100, 100],
  },
};

/**
 * Uses the vibration motor outside the foreground: expo-haptics does nothing on a locked iPhone,
 * and on Android its light impact (amplitude 30 of 255) is too weak for a pocket.
 */
export function createHaptics(dependencies: HapticsDependencies): Haptics {
  const { library, vibration, platform, isForeground } = dependencies;
  const { ImpactFeedbackStyle, NotificationFeedbackType } = library;
  const foregroundEffects: Record<HapticKind, () => Promise<void>> = {
    cue: () => library.impactAsync(ImpactFeedbackStyle.Light),
    inhale: () => library.impactAsync(ImpactFeedbackStyle.Medium),
    exhale: () => library.impactAsync(ImpactFeedbackStyle.Soft),
    slowDown: () => library.notificationAsync(NotificationFeedbackType.Warning),
    pause: () => library.notificationAsync(NotificationFeedbackType.Error),
  };

  async function playEffect(kind: HapticKind): Promise<void> {
    if (isForeground()) await foregroundEffects[kind]();
    else vibration.vibrate(VIBRATION_PATTERNS_MS[platform][kind]);
  }

  // No cue depends on its haptic alone, so a phone without a motor needs no message.
  return { playHaptic: (kind) => void playEffect(kind).catch(() => {}) };
}
