import type { Page } from '@playwright/test';

import { addCalendarDays, getToday } from '@/domain/dates';

import { openTab, pressButton } from '../e2e/steps/controls';
import {
  addPhoto,
  expectStatus,
  moveTruck,
  ROAD,
  submitLoad,
  withTruckAt,
} from '../e2e/steps/driver';
import {
  createJob,
  createRequest,
  DUMP_SITE,
  fileTicket,
  getMinutesAgo,
  inviteColleague,
  LOAD_SITE,
  startShift,
  TIME_ZONE,
  type Job,
} from '../support/scenario';
import {
  captureQueryStates,
  captureScreen,
  captureSheet,
  expect,
  SMALL_SPANISH_PHONE,
  test,
} from './capture';

async function assignJob(job: Job, dayOffset: number, driver = job.driver) {
  const date = addCalendarDays(getToday(TIME_ZONE), dayOffset);
  const notes = 'Enter by the north gate. Hard hats at the scale house.';
  const request = await createRequest(job.manager, job.project, job.dispatcher, { date, notes });
  await job.dispatcher.post('/assignments', {
    requestId: request.id,
    truckId: job.truck.id,
    driverId: driver.user.id,
  });
}

async function createBusyJob(apiUrl: string) {
  const job = await createJob(apiUrl);
  await startShift(job, getMinutesAgo(206));
  for (const minuteCount of [185, 135, 85]) await fileTicket(job, getMinutesAgo(minuteCount));
  return job;
}

async function captureWithoutBanners(page: Page, name: string) {
  await expect(page.getByText('Open', { exact: true })).toHaveCount(0);
  await captureScreen(page, name);
}

test('driver before a shift', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  const driver = await inviteColleague(job.dispatcher, 'driver', 'Alex Kim');
  const page = await openApp(driver);
  await expect(page.getByText('No job today')).toBeVisible();
  await captureScreen(page, 'driver-home-empty');
  await openTab(page, /Tickets/);
  await captureScreen(page, 'driver-tickets-empty');
  await openTab(page, /Today/);

  await assignJob(job, 1, driver);
  await expect(page.getByText('Coming up')).toBeVisible();
  await captureWithoutBanners(page, 'driver-home-upcoming');
  await assignJob(job, 0, driver);
  await expect(page.getByRole('button', { name: 'Start shift' })).toBeVisible();
  await captureWithoutBanners(page, 'driver-home-before-shift');

  await page.evaluate(() => localStorage.setItem('dev.locationIssue', 'background_denied'));
  await pressButton(page, 'Start shift');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'driver-location-background');
  await page.evaluate(() => {
    localStorage.setItem('dev.locationIssue', 'denied');
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureScreen(page, 'driver-location-denied');
  await pressButton(page, 'Not now');
  await captureScreen(page, 'driver-home-location-denied');

  await pressButton(page, 'Start load ticket');
  await pressButton(page, 'Submit load');
  await captureScreen(page, 'driver-load-first');
  await pressButton(page, 'Back');
  await pressButton(page, 'End shift');
  await captureScreen(page, 'driver-end-shift');
  await pressButton(page, 'End shift');
  await expect(page.getByRole('button', { name: 'Start shift again' })).toBeVisible();
  await captureScreen(page, 'driver-home-shift-ended');
});

test('driver without cached work', async ({ apiUrl, openApp }) => {
  const page = await openApp((await createJob(apiUrl)).driver);
  await expect(page.getByRole('button', { name: 'Start shift' })).toBeVisible();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('driver.')) localStorage.removeItem(key);
    }
  });
  await captureQueryStates(page, 'driver-home', /^\/driver\/work$/);
});

test('driver on a haul', async ({ apiUrl, openApp }) => {
  const job = await createBusyJob(apiUrl);
  const page = await openApp(job.driver, '/', withTruckAt(LOAD_SITE));
  await expectStatus(page, 'On-Site');
  await captureScreen(page, 'driver-home-on-site');

  await pressButton(page, 'Start load ticket');
  await captureScreen(page, 'driver-load');
  await captureSheet(page, 'Scale ticket', 'driver-load-scale-ticket');
  await page.getByRole('radio', { name: 'Other…' }).click();
  await captureScreen(page, 'driver-load-material');
  await pressButton(page, 'Close');
  await addPhoto(page);
  await captureSheet(page, 'Photo added', 'driver-load-photo');

  await page.context().setOffline(true);
  await pressButton(page, 'Submit load');
  await captureSheet(page, 'Complete dump', 'driver-dump-off-site');
  await moveTruck(page, DUMP_SITE);
  await expectStatus(page, 'Dumping');
  await captureScreen(page, 'driver-home-dumping-offline');
  await captureSheet(page, 'Couldn’t dump', 'driver-not-dumped');
  await openTab(page, /Tickets/);
  await captureScreen(page, 'driver-tickets');
  await pressButton(page, /No connection/);
  await captureScreen(page, 'driver-queue');
  await page.context().setOffline(false);
  await expect(page.getByText('Everything is sent')).toBeVisible();
  await captureScreen(page, 'driver-queue-empty');
  await pressButton(page, 'Back');
  await openTab(page, /Today/);

  // A visit counts as a possible dump once it has lasted 45 s.
  await page.clock.setSystemTime(Date.now() + 60_000);
  await page.waitForTimeout(2000);
  await moveTruck(page, LOAD_SITE);
  await expect(page.getByText('You left at').first()).toBeVisible();
  await captureWithoutBanners(page, 'driver-home-dump-reminder');
  await captureSheet(page, 'Complete dump', 'driver-dump-late');
});

test('driver with a refused load', async ({ apiUrl, openApp }) => {
  const job = await createBusyJob(apiUrl);
  const page = await openApp(job.driver, '/', withTruckAt(ROAD));
  await expectStatus(page, 'En Route');
  await page.context().setOffline(true);
  await job.dispatcher.send('PUT', `/trucks/${job.truck.id}`, { ...job.truck, capacityTons: 14 });
  await submitLoad(page, '26');
  await expectStatus(page, 'Loaded');
  await page.context().setOffline(false);

  await pressButton(page, '1 item needs attention');
  await captureScreen(page, 'driver-queue-attention');
  await captureSheet(page, 'Delete', 'driver-queue-delete');
  await pressButton(page, 'Fix ticket');
  await captureScreen(page, 'driver-load-correction');
});

test('driver on a small phone in Spanish', async ({ apiUrl, openApp }) => {
  const job = await createBusyJob(apiUrl);
  await job.manager.send('PUT', `/projects/${job.project.id}`, {
    ...job.project,
    name: 'Ampliación de la Carretera Interestatal 355, tramo norte',
    sites: job.project.sites.map((site: { name: string }) => ({
      ...site,
      name: `${site.name} de Materiales del Valle`,
    })),
  });
  const user = await job.driver.send('PATCH', '/me', { locale: 'es' });
  const page = await openApp({ ...job.driver, user }, '/', {
    ...SMALL_SPANISH_PHONE,
    ...withTruckAt(LOAD_SITE),
  });
  await expect(page.getByText('Estás aquí')).toBeVisible();
  await captureScreen(page, 'driver-home-es');

  await pressButton(page, 'Nueva boleta');
  await captureScreen(page, 'driver-load-es');
  await page.context().setOffline(true);
  await pressButton(page, 'Enviar carga');
  await moveTruck(page, DUMP_SITE);
  await expectStatus(page, 'Descarga');
  await captureScreen(page, 'driver-home-dumping-es');
  await openTab(page, /Boletas/);
  await captureScreen(page, 'driver-tickets-es');
  await pressButton(page, /Sin conexión/);
  await captureScreen(page, 'driver-queue-es');
});
