import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { useStackAnimation } from '../../components/motion';
import { ToastHost } from '../../components/ToastHost';
import { colors } from '../../theme/tokens';
import { useWalkNavigation } from './useWalkNavigation';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

export function RootLayout() {
  const animation = useStackAnimation();
  useWalkNavigation();

  return (
    <ThemeProvider value={NAVIGATION_THEME}>
      <Stack screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="index" options={{ animation: 'fade' }} />
        <Stack.Screen name="walk" options={{ animation: 'fade', gestureEnabled: false }} />
      </Stack>
      <ToastHost />
    </ThemeProvider>
  );
}
