import { act, renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { createLauncher } from '../../src/application/launcher';
import { LaunchGate } from '../../src/screens/root/LaunchGate';
import type { Settings } from '../../src/settings/settingsSchema';
import type { Application } from '../../src/application/application';
import { createFakeServices, type FakeServices } from '../fakes/fakeServices';

interface RenderOptions {
  initialUrl?: string;
  languageTag?: string;
  /** Pass services to configure a fake before the launch. */
  services?: FakeServices;
  /** Applied before the first render. `onboardingDone` defaults to true. */
  settings?: Partial<Settings>;
  /** Runs before the first render, for example to store walks. */
  prepare?(application: Application): unknown;
  /** Adds or replaces routes of `app/`, by file name without its extension. */
  routes?: Record<string, () => React.ReactNode>;
}

/** Lets `durationMs` of animations and interface timeouts pass. The walk's clock does not move. */
export async function advanceAnimations(durationMs = 1000) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the application on fake services and renders the real routes. Query with `screen`. */
export async function renderApp(options: RenderOptions = {}) {
  const { initialUrl, languageTag, settings, prepare, routes = {} } = options;
  const services = options.services ?? createFakeServices({ languageTag });
  const launcher = createLauncher(services);
  await launcher.launch();
  const launchState = launcher.store.getState();
  if (launchState.status !== 'ready') throw new Error(`Launch status is ${launchState.status}`);
  const { application } = launchState;
  application.settings.updateSettings({ onboardingDone: true, ...settings });
  await prepare?.(application);

  const onRender = jest.fn();
  renderRouter(
    { appDir: './app', overrides: routes },
    {
      initialUrl,
      wrapper: ({ children }) => (
        <Profiler id="app" onRender={onRender}>
          <LaunchGate launcher={launcher}>{children}</LaunchGate>
        </Profiler>
      ),
    },
  );

  /** Moves the services' clock, which drives the walk. With 0 it only settles pending promises. */
  const advanceClock = (durationMs: number) => act(() => services.clock.advanceBy(durationMs));
  await advanceClock(0);

  return { application, services, advanceClock, getRenderCount: () => onRender.mock.calls.length };
}

/** Renders `Component` in place of Home, with the application, a navigator and the toast host. */
export function renderComponent(Component: () => React.ReactNode, options: RenderOptions = {}) {
  return renderApp({ ...options, routes: { ...options.routes, index: Component } });
}
