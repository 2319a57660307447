import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, space } from '../theme/tokens';
import { AppText } from './AppText';
import { BackIconButton } from './BackIconButton';
import { layoutStyles } from './layoutStyles';
import { useScreenInsets } from './useScreenInsets';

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

/**
 * The gradient and a fixed back button, for a virtualized list. Give the list `ListTitle` as its
 * header, `useListContentStyle()` as its content style, and `layoutStyles.column` around each item.
 */
export function ListFrame({ children }: { children: ReactNode }) {
  const insets = useScreenInsets();
  return (
    <GradientBackground>
      <View style={[layoutStyles.column, { paddingTop: insets.top }]}>
        <BackIconButton />
      </View>
      {children}
    </GradientBackground>
  );
}

/** Has no gutters of its own. */
export function ListTitle({ children }: { children: string }) {
  return (
    <AppText variant="title" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

/** Fills the frame and keeps the last row clear of the home bar. */
export function useListContentStyle(): ViewStyle {
  return { flexGrow: 1, paddingBottom: useScreenInsets().bottom + space.gutter };
}

/** A `ListFrame` whose title and children scroll, inside the gutters. */
export function ListScreen({ title, children }: { title: string; children: ReactNode }) {
  const contentStyle = useListContentStyle();
  return (
    <ListFrame>
      <ScrollView
        indicatorStyle="white"
        contentContainerStyle={[layoutStyles.column, contentStyle]}
      >
        <ListTitle>{title}</ListTitle>
        {children}
      </ScrollView>
    </ListFrame>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1, backgroundColor: colors.background },
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: GRADIENT_HEIGHT },
  title: { marginTop: space.xs },
});
