import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { createLauncher } from '../../application/launcher';
import type { Services } from '../../services';
import { LaunchGate } from './LaunchGate';

/** Returns the component that an entry point registers. */
export function createRoot(services: Services): ComponentType {
  // The launcher lives outside React, since Android can remount the root while a walk runs.
  const launcher = createLauncher(services);
  const routes = require.context('../../../app');
  void SplashScreen.preventAutoHideAsync();

  return function Root() {
    return (
      <LaunchGate launcher={launcher}>
        <ExpoRoot context={routes} />
      </LaunchGate>
    );
  };
}
