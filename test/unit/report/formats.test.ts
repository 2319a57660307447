import {
  formatDistance,
  formatDuration,
  formatLocalDate,
  formatNumber,
  formatSpokenDuration,
  getLocalDate,
} from '../../../src/i18n/formats';
import { initializeI18n } from '../../../src/i18n/i18n';

const LOCAL_DATE = getLocalDate(Date.UTC(2027, 0, 10, 8, 12), 540);

beforeEach(() => initializeI18n('en-US'));
afterEach(() => jest.restoreAllMocks());

test.each([
  ['en-US', 'time', '5:12 PM'],
  ['en-US', 'day', 'Sun, Jan 10'],
  ['en-US', 'dayWithYear', 'Jan 10, 2027'],
  ['en-GB', 'time', '17:12'],
  ['ko-KR', 'day', '1월 10일 (일)'],
  ['ko-Kore-KR', 'month', '2027년 1월'],
  ['ko', 'month', '2027년 1월'],
])('%s formats the %s as %s', (languageTag, style, expected) => {
  initializeI18n(languageTag);
  expect(formatLocalDate(LOCAL_DATE, style)).toBe(expected);
});

test.each(['ja-JP', 'zh-Hans-CN', 'es-419'])('%s gets English month names', (languageTag) => {
  initializeI18n(languageTag);
  expect(formatLocalDate(LOCAL_DATE, 'month')).toBe('January 2027');
});

test("a phone in another language keeps its region's number format", () => {
  initializeI18n('de-DE');
  expect(formatNumber(1842)).toBe('1.842');
});

test('a date formatter is constructed once', () => {
  formatLocalDate(LOCAL_DATE, 'day');
  const constructor = jest.spyOn(Intl, 'DateTimeFormat');
  formatLocalDate(LOCAL_DATE, 'day');
  expect(constructor).not.toHaveBeenCalled();
});

test('a number formatter is constructed once', () => {
  formatNumber(1);
  const constructor = jest.spyOn(Intl, 'NumberFormat');
  formatNumber(2);
  expect(constructor).not.toHaveBeenCalled();
});

test.each([
  [0, '0:00'],
  [59_999, '0:59'],
  [600_000, '10:00'],
  [3_599_000, '59:59'],
  [3_600_000, '1:00:00'],
  [18_090_000, '5:01:30'],
])('a duration of %i ms is %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test.each([
  ['en-US', 0, '0 seconds'],
  ['en-US', 1_200_000, '20 minutes'],
  ['en-US', 3_661_000, '1 hour 1 minute 1 second'],
  ['ko-KR', 165_000, '2분 45초'],
])('%s speaks %i ms as %s', (languageTag, durationMs, expected) => {
  initializeI18n(languageTag);
  expect(formatSpokenDuration(durationMs)).toBe(expected);
});

test.each([
  [999.4, '999', 'm'],
  [999.5, '1.0', 'km'],
  [1342, '1.3', 'km'],
])('a distance of %d m is %s %s', (distanceM, value, unit) => {
  expect(formatDistance(distanceM)).toEqual({ value, unit });
});
