import { router, Stack } from 'expo-router';
import { useEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useSettings } from '../../application/applicationContext';

/** A stack of its own: back leads to the previous page, and finishing removes every page at once. */
export function OnboardingLayout() {
  const animation = useReducedMotion() ? 'fade' : 'slide_from_right';
  const isDone = useSettings(({ onboardingDone }) => onboardingDone);

  useEffect(() => {
    if (isDone) router.dismissTo('/');
  }, [isDone]);

  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
