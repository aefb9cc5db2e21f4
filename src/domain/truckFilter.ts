import { matchesSearch } from './search';
import {
  DISPLAYED_STATUSES,
  getDisplayedStatus,
  isWaitingLong,
  type TruckStatus,
} from './truckStatus';

const TRUCK_FILTERS = ['all', 'waiting', ...DISPLAYED_STATUSES] as const;

export type TruckFilter = (typeof TRUCK_FILTERS)[number];

/** A link may carry any text; what is not a filter shows every truck. */
export function parseTruckFilter(text: string | undefined): TruckFilter {
  return TRUCK_FILTERS.find((filter) => filter === text) ?? 'all';
}

export function matchesFilter(truck: TruckStatus, filter: TruckFilter, now: number): boolean {
  if (filter === 'waiting') return isWaitingLong(truck, now);
  return filter === 'all' || getDisplayedStatus(truck, now) === filter;
}

function removeNumberSigns(text: string): string {
  return text.replace(/#/g, '');
}

/** Every word of `search` must occur in the number, driver or fleet, ignoring case and accents. */
export function searchTrucks(trucks: TruckStatus[], search: string): TruckStatus[] {
  const words = removeNumberSigns(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return trucks;
  return trucks.filter(({ truckNumber, driverName, fleetName }) => {
    const text = removeNumberSigns([truckNumber, driverName, fleetName].join(' '));
    return words.every((word) => matchesSearch(word, text));
  });
}
