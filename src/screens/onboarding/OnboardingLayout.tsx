import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useSettings } from '../../application/applicationContext';
import { useStackAnimation } from '../../components/motion';

/** A stack of its own: back leads to the previous page, and finishing removes every page at once. */
export function OnboardingLayout() {
  const animation = useStackAnimation();
  const isDone = useSettings(({ onboardingDone }) => onboardingDone);

  useEffect(() => {
    if (isDone) router.dismissTo('/');
  }, [isDone]);

  return <Stack screenOptions={{ headerShown: false, animation }} />;
}
