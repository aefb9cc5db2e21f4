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
