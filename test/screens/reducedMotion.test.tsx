import { screen } from 'expo-router/testing-library';
import { getAnimatedStyle } from 'react-native-reanimated';

import { advanceAnimations, renderApp } from './renderApp';
import {
  countAnimationFrames,
  holdPauseButton,
  layOutLandscape,
  pressButton,
  renderWalk,
} from './walkActions';

// expo-router's testing library has already instantiated this mock, so a factory would not run.
jest.mock('react-native-reanimated');
Object.assign(
  jest.requireMock('react-native-reanimated'),
  jest.requireActual('react-native-reanimated'),
  { useReducedMotion: () => true },
);

test('the ring and the landscape are still', async () => {
  await renderApp();

  layOutLandscape();

  expect(await countAnimationFrames()).toBe(0);
});

test('the rest circle changes opacity instead of size', async () => {
  await renderWalk();
  holdPauseButton();
  pressButton('Rest for 1 min');
  const getCircleStyle = () => getAnimatedStyle(screen.getByTestId('breath-circle'));
  expect(getCircleStyle().opacity).toBeLessThan(0.5);

  await advanceAnimations(4000);

  expect(getCircleStyle().opacity).toBeCloseTo(1);
  expect(getCircleStyle().transform).toBeUndefined();
});
