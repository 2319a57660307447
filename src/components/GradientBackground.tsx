import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/tokens';

const GRADIENT_HEIGHT = 340;

/** The navy gradient, filling the screen behind `children`. */
export function GradientBackground({ children }: { children: ReactNode }) {
  return (
    <View style={styles.background}>
      <LinearGradient colors={[colors.highlight, colors.background]} style={styles.gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT },
});
