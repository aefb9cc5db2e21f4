import { getCalendarDate } from '@/domain/dates';
import { joinDetails } from '@/i18n/formatter';

import { useFormat } from './useFormat';

/** Returns when a message was sent, in project time: "Today · 9:16 AM". */
export function useSentTime({ sentAt, timeZone }: { sentAt: string; timeZone: string }): string {
  const { formatRelativeDate, formatTime } = useFormat();
  const day = formatRelativeDate(getCalendarDate(sentAt, timeZone), timeZone);
  return joinDetails(day, formatTime(sentAt, timeZone));
}
