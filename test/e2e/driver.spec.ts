import { createJob, DUMP_SITE, LOAD_SITE, startShift, type Job } from '../support/scenario';
import { expect, test } from './fixtures';
import { pressButton } from './steps/controls';
import {
  addPhoto,
  expectStatus,
  moveTruck,
  ROAD,
  submitLoad,
  typeQuantity,
  withTruckAt,
} from './steps/driver';

async function listTickets({ manager, project }: Job) {
  return (await manager.get(`/tickets?projectId=${project.id}`)).items;
}

test('acceptance 3: a truck that enters the load site shows as On-Site within 30 s', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  const driver = await openApp(job.driver, '/', withTruckAt(ROAD));
  const map = await openApp(job.manager, `/projects/${job.project.id}/map`);
  await expect(map.getByLabel('Truck 214, En Route')).toBeVisible();

  await moveTruck(driver, LOAD_SITE);

  await expect(map.getByLabel('Truck 214, On-Site')).toBeVisible({ timeout: 30_000 });
});

test('acceptance 4: an 18-ton truck takes a 20-ton ticket, but not a 30-ton one', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  const page = await openApp(job.driver);

  await submitLoad(page, '20');
  await pressButton(page, 'Complete dump');
  await submitLoad(page, '30');

  await expect(page.getByRole('alert').filter({ hasText: 'Over capacity' })).toBeVisible();
  await expect
    .poll(() => listTickets(job))
    .toMatchObject([{ quantity: '20.00', state: 'submitted' }]);
});

test('acceptance 5: a ticket completed in airplane mode arrives once, with its own times', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  const page = await openApp(job.driver, '/', withTruckAt(LOAD_SITE));
  await expectStatus(page, 'On-Site');

  await page.context().setOffline(true);
  const beforeLoad = Date.now();
  await submitLoad(page, '18.5');
  await expectStatus(page, 'Loaded');
  const afterLoad = Date.now();
  await moveTruck(page, DUMP_SITE);
  await expectStatus(page, 'Dumping');
  await pressButton(page, 'Complete dump');
  await expectStatus(page, 'En Route');
  const afterDump = Date.now();
  await expect(page.getByText(/No connection\. \d+ items on this phone/)).toBeVisible();
  expect(await listTickets(job)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText(/No connection|Sending/)).toBeHidden();

  await expect
    .poll(() => listTickets(job))
    .toMatchObject([{ quantity: '18.50', state: 'submitted' }]);
  const [ticket] = await listTickets(job);
  const times = [
    beforeLoad,
    Date.parse(ticket.loadedAt),
    afterLoad,
    Date.parse(ticket.dumpedAt),
    afterDump,
  ];
  expect(times).toEqual([...times].sort((first, second) => first - second));
});

test('a manager follows a first haul live, and approves its ticket', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  const map = await openApp(job.manager, `/projects/${job.project.id}/map`);
  const tickets = await openApp(job.manager, `/tickets?projectId=${job.project.id}`);
  const driver = await openApp(job.driver, '/', withTruckAt(ROAD));

  await pressButton(driver, 'Start shift');
  await expect(map.getByLabel('Truck 214, En Route')).toBeVisible();
  await moveTruck(driver, LOAD_SITE);
  await expect(map.getByLabel('Truck 214, On-Site')).toBeVisible();

  await pressButton(driver, 'Start load ticket');
  await driver.getByRole('radio', { name: 'Crushed stone' }).click();
  await typeQuantity(driver, '18.1');
  await addPhoto(driver);
  await pressButton(driver, 'Submit load');
  await expect(map.getByLabel('Truck 214, Loaded')).toBeVisible();

  await moveTruck(driver, DUMP_SITE);
  await expect(map.getByLabel('Truck 214, Dumping')).toBeVisible();
  await pressButton(driver, 'Complete dump');
  await expect(map.getByLabel('Truck 214, En Route')).toBeVisible();

  await pressButton(tickets, /#0001/);
  await pressButton(tickets, 'Approve');
  await driver.getByRole('tab', { name: 'Tickets' }).click();
  await expect(driver.getByRole('button', { name: /#0001.*Approved/s })).toBeVisible();
  expect(await listTickets(job)).toMatchObject([
    { state: 'approved', photoUrl: expect.any(String) },
  ]);
});
