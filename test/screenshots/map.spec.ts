import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import {
  createJob,
  createManager,
  createProject,
  createRequest,
  fileTicket,
  getMinutesAgo,
  inviteFleet,
  type Job,
} from '../support/scenario';
import { addTruckOnShift, sendLocationIssue, sendPings, sendStatus } from '../support/trucks';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

const SITES = [
  { name: 'Ridge Quarry', type: 'load', lat: 41.8, lng: -88, radiusM: 400 },
  { name: 'North Fill', type: 'dump', lat: 41.82, lng: -87.98, radiusM: 350 },
];
const ROUTE = [
  { lat: 41.8, lng: -88 },
  { lat: 41.805, lng: -88 },
  { lat: 41.81, lng: -88 },
  { lat: 41.81, lng: -87.993 },
];
// A position for each minute of a ticket: 10 at the load site, 30 on the road, 5 at the dump site.
const HAUL_TRACK = Array.from({ length: 46 }, (_, minute) => {
  const progress = Math.min(1, Math.max(0, (minute - 10) / 30));
  return { lat: 41.8 + 0.02 * progress, lng: -88 + 0.02 * progress };
});
const TRUCKS = [
  { number: '118', driver: 'Sam Whitaker', status: 'on_site', minutes: 26, lat: 41.8, lng: -88 },
  { number: '122', driver: 'Lena Park', status: 'loaded', minutes: 1, lat: 41.8004, lng: -88 },
  { number: '131', driver: 'Omar Reyes', status: 'on_site', minutes: 6, lat: 41.8, lng: -88.001 },
  { number: '207', driver: 'Ana Duarte', status: 'en_route', minutes: 9, lat: 41.8, lng: -87.984 },
  { number: '305', driver: 'Chris Boyd', status: 'dumping', minutes: 3, lat: 41.82, lng: -87.98 },
];

async function createBusyJob(
  apiUrl: string,
  names: { project: string; fleet: string; driver: string },
) {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager, { name: names.project, sites: SITES });
  const dispatcher = await inviteFleet(manager, project.id, names.fleet);
  const request = await createRequest(manager, project, dispatcher, { quantity: 8 });
  const job = { manager, project, dispatcher, request } as Job;

  for (const { number, driver, status, minutes, ...position } of TRUCKS) {
    const truckJob = await addTruckOnShift(job, number, driver);
    await sendStatus(truckJob, status, minutes);
    await sendPings(truckJob, [position]);
  }
  const silentJob = await addTruckOnShift(job, '309', 'Pat Novak');
  await sendPings(silentJob, [{ lat: 41.82, lng: -87.998 }], 12);
  await sendLocationIssue(silentJob, 'turned_off');

  const haulingJob = await addTruckOnShift(job, '214', names.driver);
  for (const minutes of [200, 150, 100]) {
    await sendPings(haulingJob, HAUL_TRACK, minutes - 35);
    await fileTicket(haulingJob, getMinutesAgo(minutes));
  }
  await haulingJob.driver.post('/tickets', {
    id: randomUUID(),
    assignmentId: haulingJob.assignment.id,
    material: 'Crushed stone',
    quantity: 18.1,
    unit: 't',
    arrivedLoadAt: getMinutesAgo(12),
    loadedAt: getMinutesAgo(5),
  });
  await sendStatus(haulingJob, 'en_route', 3);
  await sendPings(haulingJob, ROUTE);
  return haulingJob;
}

async function openTruck(page: Page, name: RegExp) {
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
}

test('live map', async ({ apiUrl, openApp }) => {
  const names = { project: 'Route 9 Widening', fleet: 'Example Hauling', driver: 'Drew Carter' };
  const { manager, dispatcher, project } = await createBusyJob(apiUrl, names);
  const page = await openApp(manager, `/projects/${project.id}/map`);
  await expect(page.getByRole('button', { name: 'Truck 214, En Route' })).toBeVisible();
  await captureScreen(page, 'map');

  await openTruck(page, /^Truck 214/);
  await expect(page.getByRole('button', { name: /#0003/ })).toBeVisible();
  await captureScreen(page, 'map-truck');

  await page.getByRole('button', { name: 'Show list' }).click();
  await captureScreen(page, 'map-list');

  await openTruck(page, /^Truck 309/);
  await captureScreen(page, 'map-truck-no-signal');

  await captureQueryStates(page, 'map', /truck-statuses$/, { canBeDenied: true });

  const fleetPage = await openApp(dispatcher, '/fleet/map');
  await expect(fleetPage.getByRole('button', { name: 'Truck 214, En Route' })).toBeVisible();
  await captureScreen(fleetPage, 'fleet-map');
});

test('live map without trucks', async ({ apiUrl, openApp }) => {
  const { manager, project } = await createJob(apiUrl);
  const page = await openApp(manager, `/projects/${project.id}/map`);
  await expect(page.getByText('North Fill')).toBeVisible();
  await captureScreen(page, 'map-empty');
});

test('live map in Spanish', async ({ apiUrl, openApp }) => {
  const { manager, project } = await createBusyJob(apiUrl, {
    project: 'Ampliación de la carretera interestatal del valle norte',
    fleet: 'Transportes y Acarreos Hermanos Villaseñor',
    driver: 'María Guadalupe Fernández de la Cruz',
  });
  const user = await manager.send('PATCH', '/me', { locale: 'es' });
  const page = await openApp(
    { ...manager, user },
    `/projects/${project.id}/map`,
    SMALL_SPANISH_PHONE,
  );
  await expect(page.getByText('North Fill')).toBeVisible();
  await captureScreen(page, 'map-es');

  await page.getByRole('button', { name: 'Ver lista' }).click();
  await captureScreen(page, 'map-list-es');

  await openTruck(page, /^Camión 214/);
  await captureScreen(page, 'map-truck-es');
});
