/** Builds test data through the public API of a running dev server. */
import { randomUUID } from 'node:crypto';

import { getToday } from '@/domain/dates';

import { TIME_ZONE } from './timeZone';

export { TIME_ZONE };
export const LOAD_SITE = { name: 'Ridge Quarry', type: 'load', lat: 41.8, lng: -88, radiusM: 150 };
export const DUMP_SITE = {
  name: 'North Fill',
  type: 'dump',
  lat: 41.82,
  lng: -87.98,
  radiusM: 150,
};

export function addMinutes(instant: string, minuteCount: number) {
  return new Date(Date.parse(instant) + minuteCount * 60_000).toISOString();
}

export function getMinutesAgo(minuteCount: number) {
  return addMinutes(new Date().toISOString(), -minuteCount);
}

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@example.com`;
}

export function createClient(apiUrl: string, token = '') {
  async function send(method: string, path: string, body?: object) {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    apiUrl,
    token,
    send,
    get: (path: string) => send('GET', path),
    post: (path: string, body?: object) => send('POST', path, body),
  };
}

export async function getSignInCode(apiUrl: string, email: string): Promise<string> {
  return (await createClient(apiUrl).get(`/dev/sign-in-code?${new URLSearchParams({ email })}`))
    .code;
}

export async function signIn(apiUrl: string, email: string) {
  const anonymous = createClient(apiUrl);
  await anonymous.post('/auth/request-code', { email });
  const code = await getSignInCode(apiUrl, email);
  const { token, user } = await anonymous.post('/auth/verify', { email, code });
  return { ...createClient(apiUrl, token), user };
}

export type Account = Awaited<ReturnType<typeof signIn>>;

export async function signUp(apiUrl: string, body: object, email = createEmail()) {
  const { token, user } = await (await signIn(apiUrl, email)).post('/auth/sign-up', body);
  return { ...createClient(apiUrl, token), user };
}

export function createManager(apiUrl: string) {
  return signUp(apiUrl, { name: 'Morgan Lee', companyName: 'Example Civil' });
}

export async function inviteColleague(inviter: Account, role: string, name: string) {
  const email = createEmail();
  const { inviteCode } = await inviter.post('/invites', { email, role });
  return signUp(inviter.apiUrl, { name, inviteCode }, email);
}

export function createProject(manager: Account, overrides = {}) {
  return manager.post('/projects', {
    name: 'Route 9 Widening',
    jobNumber: '2417',
    startDate: '2026-01-01',
    timeZone: TIME_ZONE,
    sites: [LOAD_SITE, DUMP_SITE],
    ...overrides,
  });
}

/** Returns the new fleet's dispatcher. */
export async function inviteFleet(
  manager: Account,
  projectId: string,
  companyName = 'Example Hauling',
) {
  const dispatcherEmail = createEmail();
  const body = { companyName, dispatcherEmail, projectIds: [projectId] };
  const { inviteCode } = await manager.post('/fleet-links', body);
  return signUp(manager.apiUrl, { name: 'Dana Ortiz', inviteCode }, dispatcherEmail);
}

export function createTruck(dispatcher: Account, number = '214') {
  return dispatcher.post('/trucks', {
    number,
    plate: `HL ${number}`,
    type: 'triaxle',
    capacityTons: 18,
  });
}

export function createRequest(
  manager: Account,
  project: { id: string; sites: { id: string; type: string }[] },
  dispatcher: Account,
  overrides = {},
) {
  return manager.post('/truck-requests', {
    projectId: project.id,
    truckType: 'triaxle',
    quantity: 3,
    date: getToday(TIME_ZONE),
    startTime: '06:30',
    loadSiteId: project.sites.find(({ type }) => type === 'load')?.id,
    dumpSiteId: project.sites.find(({ type }) => type === 'dump')?.id,
    notes: '',
    fleetIds: [dispatcher.user.companyId],
    ...overrides,
  });
}

/** A project with one fleet, and one driver assigned to an 18-ton truck today. */
export async function createJob(apiUrl: string) {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager);
  const dispatcher = await inviteFleet(manager, project.id);
  const driver = await inviteColleague(dispatcher, 'driver', 'Drew Carter');
  const truck = await createTruck(dispatcher);
  const request = await createRequest(manager, project, dispatcher);
  const assignment = await dispatcher.post('/assignments', {
    requestId: request.id,
    truckId: truck.id,
    driverId: driver.user.id,
  });
  return { manager, project, dispatcher, driver, truck, request, assignment };
}

export type Job = Awaited<ReturnType<typeof createJob>>;

export function startShift({ driver, assignment }: Job, startedAt = getMinutesAgo(240)) {
  return driver.post(`/assignments/${assignment.id}/start`, { startedAt });
}

/** Files a load and its dump: a 10-minute wait, a 30-minute haul and a 5-minute dump. */
export async function fileTicket({ driver, assignment }: Job, loadedAt = getMinutesAgo(60)) {
  const id = randomUUID();
  await driver.post('/tickets', {
    id,
    assignmentId: assignment.id,
    material: 'Crushed stone',
    quantity: 18.1,
    unit: 't',
    arrivedLoadAt: addMinutes(loadedAt, -10),
    loadedAt,
    loadLat: LOAD_SITE.lat,
    loadLng: LOAD_SITE.lng,
  });
  return driver.post(`/tickets/${id}/dump`, {
    arrivedDumpAt: addMinutes(loadedAt, 30),
    dumpedAt: addMinutes(loadedAt, 35),
    dumpLat: DUMP_SITE.lat,
    dumpLng: DUMP_SITE.lng,
  });
}
