import { getButton, openTab, pressButton } from '../e2e/steps/controls';
import { createBusyContractor, LONG_NAMES } from '../support/busyContractor';
import { createManager, createProject, inviteFleet, type Account } from '../support/scenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

test('a first fleet', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  await createProject(manager);
  const page = await openApp(manager, '/fleets');
  await expect(page.getByText('No fleets yet')).toBeVisible();
  await captureScreen(page, 'fleets-empty');

  await pressButton(page, 'Invite fleet');
  await page.getByLabel('Company name').fill('Valley Dirt');
  await page.getByLabel('Dispatcher’s email').fill('dispatch@valleydirt.example.com');
  await captureScreen(page, 'fleet-invite');
  await pressButton(page, 'Send invite');
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen(page, 'fleet-invite-code');
  await pressButton(page, 'Done');

  await pressButton(page, /Valley Dirt/);
  await expect(getButton(page, 'Resend invite')).toBeVisible();
  await captureScreen(page, 'fleet-detail-invited');
  await pressButton(page, 'Change email');
  await captureScreen(page, 'fleet-invite-again');
  await captureQueryStates(page, 'fleet-detail', /^\/fleet-links\//, { canBeDenied: true });
  await pressButton(page, 'Back');
  await openTab(page, 'Fleets');
  await captureQueryStates(page, 'fleets', /^\/fleet-links$/);
});

test('fleets at work', async ({ apiUrl, openApp }) => {
  const { manager, newProject } = await createBusyContractor(apiUrl);
  const page = await openApp(manager, `/projects/${newProject.id}/fleets`);
  await expect(page.getByText('Your other fleets')).toBeVisible();
  await captureScreen(page, 'project-fleets-empty');
  await pressButton(page, 'Add');
  await expect(page.getByText('No fleets yet')).toBeHidden();
  await captureScreen(page, 'project-fleets');

  await openTab(page, 'Fleets');
  await expect(getButton(page, /per load/)).toBeVisible();
  await captureScreen(page, 'fleets');
  await pressButton(page, /Example Hauling/);
  await expect(page.getByText('On shift now')).toBeVisible();
  await captureScreen(page, 'fleet-detail');
  await pressButton(page, /per load/);
  await expect(page.getByText('History')).toBeVisible();
  await captureScreen(page, 'fleet-rate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change projects');
  await page.getByRole('checkbox', { name: /Route 9/ }).click();
  await captureScreen(page, 'fleet-projects');
  await pressButton(page, 'Close');
  await getButton(page, 'Remove fleet').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fleet-detail-end');
  await pressButton(page, 'Remove fleet');
  await captureScreen(page, 'fleet-remove');
});

test('a dispatcher without trucks', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const dispatcher = await inviteFleet(manager, (await createProject(manager)).id);
  const page = await openApp(dispatcher, '/fleet');
  await expect(page.getByText('Add your first truck')).toBeVisible();
  await captureScreen(page, 'own-fleet-empty');
  await pressButton(page, 'Add truck');
  await pressButton(page, 'Save truck');
  await captureScreen(page, 'truck-form-invalid');
  await captureQueryStates(page, 'own-fleet', /^\/trucks$/);
});

test('a dispatcher at work', async ({ apiUrl, openApp }) => {
  const page = await openApp((await createBusyContractor(apiUrl)).dispatcher, '/fleet');
  await expect(getButton(page, /Truck 214/)).toBeVisible();
  await captureScreen(page, 'own-fleet-trucks');
  await pressButton(page, /Truck 214/);
  await captureScreen(page, 'truck-form');
  await pressButton(page, 'Close');

  await page.getByRole('radio', { name: 'Drivers' }).click();
  await expect(page.getByText('Drew Carter')).toBeVisible();
  await captureScreen(page, 'own-fleet-drivers');
  await page.getByRole('radio', { name: 'Contractors' }).click();
  await expect(getButton(page, /Example Civil/)).toBeVisible();
  await captureScreen(page, 'own-fleet-contractors');
  await pressButton(page, /Example Civil/);
  await expect(page.getByText('On shift now')).toBeVisible();
  await captureScreen(page, 'contractor-detail');
});

test('fleets in Spanish on a small phone', async ({ apiUrl, openApp }) => {
  const accounts = await createBusyContractor(apiUrl, LONG_NAMES);
  const openInSpanish = async (account: Account, path: string) => {
    const user = await account.send('PATCH', '/me', { locale: 'es' });
    return openApp({ ...account, user }, path, SMALL_SPANISH_PHONE);
  };

  const page = await openInSpanish(accounts.manager, '/fleets');
  await expect(getButton(page, /Transportes/)).toBeVisible();
  await captureScreen(page, 'fleets-es');
  await pressButton(page, /Transportes/);
  await expect(page.getByText('Proyectos y tarifas')).toBeVisible();
  await captureScreen(page, 'fleet-detail-es');
  await pressButton(page, /por carga/);
  await captureScreen(page, 'fleet-rate-es');

  const dispatcherPage = await openInSpanish(accounts.dispatcher, '/fleet');
  await expect(getButton(dispatcherPage, /Camión 118/)).toBeVisible();
  await captureScreen(dispatcherPage, 'own-fleet-es');
  await pressButton(dispatcherPage, /Camión 118/);
  await captureScreen(dispatcherPage, 'truck-form-es');
});
