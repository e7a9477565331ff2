import { parseISO } from 'date-fns/parseISO';

import type { LocalDate } from '../records/fields';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

// Date.parse reads `YYYY-MM-DD` as UTC, where every day has 24 hours. Day arithmetic is therefore
// independent of the device's time zone.
function formatUtcDate(epochMs: number): LocalDate {
  return new Date(epochMs).toISOString().slice(0, 10);
}

/** Returns the calendar day of `instant`, a Date or a timestamp, in the device's time zone. */
export function toLocalDate(instant: Date | string): LocalDate {
  const date = new Date(instant);
  return formatUtcDate(date.getTime() - date.getTimezoneOffset() * MINUTE_MS);
}

/** Returns the instant at which the device's clock shows `time` (`HH:mm`) on `date`. */
export function toInstant(date: LocalDate, time = '00:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return formatUtcDate(Date.parse(date) + dayCount * DAY_MS);
}

/** The result is negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

/** Orders two ISO 8601 values of the same form (dates, times or timestamps), earliest first. */
export function compareIsoValues(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

export function getLaterDate(first: LocalDate, second: LocalDate): LocalDate {
  return first > second ? first : second;
}

export function getEarlierDate(first: LocalDate, second: LocalDate): LocalDate {
  return first < second ? first : second;
}
