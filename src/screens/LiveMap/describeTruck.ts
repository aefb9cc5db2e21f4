import type { TFunction } from 'i18next';

import type { TruckStatus } from '@/domain/truckStatus';
import { joinDetails, type Formatter } from '@/i18n/formatter';

/** "Example Hauling · Drew Carter". */
export function describeCrew(t: TFunction, truck: TruckStatus): string {
  return joinDetails(truck.fleetName, truck.driverName ?? t('common.formerUser'));
}

/** "Seen 8 s ago". */
export function describeLastPing(
  t: TFunction,
  { formatDuration }: Formatter,
  { updatedAt }: TruckStatus,
  now: number,
): string {
  if (updatedAt === null) return t('map.neverSeen');
  return t('map.seenAgo', { duration: formatDuration((now - Date.parse(updatedAt)) / 1000) });
}
