import { tz } from '@date-fns/tz';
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

export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function getCalendarDate(instant: Date | string | number, timeZone: string): CalendarDate {
  return lightFormat(tz(timeZone)(instant), DATE_PATTERN);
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

export function toWallClock(instant: string, timeZone: string): WallClock {
  const time = lightFormat(tz(timeZone)(instant), 'HH:mm');
  return { date: getCalendarDate(instant, timeZone), time };
}

/** Returns the ISO 8601 instant in UTC. */
export function toInstant({ date, time }: WallClock, timeZone: string): string {
  return new Date(parseISO(`${date}T${time}`, { in: tz(timeZone) }).getTime()).toISOString();
}
