import { useTranslation } from 'react-i18next';

import type { TruckRequest } from '@/domain/requests';
import { useFormat } from '@/hooks/useFormat';
import { joinDetails } from '@/i18n/formatter';

/** Returns "3 triaxles", "Tomorrow · 6:30 AM", and both together. */
export function useRequestText({ truckType, quantity, date, startTime, timeZone }: TruckRequest) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatClockTime } = useFormat();
  const trucksText = t(`common.truckTypeCount.${truckType}`, { count: quantity });
  const startText = joinDetails(formatRelativeDate(date, timeZone), formatClockTime(startTime));
  return { trucksText, startText, fullText: joinDetails(trucksText, startText) };
}
