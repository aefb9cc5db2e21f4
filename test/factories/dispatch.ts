import type { Schemas } from '@/services/api/client';

export function createRequestFleet(overrides = {}): Schemas['RequestFleetOut'] {
  return {
    fleetCompanyId: 'fleet-1',
    name: 'Example Hauling',
    answer: 'pending',
    declineReason: null,
    assignedCount: 0,
    rate: { basis: 'per_load', amountCents: 12_000, currency: 'USD' },
    ...overrides,
  };
}

export function createTruckRequest(
  overrides: Partial<Schemas['TruckRequestDetailOut']> = {},
): Schemas['TruckRequestDetailOut'] {
  return {
    id: 'request-1',
    projectId: 'project-1',
    projectName: 'Route 9 Widening',
    isProjectClosed: false,
    contractorName: 'Example Civil',
    timeZone: 'America/Chicago',
    truckType: 'triaxle',
    quantity: 2,
    date: '2026-03-11',
    startTime: '06:30',
    loadSiteId: 'load-1',
    loadSiteName: 'Ridge Quarry',
    dumpSiteId: 'dump-1',
    dumpSiteName: 'North Fill',
    notes: '',
    state: 'open',
    assignedCount: 0,
    fleetIds: ['fleet-1'],
    fleets: [createRequestFleet()],
    assignments: [],
    ...overrides,
  };
}

export function createRequestAssignment(overrides = {}): Schemas['AssignmentOut'] {
  return {
    id: 'assignment-1',
    requestId: 'request-1',
    projectId: 'project-1',
    fleetCompanyId: 'fleet-1',
    truckId: 'truck-214',
    truckNumber: '214',
    truckType: 'triaxle',
    driverId: 'driver-1',
    driverName: 'Drew Carter',
    date: '2026-03-11',
    state: 'assigned',
    startedAt: null,
    endedAt: null,
    endReason: null,
    warnings: [],
    ...overrides,
  };
}

export function createCandidateTruck(number: string, overrides = {}): Schemas['CandidateTruckOut'] {
  const id = `truck-${number}`;
  return { id, number, type: 'triaxle', capacityTons: '18.00', lastDriverId: null, ...overrides };
}

export function createBooking(overrides = {}): Schemas['BookingOut'] {
  return {
    assignmentId: 'assignment-9',
    requestId: 'request-9',
    truckId: 'truck-9',
    driverId: 'driver-9',
    projectName: 'Harbor Yard',
    startTime: '07:00',
    ...overrides,
  };
}
