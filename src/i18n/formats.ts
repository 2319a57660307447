import { MINUTE_MS, SECOND_MS } from '../model/time';
import { getLanguage, i18n } from './i18n';

/** Hermes supports these options on both platforms, unlike `dateStyle` and the `unit` style. */
const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  day: { weekday: 'short', month: 'short', day: 'numeric' },
  dayWithYear: { year: 'numeric', month: 'short', day: 'numeric' },
  month: { year: 'numeric', month: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const NUMBER_STYLES = {
  integer: { maximumFractionDigits: 0 },
  tenths: { minimumFractionDigits: 1, maximumFractionDigits: 1 },
} satisfies Record<string, Intl.NumberFormatOptions>;

export const NO_BREAK_SPACE = '\u00A0';

const REGION_SUBTAG = /-(?:[A-Z]{2}|\d{3})\b/;
const METRES_PER_KILOMETRE = 1000;

// Constructing a formatter on Hermes calls into the platform, and costs far more than formatting.
const dateFormatters: Record<string, Intl.DateTimeFormat> = {};
const numberFormatters: Record<string, Intl.NumberFormat> = {};

/** The interface language with the phone's region: `de-DE` gives English words and a 24 h clock. */
function getFormatLocale(): string {
  return getLanguage() + (REGION_SUBTAG.exec(i18n.language)?.[0] ?? '');
}

/** A date whose UTC fields are the local date and time at `utcOffsetMinutes`. */
export function getLocalDate(epochMs: number, utcOffsetMinutes: number): Date {
  return new Date(epochMs + utcOffsetMinutes * MINUTE_MS);
}

/** `localDate` comes from `getLocalDate`, so the phone's current time zone has no effect. */
export function formatLocalDate(localDate: Date, style: keyof typeof DATE_STYLES): string {
  const locale = getFormatLocale();
  const formatter = (dateFormatters[`${locale} ${style}`] ??= new Intl.DateTimeFormat(locale, {
    ...DATE_STYLES[style],
    timeZone: 'UTC',
  }));
  // Some ICU versions put U+202F before AM and PM, which the bundled fonts lack.
  return formatter.format(localDate).replace(/\s/g, ' ');
}

export function formatNumber(value: number, style: keyof typeof NUMBER_STYLES = 'integer'): string {
  const locale = getFormatLocale();
  const formatter = (numberFormatters[`${locale} ${style}`] ??= new Intl.NumberFormat(
    locale,
    NUMBER_STYLES[style],
  ));
  return formatter.format(value);
}

export function formatDistance(distanceM: number): { value: string; unit: 'm' | 'km' } {
  return Math.round(distanceM) < METRES_PER_KILOMETRE
    ? { value: formatNumber(distanceM), unit: 'm' }
    : { value: formatNumber(distanceM / METRES_PER_KILOMETRE, 'tenths'), unit: 'km' };
}

function splitDuration(durationMs: number) {
  const totalSeconds = Math.floor(durationMs / SECOND_MS);
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

/** `m:ss`, or `h:mm:ss` from one hour. Fractions of a second are dropped. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const padDigits = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${padDigits(minutes)}` : minutes}:${padDigits(seconds)}`;
}

/** For screen readers, which read `20:00` as a time of day. */
export function formatSpokenDuration(durationMs: number): string {
  const counts = splitDuration(durationMs);
  const units = (['hours', 'minutes', 'seconds'] as const).filter((unit) => counts[unit] > 0);
  return (units.length > 0 ? units : (['seconds'] as const))
    .map((unit) => i18n.t(`report:duration.${unit}`, { count: counts[unit] }))
    .join(' ');
}
