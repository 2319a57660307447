import { act, screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { MINUTE_MS } from '../../src/model/time';
import { EXHALED_SCALE } from '../../src/screens/rest/BreathCircle';
import { createFakeServices, killProcess } from '../fakes/fakeServices';
import { advanceAnimations, renderApp } from './renderApp';
import {
  countAnimationFrames,
  holdPauseButton,
  pressButton,
  renderWalk,
  setForeground,
} from './walkActions';

async function renderPause(walkedMs = 10_000) {
  const walk = await renderWalk();
  await walk.advanceClock(walkedMs);
  holdPauseButton();
  return walk;
}

async function renderRest() {
  const walk = await renderPause();
  pressButton('Rest for 1 min');
  return walk;
}

const getCircleScale = () =>
  getAnimatedStyle(screen.getByTestId('breath-circle')).transform[0].scale;

describe('Pause', () => {
  test('Resume returns to the sentence', async () => {
    const { getWalkState } = await renderPause();

    pressButton('Resume');

    expect(screen.getByText(getWalkState().cue.textEn)).toBeOnTheScreen();
  });

  test('End before 2 min opens the report at once, as its caption says', async () => {
    const { advanceClock, getWalkState } = await renderPause(119_000);
    const { walkId } = getWalkState();
    expect(screen.getByText('Saves and ends right away')).toBeOnTheScreen();

    pressButton('End walk');
    await advanceClock(0);

    expect(screen).toHavePathname(`/report/${walkId}`);
  });

  test('End from 2 min runs the closing, as its caption says', async () => {
    const { getWalkState } = await renderPause(2 * MINUTE_MS);
    expect(screen.getByText('A short closing comes first')).toBeOnTheScreen();

    pressButton('End walk');

    expect(getWalkState()).toMatchObject({ status: 'walking', phase: 'closing' });
  });

  test('explains a pause that the headphones caused', async () => {
    const { services } = await renderWalk();

    act(() => services.audioInterruptions.disconnectHeadphones());

    expect(screen.getByText(/headphones disconnected/)).toBeOnTheScreen();
  });

  test('explains a walk that was recovered, whatever link opened the app', async () => {
    const services = createFakeServices();
    const { advanceClock } = await renderWalk({ services });
    await advanceClock(10_000);
    screen.unmount();

    await renderApp({ services: killProcess(services), initialUrl: '/history' });

    expect(screen).toHavePathname('/walk');
    expect(screen.getByText(/Osol closed during your walk/)).toBeOnTheScreen();
  });
});

describe('Rest', () => {
  test('shows 6 breath cycles in 1 min, then returns to Pause', async () => {
    const { advanceClock } = await renderRest();

    for (let cycleNumber = 1; cycleNumber <= 6; cycleNumber += 1) {
      expect(screen.getByRole('img', { name: `Breath ${cycleNumber} of 6` })).toBeOnTheScreen();
      expect(screen.getByText('Breathe in')).toBeOnTheScreen();
      await advanceClock(4000);
      expect(screen.getByText('Breathe out')).toBeOnTheScreen();
      await advanceClock(6000);
    }

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('Skip returns to Pause', async () => {
    await renderRest();

    pressButton('Skip');

    expect(screen.getByRole('heading', { name: 'Paused' })).toBeOnTheScreen();
  });

  test('the circle grows for 4 s and shrinks for 6 s', async () => {
    const { advanceClock } = await renderRest();

    await advanceAnimations(4000);
    expect(getCircleScale()).toBeCloseTo(1);
    await advanceClock(4000);
    await advanceAnimations(6000);
    expect(getCircleScale()).toBeCloseTo(EXHALED_SCALE);
  });

  test('the circle continues in the middle of a turn after the background', async () => {
    const { services, advanceClock } = await renderRest();
    setForeground(services, false);
    await advanceClock(27_000);

    setForeground(services, true);
    await advanceAnimations(20);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
    expect(getCircleScale()).toBeCloseTo((1 + EXHALED_SCALE) / 2);
  });

  test('neither renders nor animates in the background', async () => {
    const { services, advanceClock, getRenderCount } = await renderRest();
    setForeground(services, false);
    const expectedRenderCount = getRenderCount();

    await advanceClock(2 * MINUTE_MS);

    expect(await countAnimationFrames()).toBe(0);
    expect(getRenderCount()).toBe(expectedRenderCount);
  });
});
