import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

import { addCalendarDays, type CalendarDate, type DateRange } from './dates';

export type DatePreset = 'today' | 'last7Days' | 'lastWeek' | 'thisMonth' | 'lastMonth';

function getMonthToDate(date: CalendarDate): DateRange {
  return { start: `${date.slice(0, 7)}-01`, end: date };
}

/** A week runs from Monday to Sunday. */
export function getPresetRange(preset: DatePreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'today':
      return { start: today, end: today };
    case 'last7Days':
      return { start: addCalendarDays(today, -6), end: today };
    case 'lastWeek': {
      const lastSunday = addCalendarDays(today, -getISODay(parseISO(today)));
      return { start: addCalendarDays(lastSunday, -6), end: lastSunday };
    }
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(addCalendarDays(getMonthToDate(today).start, -1));
  }
}
