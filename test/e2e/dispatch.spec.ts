import {
  createJob,
  createManager,
  createProject,
  createRequest,
  createTruck,
  inviteColleague,
  inviteFleet,
  startShift,
} from '../support/scenario';
import { expect, test } from './fixtures';
import { assignTrucks, requestTrucks } from './steps/dispatch';

async function createProjectWithFleet(apiUrl: string) {
  const manager = await createManager(apiUrl);
  const project = await createProject(manager);
  const dispatcher = await inviteFleet(manager, project.id);
  return { manager, project, dispatcher };
}

test('acceptance 2: a request for 3 triaxles is partly filled by 2 trucks and filled by a third', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, project, dispatcher } = await createProjectWithFleet(apiUrl);
  for (const number of ['201', '202', '203']) await createTruck(dispatcher, number);
  for (const name of ['Ana Ruiz', 'Ben Cole', 'Cy Park']) {
    await inviteColleague(dispatcher, 'driver', name);
  }
  const dispatcherPage = await openApp(dispatcher);
  const managerPage = await openApp(manager, `/projects/${project.id}/requests`);
  const findOnManagerPage = (text: string) =>
    managerPage.getByText(text, { exact: true }).filter({ visible: true });
  const fetchState = async () => (await manager.get('/truck-requests')).items[0].state;

  await requestTrucks(managerPage, { quantity: 3, isForToday: true });
  await expect(findOnManagerPage('3 triaxles')).toBeVisible();

  await assignTrucks(dispatcherPage, { 201: 'Ana Ruiz', 202: 'Ben Cole' });
  await expect(findOnManagerPage('2 of 3 assigned')).toBeVisible();
  expect(await fetchState()).toBe('partially_filled');

  await assignTrucks(dispatcherPage, { 203: 'Cy Park' });
  await expect(findOnManagerPage('Filled')).toBeVisible();
  expect(await fetchState()).toBe('filled');
});

test('a dispatcher opens a request from its notification and declines it with a reason', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, project, dispatcher } = await createProjectWithFleet(apiUrl);
  const page = await openApp(dispatcher);
  await expect(page.getByText('No requests waiting')).toBeVisible();

  const request = await createRequest(manager, project, dispatcher);
  await page.getByText('Open', { exact: true }).last().click();
  await expect(page.getByRole('heading', { name: 'Truck request' })).toBeVisible();
  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('Both trucks are in the shop');
  await page.getByRole('button', { name: 'Decline request' }).click();

  await expect(page.getByText('You declined')).toBeVisible();
  const { fleets } = await manager.get(`/truck-requests/${request.id}`);
  expect(fleets[0].declineReason).toBe('Both trucks are in the shop');
});

test('a dispatcher replaces a driver mid-shift, and the truck count stays', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await inviteColleague(job.dispatcher, 'driver', 'Ana Ruiz');
  await startShift(job);
  const page = await openApp(job.dispatcher, `/requests/${job.request.id}`);

  await page.getByRole('button', { name: /Truck 214/ }).click();
  await page.getByRole('button', { name: 'Replace truck or driver' }).click();
  await page.getByRole('button', { name: 'Driver: Drew Carter' }).click();
  await page.getByRole('radio', { name: 'Ana Ruiz' }).click();
  await page.getByRole('button', { name: 'Replace', exact: true }).click();

  await expect(page.getByText('Replaced', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Truck 214.*Ana Ruiz/ })).toBeVisible();
  await expect(page.getByText('1 of 3 assigned').filter({ visible: true })).toBeVisible();
});

test('a manager repeats a request for the next day and cancels the copy', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, request } = await createJob(apiUrl);
  const page = await openApp(manager, `/requests/${request.id}`);

  await page.getByRole('button', { name: 'Repeat for another date' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText(/^Tomorrow · 6:30/)).toBeVisible();
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();

  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  const { items } = await manager.get('/truck-requests');
  expect(items).toMatchObject([
    { state: 'cancelled', quantity: 3 },
    { state: 'partially_filled', quantity: 3 },
  ]);
});

test('an owner-operator adds their first truck from the assign sheet and drives it', async ({
  apiUrl,
  openApp,
}) => {
  const { manager, project, dispatcher } = await createProjectWithFleet(apiUrl);
  await createRequest(manager, project, dispatcher);
  const page = await openApp(dispatcher);

  await page.getByRole('button', { name: 'Accept and assign' }).click();
  await page.getByRole('button', { name: 'Add a truck' }).click();
  await page.getByRole('textbox', { name: 'Truck number' }).fill('7');
  await page.getByRole('textbox', { name: 'License plate' }).fill('HL 7');
  await page.getByRole('textbox', { name: 'Capacity (tons)' }).fill('18');
  await page.getByRole('button', { name: 'Save truck' }).click();
  await page.getByRole('checkbox', { name: 'Truck 7' }).click();
  await page.getByRole('button', { name: 'Driver of truck 7' }).click();
  await page.getByRole('radio', { name: 'Dana Ortiz (you)' }).click();
  await page.getByRole('button', { name: 'Assign 1 truck' }).click();

  await expect(page.getByText('1 of 3 assigned')).toBeVisible();
});
