import type { AppStateStatic, AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../services/appLifecycle';

/** iOS is `inactive` while a system sheet covers the app, which is still on screen. */
function isForegroundState(state: AppStateStatus): boolean {
  return state === 'active' || state === 'inactive';
}

export function createAppLifecycle(
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>,
): AppLifecycle {
  return {
    isForeground: () => isForegroundState(appState.currentState),

    subscribe(onChange) {
      let isForeground = isForegroundState(appState.currentState);
      const subscription = appState.addEventListener('change', (state) => {
        if (isForegroundState(state) === isForeground) return;
        isForeground = !isForeground;
        onChange(isForeground);
      });
      return () => subscription.remove();
    },
  };
}
