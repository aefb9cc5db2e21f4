import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar date without a time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string;

export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

const DATE_PATTERN = 'yyyy-MM-dd';
const DAY_MS = 86_400_000;
// Matches "9/7/2026, 7:25 PM", and "9/7/2026, 19:25" from a phone that is set to 24 hours.
const CLOCK_PATTERN = /(\d+)\/(\d+)\/(\d+)\D+(\d+):(\d+)\s*([AP])?/i;

// Constructing an Intl format is slow on Hermes.
const clockFormats = new Map<string, Intl.DateTimeFormat>();

function createClockFormat(timeZone: string): Intl.DateTimeFormat {
  const dateFields = { year: 'numeric', month: 'numeric', day: 'numeric' } as const;
  const timeFields = { hour: 'numeric', minute: '2-digit' } as const;
  return new Intl.DateTimeFormat('en-US', { ...dateFields, ...timeFields, timeZone });
}

/**
 * Returns the minute that a clock in `timeZone` shows, as the UTC timestamp with the same fields.
 * It reads numeric fields only: Hermes does not format the `longOffset` zone name reliably.
 */
function getClockTimestamp(instant: Date | string | number, timeZone: string): number {
  const format = clockFormats.get(timeZone) ?? createClockFormat(timeZone);
  clockFormats.set(timeZone, format);
  const fields = CLOCK_PATTERN.exec(format.format(new Date(instant)))?.slice(1) ?? [];
  const [month = NaN, day, year = NaN, shownHour = NaN, minute] = fields.map(Number);
  const period = fields[5]?.toUpperCase();
  const hour = period ? (shownHour % 12) + (period === 'P' ? 12 : 0) : shownHour % 24;
  return Date.UTC(year, month - 1, day, hour, minute);
}

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getCalendarDate(instant: Date | string | number, timeZone: string): CalendarDate {
  return toWallClock(instant, timeZone).date;
}

export function getToday(timeZone: string): CalendarDate {
  return getCalendarDate(Date.now(), timeZone);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(parseISO(date), dayCount), DATE_PATTERN);
}

/** An instant as a clock in some time zone shows it. `time` is `HH:mm`. */
export interface WallClock {
  date: CalendarDate;
  time: string;
}

export function toWallClock(instant: Date | string | number, timeZone: string): WallClock {
  const clockText = new Date(getClockTimestamp(instant, timeZone)).toISOString();
  return { date: clockText.slice(0, 10), time: clockText.slice(11, 16) };
}

/**
 * Returns the ISO 8601 instant in UTC. A time that a clock change repeats or skips is read with
 * the offset from before the change.
 */
export function toInstant({ date, time }: WallClock, timeZone: string): string {
  const clockTimestamp = Date.parse(`${date}T${time.slice(0, 5)}:00Z`);
  const readWithOffsetAt = (instant: number) =>
    clockTimestamp - (getClockTimestamp(instant, timeZone) - instant);
  const withEarlierOffset = readWithOffsetAt(clockTimestamp - DAY_MS);
  const match = [withEarlierOffset, readWithOffsetAt(clockTimestamp + DAY_MS)].find(
    (instant) => getClockTimestamp(instant, timeZone) === clockTimestamp,
  );
  return new Date(match ?? withEarlierOffset).toISOString();
}
