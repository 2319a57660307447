import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import Animated from 'react-native-reanimated';

import { space } from '../theme/tokens';
import { AppText } from './AppText';
import { GradientBackground } from './GradientBackground';
import { layoutStyles } from './layoutStyles';
import { TopBar } from './TopBar';
import { useScreenInsets } from './useScreenInsets';
import { useScrollTracking } from './useScrollTracking';

/** Has no gutters of its own. */
export function ListTitle({ children }: { children: string }) {
  return (
    <AppText variant="title" role="heading" style={styles.title}>
      {children}
    </AppText>
  );
}

/** Fills the scroll view and keeps the last row clear of the home bar. */
export function useListContentStyle(): ViewStyle {
  return { flexGrow: 1, paddingBottom: useScreenInsets().bottom + space.gutter };
}

/** The gradient and a top bar. The title and children scroll, inside the gutters. */
export function ListScreen({ title, children }: { title?: string; children: ReactNode }) {
  const contentStyle = useListContentStyle();
  const { scrollOffset, handleScroll } = useScrollTracking();
  return (
    <GradientBackground>
      <TopBar title={title} scrollOffset={scrollOffset} />
      <Animated.ScrollView
        indicatorStyle="white"
        onScroll={handleScroll}
        contentContainerStyle={[layoutStyles.column, contentStyle]}
      >
        {title !== undefined && <ListTitle>{title}</ListTitle>}
        {children}
      </Animated.ScrollView>
    </GradientBackground>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: space.xs },
});
