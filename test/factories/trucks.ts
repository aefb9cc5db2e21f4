import type { TruckStatus } from '@/domain/truckStatus';

/** A truck that is en route and has just pinged. Its ids follow from `truckNumber`. */
export function createTruckStatus(
  truckNumber: string,
  overrides: Partial<TruckStatus> = {},
): TruckStatus {
  const now = new Date().toISOString();
  return {
    assignmentId: `assignment-${truckNumber}`,
    projectId: 'project-1',
    truckId: `truck-${truckNumber}`,
    truckNumber,
    fleetCompanyId: 'fleet-1',
    fleetName: 'Example Hauling',
    driverName: 'Drew Carter',
    workDate: '2026-09-07',
    status: 'en_route',
    statusSince: now,
    lat: 41.81,
    lng: -88,
    updatedAt: now,
    locationIssue: null,
    ...overrides,
  };
}
