import { createStore, type StoreApi } from 'zustand/vanilla';

import { initializeI18n } from '../i18n/i18n';
import type { Services } from '../services';
import { openApplication, type Application } from './application';

export type LaunchState =
  { status: 'loading' } | { status: 'failed' } | { status: 'ready'; application: Application };

export interface Launcher {
  readonly store: StoreApi<LaunchState>;
  /** Opens the application once, however often it is called. After a failure it tries again. */
  launch(): Promise<void>;
}

export function createLauncher(services: Services): Launcher {
  initializeI18n(services.languageTag);
  const store = createStore<LaunchState>(() => ({ status: 'loading' }));
  let currentLaunch: Promise<void> | null = null;

  function openOnce(): Promise<void> {
    store.setState({ status: 'loading' }, true);
    return openApplication(services).then(
      (application) => store.setState({ status: 'ready', application }, true),
      () => {
        currentLaunch = null;
        store.setState({ status: 'failed' }, true);
      },
    );
  }

  return { store, launch: () => (currentLaunch ??= openOnce()) };
}
