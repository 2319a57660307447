import { createNativeTimers } from '../../../src/device/android/nativeTimers';
import { createClock } from '../../../src/device/clock';
import { createFakeAppLifecycle } from '../../fakes/fakeSystem';
import { createVirtualClock } from '../../fakes/virtualClock';
import { createAndroidRuntimeSpy } from './spies/walkRuntime';

/** `distortDelay` makes the platform's timer early or late. */
function createFixture(distortDelay = (delayMs) => delayMs) {
  const time = createVirtualClock();
  const spy = createAndroidRuntimeSpy({ clock: time, appLifecycle: createFakeAppLifecycle() });
  const startTimer = createNativeTimers(spy.runtime);
  const clock = createClock({
    getMonotonicMs: time.getMonotonicMs,
    startTimer: (delayMs, onTimer) => startTimer(distortDelay(delayMs), onTimer),
  });
  const firedAtMs = [];
  const recordFiring = () => firedAtMs.push(time.getMonotonicMs());
  return { ...spy, time, clock, firedAtMs, recordFiring };
}

describe('startTimeout', () => {
  it('fires once, from the native event', async () => {
    const { time, clock, firedAtMs, recordFiring } = createFixture();
    clock.startTimeout(5000, recordFiring);
    await time.advanceBy(20_000);
    expect(firedAtMs).toEqual([5000]);
  });

  it('keeps concurrent timeouts apart', async () => {
    const { time, clock, firedAtMs, recordFiring } = createFixture();
    clock.startTimeout(300, recordFiring);
    clock.startTimeout(200, recordFiring)();
    clock.startTimeout(100, recordFiring);
    await time.advanceBy(1000);
    expect(firedAtMs).toEqual([100, 300]);
  });

  it('does not fire early when the platform timer does', async () => {
    const { time, clock, firedAtMs, recordFiring } = createFixture((ms) => Math.max(1, ms - 3));
    clock.startTimeout(1000, recordFiring);
    await time.advanceBy(2000);
    expect(firedAtMs).toEqual([1000]);
  });

  it('removes the native timer when cancelled', () => {
    const { time, clock, recordFiring } = createFixture();
    clock.startTimeout(1000, recordFiring)();
    expect(time.getTimerCount()).toBe(0);
  });

  it('ignores an event that was queued before the cancellation', () => {
    const { runtime, emitters } = createFixture();
    const onTimer = jest.fn();
    createNativeTimers(runtime)(1000, onTimer)();
    emitters.onTimer.emit({ timerId: 1 });
    expect(onTimer).not.toHaveBeenCalled();
  });
});

describe('startInterval', () => {
  it('does not accumulate the latency of its ticks', async () => {
    const { time, clock, firedAtMs, recordFiring } = createFixture((ms) => ms + 40);
    clock.startInterval(1000, recordFiring);
    await time.advanceBy(3500);
    expect(firedAtMs).toEqual([1040, 2040, 3040]);
  });

  it('skips the periods that it missed', async () => {
    const extraDelaysMs = [3500];
    const fixture = createFixture((ms) => ms + (extraDelaysMs.shift() ?? 0));
    fixture.clock.startInterval(1000, fixture.recordFiring);
    await fixture.time.advanceBy(6000);
    expect(fixture.firedAtMs).toEqual([4500, 5000, 6000]);
  });

  it('can be cancelled from its own tick', async () => {
    const { time, clock, firedAtMs, recordFiring } = createFixture();
    const cancelInterval = clock.startInterval(1000, () => {
      recordFiring();
      cancelInterval();
    });
    await time.advanceBy(5000);
    expect(firedAtMs).toEqual([1000]);
  });

  it('continues after a tick that throws', async () => {
    const { time, clock } = createFixture();
    const onTick = jest.fn().mockImplementationOnce(() => {
      throw new Error('tick failed');
    });
    clock.startInterval(1000, onTick);
    await expect(time.advanceBy(1000)).rejects.toThrow('tick failed');
    await time.advanceBy(1000);
    expect(onTick).toHaveBeenCalledTimes(2);
  });
});

it.each([
  [-540, 540],
  [0, 0],
  [300, -300],
])('converts a time zone offset of %d to a UTC offset of %d', (timezoneOffset, expectedMinutes) => {
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValueOnce(timezoneOffset);
  expect(createFixture().clock.getUtcOffsetMinutes()).toBe(expectedMinutes);
});
