import * as fc from 'fast-check';

import { getMindfulRange, selectRoutePoints } from '../../../src/device/healthRecords';
import { createPoint, END, START, WALK } from './spies/healthData';

function selectTimes(timesMs) {
  const route = timesMs.map((tMs) => createPoint(tMs));
  return selectRoutePoints(route, START, END).map(({ date }) => date - START);
}

it('keeps a point at the start and drops one at the end', () => {
  expect(selectTimes([-1, 0, 599_999, 600_000])).toEqual([0, 599_999]);
});

it('drops a point with the time of the previous one', () => {
  expect(selectTimes([1000, 1000, 2000])).toEqual([1000, 2000]);
});

it('selects no route from a single valid point', () => {
  expect(selectTimes([1000, 600_000])).toEqual([]);
});

it('selects strictly increasing times inside the workout from any route', () => {
  const timesMs = fc.array(fc.double({ min: -1000, max: 601_000, noNaN: true }));
  fc.assert(
    fc.property(timesMs, (inputTimesMs) => {
      const bounds = [-1, ...selectTimes(inputTimesMs), 600_000];
      return bounds.every((timeMs, index) => index === 0 || timeMs > bounds[index - 1]);
    }),
    { seed: 3 },
  );
});

it('does not round mindful minutes', () => {
  const { start, end } = getMindfulRange(5.25, WALK);
  expect([start, end - start]).toEqual([START, 315_000]);
});

it.each([0, -1, NaN])('refuses %p mindful minutes', (minutes) => {
  expect(() => getMindfulRange(minutes, WALK)).toThrow(RangeError);
});
