import type { Page } from '@playwright/test';

import {
  createEmail,
  createJob,
  createManager,
  createProject,
  getSignInCode,
  inviteColleague,
  inviteFleet,
  signUp,
} from '../support/scenario';
import { expect, test } from './fixtures';
import { getButton, pressButton } from './steps/controls';
import {
  openSettings,
  readInviteCode,
  requestCode,
  signInThroughScreens,
  signOutThroughScreens,
  signUpThroughScreens,
  typeCode,
} from './steps/signIn';

const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const getTab = (page: Page, name: string) => page.getByRole('tab', { name });

test('acceptance 12: a user who requests deletion is signed out and cannot sign in again', async ({
  apiUrl,
  openApp,
}) => {
  const { driver } = await createJob(apiUrl);
  const page = await openApp(driver, '/settings');

  await pressButton(page, 'Request data deletion');
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete and sign out');
  await expect(getHeading(page, 'Sign in or sign up')).toBeVisible();

  await signInThroughScreens(page, apiUrl, driver.user.email);
  await expect(page.getByText('This account was closed at your request')).toBeVisible();
  await expect(driver.get('/me')).rejects.toThrow('401');
});

test('the only manager hands the company to a successor', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const superintendent = await inviteColleague(manager, 'superintendent', 'Sasha Novak');
  const page = await openApp(manager, '/settings/deletion');

  await pressButton(page, /Who takes over/);
  await page.getByRole('radio', { name: /Sasha Novak/ }).click();
  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete and sign out');

  await expect(getHeading(page, 'Sign in or sign up')).toBeVisible();
  expect((await superintendent.get('/me')).role).toBe('manager');
});

test('a manager signs up and invites a superintendent, who joins', async ({ apiUrl, openApp }) => {
  const page = await openApp(null);
  const companyName = 'Example Civil';
  await signUpThroughScreens(page, apiUrl, { email: createEmail(), name: 'Morgan', companyName });
  await expect(getTab(page, 'Invoices')).toBeVisible();

  const email = createEmail();
  await openSettings(page);
  await pressButton(page, /^Team/);
  await pressButton(page, 'Invite someone');
  await page.getByLabel('Their email').fill(` ${email.toUpperCase()} `);
  await pressButton(page, 'Send invite');
  const inviteCode = (await readInviteCode(page)).toLowerCase();
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await signOutThroughScreens(page);

  await signUpThroughScreens(page, apiUrl, { email, name: 'Sasha Novak', inviteCode });
  await openSettings(page);
  await expect(page.getByText('Superintendent', { exact: true })).toBeVisible();
  await expect(getTab(page, 'Invoices')).toBeHidden();
});

test('a pasted code signs in after a wrong one', async ({ apiUrl, openApp }) => {
  const { email } = (await createManager(apiUrl)).user;
  const page = await openApp(null);
  await requestCode(page, email);
  const code = await getSignInCode(apiUrl, email);

  await typeCode(page, code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code isn’t right. Tries left: 4.')).toBeVisible();
  await page.keyboard.insertText(`${code.slice(0, 3)} ${code.slice(3)} `);

  await expect(getTab(page, 'Projects')).toBeVisible();
});

test('a link opened while signed out opens after sign-in', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const dispatcher = await inviteFleet(manager, (await createProject(manager)).id);
  const otherManager = await signUp(apiUrl, { name: 'Riley Chen', companyName: 'Prairie Paving' });
  const { inviteCode } = await otherManager.post('/fleet-links', {
    companyName: 'Example Hauling',
    dispatcherEmail: dispatcher.user.email,
    projectIds: [(await createProject(otherManager)).id],
  });
  const page = await openApp(null, `/invites/${inviteCode}`);

  await signInThroughScreens(page, apiUrl, dispatcher.user.email);
  await expect(getHeading(page, 'Haul for Prairie Paving')).toBeVisible();
  await pressButton(page, 'Accept invite');

  await expect(getTab(page, 'Requests')).toBeVisible();
  expect((await dispatcher.get('/projects')).items).toHaveLength(2);
});

test('a new driver follows an invite link without typing its code', async ({ apiUrl, openApp }) => {
  const manager = await createManager(apiUrl);
  const dispatcher = await inviteFleet(manager, (await createProject(manager)).id);
  const email = createEmail();
  const { inviteCode } = await dispatcher.post('/invites', { email, role: 'driver' });
  const page = await openApp(null, `/invites/${inviteCode}`);

  await signUpThroughScreens(page, apiUrl, { email, name: 'Drew Carter' });
  await expect(getHeading(page, 'You’ve joined Example Hauling')).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(getTab(page, 'Today')).toBeVisible();
});

test('Spanish applies at once, and stays after sign-out and a restart', async ({
  apiUrl,
  openApp,
}) => {
  const manager = await createManager(apiUrl);
  const page = await openApp(manager, '/settings');

  await page.getByRole('radio', { name: 'Español' }).click();
  await expect(getTab(page, 'Proyectos')).toBeVisible();
  expect((await manager.get('/me')).locale).toBe('es');

  await pressButton(page, 'Cerrar sesión');
  await page.getByRole('dialog').getByRole('button', { name: 'Cerrar sesión' }).click();
  await expect(getHeading(page, 'Entra o regístrate')).toBeVisible();
  await page.reload();
  await expect(getHeading(page, 'Entra o regístrate')).toBeVisible();
});

test('a manager who launches offline resumes without a new code', async ({ apiUrl, openApp }) => {
  const page = await openApp(await createManager(apiUrl));
  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Can’t reach Loadstamp')).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Try again');

  await expect(getTab(page, 'Projects')).toBeVisible();
});

test('a removed driver lands on sign-in with the reason', async ({ apiUrl, openApp }) => {
  const { dispatcher, driver } = await createJob(apiUrl);
  const driverPage = await openApp(driver);
  const appUrl = driverPage.url();
  // The driver's app is closed during the removal.
  await driverPage.goto('about:blank');
  const dispatcherPage = await openApp(dispatcher, '/team');

  await pressButton(dispatcherPage, /Drew Carter/);
  await pressButton(dispatcherPage, 'Remove from team');
  await pressButton(dispatcherPage, 'Remove');
  await expect(getButton(dispatcherPage, /Drew Carter/)).toBeHidden();

  await driverPage.goto(appUrl);
  await expect(driverPage.getByText('You were removed from your company.')).toBeVisible();
});
