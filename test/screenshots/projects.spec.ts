import { getButton, pressButton } from '../e2e/steps/controls';
import { addSite } from '../e2e/steps/projects';
import { createBusyContractor, LONG_NAMES } from '../support/busyContractor';
import { createManager, createProject, inviteColleague } from '../support/scenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

test('a first project', async ({ apiUrl, openApp }) => {
  const page = await openApp(await createManager(apiUrl));
  await expect(page.getByText('Start your first haul')).toBeVisible();
  await captureScreen(page, 'projects-empty');

  await pressButton(page, 'Create project');
  await expect(page.getByLabel('Project name')).toBeVisible();
  await captureScreen(page, 'project-form-new');
  await pressButton(page, 'Create project');
  await captureScreen(page, 'project-form-invalid');
  await pressButton(page, /Time zone/);
  await captureScreen(page, 'project-form-time-zone');
  await pressButton(page, 'Close');

  await page.getByLabel('Project name').fill('Route 9 Widening');
  await page.getByLabel('Job number').fill('2417');
  await pressButton(page, 'Add load site');
  await captureScreen(page, 'site-editor-empty');
  await pressButton(page, 'Back');
  await addSite(page, 'load', 'Ridge Quarry');
  await addSite(page, 'dump', 'North Fill', { x: 260, y: 110 });
  await getButton(page, 'Add dump site').scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-form-sites');
  await pressButton(page, /Ridge Quarry/);
  await captureScreen(page, 'site-editor');
  await pressButton(page, 'Save site');

  await pressButton(page, 'Create project');
  await expect(page.getByText('Next steps')).toBeVisible();
  await captureScreen(page, 'dashboard-new');
});

test('projects at work', async ({ apiUrl, openApp }) => {
  const page = await openApp((await createBusyContractor(apiUrl)).manager);
  await expect(getButton(page, /Route 9/)).toBeVisible();
  await captureScreen(page, 'projects');
  await page.getByRole('radio', { name: /Closed/ }).click();
  await captureScreen(page, 'projects-none-closed');
  await page.getByRole('radio', { name: /Active/ }).click();

  await pressButton(page, /Route 9/);
  await expect(getButton(page, /no signal/)).toBeVisible();
  await captureScreen(page, 'dashboard');
  await getButton(page, /Sample Trucking/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-end');

  await pressButton(page, 'Edit');
  await getButton(page, 'Close project').scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-form-edit');
  await pressButton(page, 'Close project');
  await captureScreen(page, 'project-close');
  await pressButton(page, 'Close project');
  await expect(getButton(page, 'Reopen project')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByText('This project is closed').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-closed');
});

test('projects of a superintendent', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const superintendent = await inviteColleague(manager, 'superintendent', 'Riley Chen');
  const page = await openApp(superintendent);
  await expect(page.getByText('No projects yet')).toBeVisible();
  await captureScreen(page, 'projects-superintendent-empty');
  await captureQueryStates(page, 'projects', /^\/projects$/);

  await createProject(manager, { memberIds: [superintendent.user.id] });
  await pressButton(page, 'Try again');
  await pressButton(page, /Route 9/);
  await expect(getButton(page, 'Map')).toBeVisible();
  await captureScreen(page, 'dashboard-superintendent');
  await captureQueryStates(page, 'dashboard', /\/dashboard$/, { canBeDenied: true });
});

test('projects in Spanish on a small phone', async ({ apiUrl, openApp }) => {
  const { manager } = await createBusyContractor(apiUrl, LONG_NAMES);
  const user = await manager.send('PATCH', '/me', { locale: 'es' });
  const page = await openApp({ ...manager, user }, '/', SMALL_SPANISH_PHONE);
  await expect(getButton(page, /Ampliación/)).toBeVisible();
  await captureScreen(page, 'projects-es');

  await pressButton(page, /Ampliación/);
  await expect(getButton(page, /sin señal/)).toBeVisible();
  await captureScreen(page, 'dashboard-es');
  await getButton(page, /Sample Trucking/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'dashboard-end-es');

  await pressButton(page, 'Editar');
  await getButton(page, /Zona horaria/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'project-form-es');
  await pressButton(page, /Ridge Quarry/);
  await captureScreen(page, 'site-editor-es');
});
