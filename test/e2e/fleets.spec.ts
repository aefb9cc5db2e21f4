import {
  createEmail,
  createJob,
  createManager,
  createProject,
  inviteFleet,
  signUp,
} from '../support/scenario';
import { expect, test } from './fixtures';
import { getButton, openTab, pressButton } from './steps/controls';
import {
  addTruckThroughScreens,
  inviteFleetThroughScreens,
  setRateThroughScreens,
} from './steps/projects';

test('an invited fleet joins and sees the rate that the manager typed', async ({
  apiUrl,
  openApp,
}) => {
  const manager = await createManager(apiUrl);
  await createProject(manager);
  const email = createEmail();
  const page = await openApp(manager);

  const inviteCode = await inviteFleetThroughScreens(page, 'Demo Dirt', email);
  const dispatcher = await signUp(apiUrl, { name: 'Dana Ortiz', inviteCode }, email);
  await setRateThroughScreens(page, 'Demo Dirt', '$1,200.50');

  const dispatcherPage = await openApp(dispatcher);
  await openTab(dispatcherPage, 'Fleet');
  await dispatcherPage.getByRole('radio', { name: 'Contractors' }).click();
  await expect(dispatcherPage.getByText('Route 9 Widening · $1,200.50 per load')).toBeVisible();
});

test('a dispatcher adds a truck and archives it', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const page = await openApp(await inviteFleet(manager, (await createProject(manager)).id));

  await addTruckThroughScreens(page, '214');
  await pressButton(page, /Truck 214/);
  await pressButton(page, 'Archive truck');
  const confirmation = page.getByRole('dialog', { name: 'Archive truck 214?' });
  await confirmation.getByRole('button', { name: 'Archive truck' }).click();

  await expect(page.getByText('Add your first truck')).toBeVisible();
});

test('a removed fleet loses the project', async ({ apiUrl, openApp }) => {
  const { manager, dispatcher, project } = await createJob(apiUrl);
  const page = await openApp(manager, `/projects/${project.id}/fleets`);

  await pressButton(page, /Example Hauling/);
  await pressButton(page, 'Remove fleet');
  await page.getByRole('dialog').getByRole('button', { name: 'Remove fleet' }).click();

  await expect(getButton(page, 'Invite again')).toBeVisible();
  await expect(dispatcher.get(`/projects/${project.id}`)).rejects.toThrow('403');
});
