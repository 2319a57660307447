import { initializeI18n } from '../../../src/i18n/i18n';
import { formatWalkStart, getMonthHeading } from '../../../src/screens/history/walkLabels';

const SEOUL_OFFSET_MINUTES = 540;
const NEW_YORK_OFFSET_MINUTES = -300;

const parseSeoulTime = (localTime) => Date.parse(`${localTime}+09:00`);
const createSeoulWalk = (localTime) => ({
  startedAt: parseSeoulTime(localTime),
  utcOffsetMinutes: SEOUL_OFFSET_MINUTES,
});

beforeEach(() => initializeI18n('en-US'));

test('a walk at 23:50 in Seoul shows the Seoul date and time in New York', () => {
  const walk = createSeoulWalk('2027-01-10T23:50');
  const nowMs = Date.parse('2027-01-10T20:00-05:00');
  expect(formatWalkStart(walk, nowMs, NEW_YORK_OFFSET_MINUTES)).toBe('Sun, Jan 10, 11:50 PM');
});

test.each([
  ['2027-01-10T23:59', 'Today, 11:50 PM'],
  ['2027-01-11T00:00', 'Yesterday, 11:50 PM'],
  ['2027-01-12T00:00', 'Sun, Jan 10, 11:50 PM'],
  ['2027-01-09T12:00', 'Sun, Jan 10, 11:50 PM'],
])('viewed in Seoul at %s, the walk started %s', (viewTime, expected) => {
  const walk = createSeoulWalk('2027-01-10T23:50');
  expect(formatWalkStart(walk, parseSeoulTime(viewTime), SEOUL_OFFSET_MINUTES)).toBe(expected);
});

test('a walk is listed under its local month, not its UTC month', () => {
  expect(getMonthHeading(createSeoulWalk('2027-01-01T00:10'))).toBe('January 2027');
});

test('a second walk in a month has no heading', () => {
  expect(
    getMonthHeading(createSeoulWalk('2027-01-01T09:00'), createSeoulWalk('2027-01-31T09:00')),
  ).toBeNull();
});

test('the same month of another year has its own heading', () => {
  expect(
    getMonthHeading(createSeoulWalk('2026-01-05T09:00'), createSeoulWalk('2027-01-05T09:00')),
  ).toBe('January 2026');
});
