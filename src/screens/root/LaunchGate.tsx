import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ApplicationContext } from '../../application/applicationContext';
import type { Launcher } from '../../application/launcher';
import { MessageScreen } from '../../components/MessageState';
import { FONT_ASSETS } from '../../theme/fonts';
import { colors } from '../../theme/tokens';

interface LaunchGateProps {
  launcher: Launcher;
  children: ReactNode;
}

/** Loads the fonts and the application in parallel, then provides the application to `children`. */
export function LaunchGate({ launcher, children }: LaunchGateProps) {
  const launchState = useStore(launcher.store);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app runs in the system font.
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasContent = areFontsSettled && launchState.status !== 'loading';

  useEffect(() => {
    void launcher.launch();
  }, [launcher]);

  useEffect(() => {
    if (hasContent) SplashScreen.hide();
  }, [hasContent]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      {hasContent && launchState.status === 'failed' && <LaunchFailure launcher={launcher} />}
      {hasContent && launchState.status === 'ready' && (
        <ApplicationContext value={launchState.application}>{children}</ApplicationContext>
      )}
    </GestureHandlerRootView>
  );
}

function LaunchFailure({ launcher }: { launcher: Launcher }) {
  const { t } = useTranslation();
  return (
    <SafeAreaProvider>
      <MessageScreen
        scene="settling"
        title={t('launchFailure.title')}
        message={t('launchFailure.message')}
        action={{ label: t('retry'), onPress: () => void launcher.launch() }}
      />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
