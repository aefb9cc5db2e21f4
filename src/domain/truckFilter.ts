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

function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f#]/g, '')
    .toLowerCase();
}

/** Every word of `search` must occur in the number, driver or fleet, ignoring case and accents. */
export function searchTrucks(trucks: TruckStatus[], search: string): TruckStatus[] {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return trucks;
  return trucks.filter(({ truckNumber, driverName, fleetName }) => {
    const text = normalizeText([truckNumber, driverName, fleetName].join(' '));
    return words.every((word) => text.includes(word));
  });
}
