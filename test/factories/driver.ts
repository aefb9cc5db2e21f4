import type { Coordinates } from '@/domain/coordinates';
import { getToday } from '@/domain/dates';
import type { Fix } from '@/domain/fixFilter';
import type { DriverAssignment } from '@/domain/work';
import type { Schemas } from '@/services/api/client';

const METERS_PER_DEGREE = 111_195;
const TIME_ZONE = 'America/Chicago';

export const QUARRY = {
  id: 'quarry',
  name: 'Ridge Quarry',
  type: 'load',
  lat: 41.8,
  lng: -88,
  radiusM: 100,
} as const;
export const FILL = {
  id: 'fill',
  name: 'North Fill',
  type: 'dump',
  lat: 41.83,
  lng: -88,
  radiusM: 100,
} as const;

export function moveNorth({ lat, lng }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METERS_PER_DEGREE, lng };
}

export function createFix(position: Coordinates, at: number, accuracyM: number | null = 10): Fix {
  return { lat: position.lat, lng: position.lng, at, accuracyM };
}

export function createDriverAssignment(
  overrides: Partial<DriverAssignment> = {},
): DriverAssignment {
  return {
    id: 'assignment-1',
    date: getToday(TIME_ZONE),
    startTime: '06:30:00',
    notes: '',
    project: { id: 'project-1', name: 'Route 9 Widening', jobNumber: '2417', timeZone: TIME_ZONE },
    truck: { id: 'truck-1', number: '214', type: 'triaxle', capacityTons: '18.00' },
    sites: [QUARRY, FILL],
    loadSiteId: QUARRY.id,
    dumpSiteId: FILL.id,
    requiresQuantityEntry: false,
    isWithdrawn: false,
    endedAt: null,
    ...overrides,
  };
}

export function createDriverTicket(
  overrides: Partial<Schemas['DriverTicketOut']> = {},
): Schemas['DriverTicketOut'] {
  return {
    id: 'ticket-1',
    number: 12,
    state: 'submitted',
    assignmentId: 'assignment-1',
    projectId: 'project-1',
    timeZone: TIME_ZONE,
    workDate: getToday(TIME_ZONE),
    material: 'Gravel',
    quantity: '18.10',
    unit: 't',
    loadedAt: new Date(Date.now() - 90 * 60_000).toISOString(),
    dumpedAt: new Date(Date.now() - 60 * 60_000).toISOString(),
    closedAt: null,
    loadSiteName: QUARRY.name,
    dumpSiteName: FILL.name,
    ...overrides,
  };
}
