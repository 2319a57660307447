import { router } from 'expo-router';
import { act, render, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { createLauncher } from '../../src/application/launcher';
import { MINUTE_MS } from '../../src/model/time';
import { LaunchGate } from '../../src/screens/root/LaunchGate';
import { WalkFlow } from '../../src/screens/walk/WalkFlow';
import { createFakeServices } from '../fakes/fakeServices';
import { renderApp } from './renderApp';
import { pressButton, renderWalk } from './walkActions';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

afterEach(() => jest.restoreAllMocks());

describe('the launch', () => {
  async function renderGate(launcher) {
    render(
      <LaunchGate launcher={launcher}>
        <Text>Routes</Text>
      </LaunchGate>,
    );
    await act(() => launcher.launch());
  }

  test('offers a retry when the database fails to open', async () => {
    const services = createFakeServices();
    services.database.failsToOpen = true;
    await renderGate(createLauncher(services));
    expect(screen.getByRole('heading', { name: "Couldn't open your walks" })).toBeOnTheScreen();

    services.database.failsToOpen = false;
    pressButton('Try again');
    await act(() => services.clock.advanceBy(0));

    expect(screen.getByText('Routes')).toBeOnTheScreen();
  });

  test('opens the database once when the root is remounted', async () => {
    const services = createFakeServices();
    const openDatabase = jest.spyOn(services, 'openDatabase');
    const launcher = createLauncher(services);
    await renderGate(launcher);
    screen.unmount();

    await renderGate(launcher);

    expect(openDatabase).toHaveBeenCalledTimes(1);
  });
});

describe('navigation', () => {
  test('an unknown route leads to Home', async () => {
    await renderApp({ initialUrl: '/nowhere' });
    expect(screen.getByRole('heading', { name: 'This path ends here' })).toBeOnTheScreen();

    pressButton('Go to Home');

    expect(screen).toHavePathname('/');
  });

  test('/walk without a walk leads to Home', async () => {
    await renderApp({ initialUrl: '/walk' });

    expect(screen).toHavePathname('/');
  });

  test('the privacy page opens before onboarding is done', async () => {
    await renderApp({ initialUrl: '/information/privacy', settings: { onboardingDone: false } });

    expect(screen).toHavePathname('/information/privacy');
  });

  test.each(['/', '/settings', '/nowhere'])(
    'a link to %s leaves the walk on screen',
    async (href) => {
      const { advanceClock, getWalkState } = await renderWalk();

      act(() => router.navigate(href));
      await advanceClock(0);

      expect(screen).toHavePathname('/walk');
      expect(getWalkState().status).toBe('walking');
    },
  );

  test('back from the report of a finished walk leads to Home', async () => {
    const { advanceClock, getWalkState } = await renderWalk();
    await advanceClock(10 * MINUTE_MS);
    await advanceClock(0);
    expect(getWalkState().status).toBe('idle');

    act(() => router.back());

    expect(screen).toHavePathname('/');
    expect(router.canGoBack()).toBe(false);
  });
});

test('a retry after a crash shows the walk that kept running', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldCrash = true;
  function CrashingWalk() {
    if (shouldCrash) throw new Error('render failed');
    return <WalkFlow />;
  }
  const { advanceClock, getWalkState } = await renderWalk({ routes: { walk: CrashingWalk } });
  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  await advanceClock(MINUTE_MS);

  shouldCrash = false;
  pressButton('Try again');
  await advanceClock(0);

  expect(getWalkState().phase).toBe('feet');
  expect(screen.getByText(getWalkState().cue.textEn)).toBeOnTheScreen();
});
