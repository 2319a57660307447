import { createAudioInterruptions } from '../../../src/device/audioInterruptions';
import { createFakeAppLifecycle } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createAndroidRuntimeSpy } from './spies/walkRuntime';

function createFixture() {
  const clock = createVirtualClock();
  const spy = createAndroidRuntimeSpy({ clock, appLifecycle: createFakeAppLifecycle() });
  const interruptions = createAudioInterruptions({ runtime: spy.runtime, clock });
  return { ...spy, clock, interruptions, listener: jest.fn() };
}

it('reads the call state at the time of the query', () => {
  const { interruptions, state } = createFixture();
  state.isCallActive = true;
  expect(interruptions.isCallActive()).toBe(true);
});

it('reports the start and the end of a call once each', async () => {
  const { interruptions, state, clock, listener } = createFixture();
  interruptions.subscribeToCalls(listener);
  state.isCallActive = true;
  await clock.advanceBy(5000);
  state.isCallActive = false;
  await clock.advanceBy(5000);
  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('stops polling for calls when unsubscribed', () => {
  const { interruptions, clock, listener } = createFixture();
  interruptions.subscribeToCalls(listener)();
  expect(clock.getTimerCount()).toBe(0);
});

it('reports a headphone disconnect until unsubscribed', () => {
  const { interruptions, emitters, listener } = createFixture();
  const unsubscribe = interruptions.subscribeToHeadphoneDisconnect(listener);
  emitters.onHeadphoneDisconnect.emit();
  unsubscribe();
  emitters.onHeadphoneDisconnect.emit();
  expect(listener).toHaveBeenCalledTimes(1);
});
