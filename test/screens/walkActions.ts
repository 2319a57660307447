import { act, fireEvent, screen } from 'expo-router/testing-library';

import { HOLD_DURATION_MS } from '../../src/screens/walk/HoldToPause';
import type { FakeServices } from '../fakes/fakeServices';
import { advanceAnimations, renderApp } from './renderApp';

export function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function holdPauseButton() {
  fireEvent(screen.getByRole('button', { name: 'Pause' }), 'pressIn');
  act(() => jest.advanceTimersByTime(HOLD_DURATION_MS));
}

export function setForeground(services: FakeServices, isForeground: boolean) {
  act(() => services.appLifecycle.setForeground(isForeground));
}

/** Reports the size of the ridge band, without which the landscape is not drawn. */
export function layOutLandscape() {
  const layout = { x: 0, y: 400, width: 390, height: 181 };
  fireEvent(screen.getByTestId('ridge-band'), 'layout', { nativeEvent: { layout } });
}

/** Counts the frames that animations request in one second, after the pending frame has run. */
export async function countAnimationFrames() {
  await advanceAnimations(50);
  const requestFrame = jest.spyOn(globalThis, 'requestAnimationFrame');
  await advanceAnimations(1000);
  const frameCount = requestFrame.mock.calls.length;
  requestFrame.mockRestore();
  return frameCount;
}

/** Renders the app and starts a 10 min walk from Home. */
export async function renderWalk(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  pressButton(/^(Start|걷기 시작)$/);
  await app.advanceClock(0);
  return { ...app, getWalkState: app.application.walkController.store.getState };
}
