import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';

import type { Mood } from '../../model/walk';

/** `name` is a key of the `report:moods` strings. */
export const MOOD_SYMBOLS = {
  1: { name: 'heavy', icon: CloudRain },
  2: { name: 'cloudy', icon: Cloud },
  3: { name: 'okay', icon: CloudSun },
  4: { name: 'calm', icon: Leaf },
  5: { name: 'bright', icon: Sun },
} as const satisfies Record<Mood, { name: string; icon: LucideIcon }>;
