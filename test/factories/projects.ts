import type { Schemas } from '@/services/api/client';

const SITE = { projectId: 'project-1', lat: 41.8, lng: -88, radiusM: 150 };
const NO_LOADS = { loadCount: 0, tons: '0.00', cubicYards: '0.00' };

export function createProject(
  overrides: Partial<Schemas['ProjectSummaryOut']> = {},
): Schemas['ProjectSummaryOut'] {
  return {
    id: 'project-1',
    companyId: 'contractor-1',
    name: 'Route 9 Widening',
    jobNumber: '2417',
    startDate: '2026-01-01',
    endDate: null,
    timeZone: 'America/Chicago',
    currency: 'USD',
    status: 'active',
    memberIds: [],
    sites: [
      { ...SITE, id: 'site-1', name: 'Ridge Quarry', type: 'load' },
      { ...SITE, id: 'site-2', name: 'North Fill', type: 'dump', lat: 41.82 },
    ],
    activeTrucks: [],
    todayLoadCount: 0,
    pendingTicketCount: 0,
    ...overrides,
  };
}

/** The dashboard of a project that is set up and has no work today. */
export function createDashboard(
  overrides: Partial<Schemas['DashboardOut']> = {},
): Schemas['DashboardOut'] {
  return {
    project: createProject(),
    date: '2026-09-07',
    totals: NO_LOADS,
    averageCycleSeconds: null,
    hours: [],
    review: { verifiedCount: 0, flaggedCount: 0, disputedCount: 0 },
    openRequests: [],
    fleets: [],
    setup: {
      hasInvitedFleet: true,
      hasActiveFleet: true,
      hasFleetWithoutRate: false,
      hasRequest: true,
    },
    ...overrides,
  };
}

/** An active fleet on one project, without a rate. */
export function createFleetLink(
  overrides: Partial<Schemas['FleetLinkDetailOut']> = {},
): Schemas['FleetLinkDetailOut'] {
  const { id, name, status, timeZone, currency } = createProject();
  return {
    id: 'link-1',
    contractorId: 'contractor-1',
    contractorName: 'Example Civil',
    fleetCompanyId: 'fleet-1',
    companyName: 'Example Hauling',
    status: 'active',
    inviteCode: null,
    invite: null,
    projectIds: [id],
    projects: [{ id, name, status, timeZone, currency, rate: null }],
    activeTruckCount: 0,
    todayLoadCount: 0,
    dispatchers: [],
    trucks: [],
    activeAssignments: [],
    totals: NO_LOADS,
    ...overrides,
  };
}
