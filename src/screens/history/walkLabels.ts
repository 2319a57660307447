import { formatLocalDate, getLocalDate } from '../../i18n/formats';
import { i18n } from '../../i18n/i18n';
import { HOUR_MS } from '../../model/time';
import type { Walk } from '../../model/walk';

const DAY_MS = 24 * HOUR_MS;

type WalkStart = Pick<Walk, 'startedAt' | 'utcOffsetMinutes'>;

const getStartDate = (walk: WalkStart) => getLocalDate(walk.startedAt, walk.utcOffsetMinutes);
const getDayIndex = (localDate: Date) => Math.floor(localDate.getTime() / DAY_MS);

/** "Today" and "Yesterday" apply only in the walk's own time zone, where they are unambiguous. */
function formatWalkDay(walk: WalkStart, nowMs: number, utcOffsetMinutes: number): string {
  const startDate = getStartDate(walk);
  if (walk.utcOffsetMinutes === utcOffsetMinutes) {
    const ageDays = getDayIndex(getLocalDate(nowMs, utcOffsetMinutes)) - getDayIndex(startDate);
    if (ageDays === 0) return i18n.t('history:today');
    if (ageDays === 1) return i18n.t('history:yesterday');
  }
  return formatLocalDate(startDate, 'day');
}

/** The local day and time at which the walk started. `nowMs` and the offset are the viewer's. */
export function formatWalkStart(walk: WalkStart, nowMs: number, utcOffsetMinutes: number): string {
  return i18n.t('history:dayAndTime', {
    day: formatWalkDay(walk, nowMs, utcOffsetMinutes),
    time: formatLocalDate(getStartDate(walk), 'time'),
  });
}

/** The heading above `walk`, or `null` when the walk listed before it is in the same month. */
export function getMonthHeading(walk: WalkStart, newerWalk?: WalkStart): string | null {
  const formatMonth = (start: WalkStart) => formatLocalDate(getStartDate(start), 'month');
  const heading = formatMonth(walk);
  return newerWalk && formatMonth(newerWalk) === heading ? null : heading;
}
