import { LinearGradient } from 'expo-linear-gradient';
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { scenes, type SceneName } from '../theme/scenes';
import { radii } from '../theme/tokens';
import { Icon } from './Icon';

/** An icon on the colours of `scene`, for the `leading` prop of a row. */
export function IconTile({ icon, scene }: { icon: LucideIcon; scene: SceneName }) {
  const { skyMiddle, farRidge } = scenes[scene];
  return (
    <LinearGradient colors={[skyMiddle, farRidge]} style={styles.tile}>
      <Icon icon={icon} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
