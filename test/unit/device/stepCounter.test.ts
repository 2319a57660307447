import { createSensorStepCounter } from '../../../src/device/android/stepCounter';
import { createHistoryStepCounter } from '../../../src/device/ios/stepCounter';
import { createVirtualClock } from '../../fakes/virtualClock';

describe('Android sensor', () => {
  /** The sensor's count is `initialCount` at the start of the interval and `finalCount` at its end. */
  function readInterval(initialCount, finalCount) {
    const getStepCount = jest.fn().mockReturnValueOnce(initialCount).mockReturnValue(finalCount);
    return createSensorStepCounter({ getStepCount }).startInterval().readStepCount();
  }

  it('excludes the steps before the interval', async () => {
    expect(await readInterval(300, 420)).toBe(120);
  });

  it('reports an unknown count without the sensor', async () => {
    expect(await readInterval(null, null)).toBeNull();
  });

  it('counts from a sensor that starts during the interval', async () => {
    expect(await readInterval(null, 35)).toBe(35);
  });

  it('is never negative after the sensor restarts', async () => {
    expect(await readInterval(300, 2)).toBe(0);
  });
});

describe('iOS history', () => {
  function createFixture({ granted = true } = {}) {
    const clock = createVirtualClock();
    const pedometer = {
      getPermissionsAsync: async () => ({ granted }),
      // Two steps a second.
      getStepCountAsync: jest.fn(async (start, end) => {
        if (start > end) throw new Error('The start date must precede the end date.');
        return { steps: (end - start) / 500 };
      }),
    };
    const interval = createHistoryStepCounter({ pedometer, clock }).startInterval();
    return { clock, pedometer, interval };
  }

  it('counts the whole interval, without any read in between', async () => {
    const { clock, interval } = createFixture();
    await clock.advanceBy(600_000);
    expect(await interval.readStepCount()).toBe(1200);
  });

  it('keeps the length of the interval when the wall clock is set back', async () => {
    const { clock, interval } = createFixture();
    await clock.advanceBy(60_000);
    clock.shiftWallClock(-3_600_000);
    expect(await interval.readStepCount()).toBe(120);
  });

  it('does not query, and so does not prompt, without permission', async () => {
    const { pedometer, interval } = createFixture({ granted: false });
    expect(await interval.readStepCount()).toBeNull();
    expect(pedometer.getStepCountAsync).not.toHaveBeenCalled();
  });

  it('reports an unknown count when the query rejects', async () => {
    const { pedometer, interval } = createFixture();
    pedometer.getStepCountAsync.mockRejectedValue(new Error('PedometerQueryException'));
    expect(await interval.readStepCount()).toBeNull();
  });
});
