import type { Page } from '@playwright/test';

import { getButton, pressButton } from '../e2e/steps/controls';
import { requestCode, signInThroughScreens, typeCode } from '../e2e/steps/signIn';
import {
  createJob,
  createProject,
  getSignInCode,
  inviteColleague,
  signUp,
  type Account,
} from '../support/scenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

const LONG_NAME = 'María Guadalupe Hernández de la Fuente';
const LONG_COMPANY_NAME = 'Construcciones y Movimientos de Tierra del Medio Oeste';
const MAX_ATTEMPT_COUNT = 5;

async function openAndCapture(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, name);
}

async function addMember(inviter: Account, role: string, name: string, email: string) {
  const { inviteCode } = await inviter.post('/invites', { email, role });
  return signUp(inviter.apiUrl, { name, inviteCode }, email);
}

async function createDispatcher(apiUrl: string, name: string, email: string) {
  const { dispatcher } = await createJob(apiUrl);
  return addMember(dispatcher, 'dispatcher', name, email);
}

async function inviteFleetOf(dispatcher: Account, companyName: string): Promise<string> {
  const manager = await signUp(dispatcher.apiUrl, { name: 'Riley Chen', companyName });
  const { inviteCode } = await manager.post('/fleet-links', {
    companyName: dispatcher.user.company.name,
    dispatcherEmail: dispatcher.user.email,
    projectIds: [(await createProject(manager)).id],
  });
  return inviteCode;
}

test('sign-in and sign-up', async ({ apiUrl, openApp }) => {
  const email = 'morgan.lee@example.com';
  const page = await openApp(null);
  await expect(page.getByLabel('Work email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await requestCode(page, email);
  await typeCode(page, '482');
  await captureScreen(page, 'sign-in-code');
  const wrongCode = (await getSignInCode(apiUrl, email)) === '000000' ? '111111' : '000000';
  for (let remainingCount = MAX_ATTEMPT_COUNT - 1; remainingCount > 0; remainingCount--) {
    await page.keyboard.insertText(wrongCode);
    await expect(page.getByText(`Tries left: ${remainingCount}`)).toBeVisible();
  }
  await captureScreen(page, 'sign-in-code-wrong');
  await page.keyboard.insertText(wrongCode);
  await expect(page.getByText('Too many wrong tries')).toBeVisible();
  await captureScreen(page, 'sign-in-code-locked');

  await pressButton(page, 'Back');
  await signInThroughScreens(page, apiUrl, email);
  await page.getByLabel('Your name').fill('Morgan Lee');
  await captureScreen(page, 'sign-up-company');
  await page.getByRole('radio', { name: 'Join by invite' }).click();
  await captureScreen(page, 'sign-up-code');
});

test('sign-in and sign-up in Spanish', async ({ apiUrl, openApp }) => {
  const manager = await signUp(apiUrl, { name: LONG_NAME, companyName: LONG_COMPANY_NAME });
  const email = 'guadalupe.hernandez.delafuente@example.com';
  await manager.post('/invites', { email, role: 'superintendent' });
  const page = await openApp(null, '/', SMALL_SPANISH_PHONE);
  await page.getByLabel('Correo de trabajo').fill(email);
  await captureScreen(page, 'sign-in-es');
  await openAndCapture(page, 'Enviar código', 'sign-in-code-es');
  await typeCode(page, await getSignInCode(apiUrl, email));
  await page.getByLabel('Tu nombre').fill(LONG_NAME);
  await captureScreen(page, 'sign-up-invite-es');
  await page.getByRole('radio', { name: 'Nueva empresa' }).click();
  await captureScreen(page, 'sign-up-company-es');
});

test('manager settings and team', async ({ apiUrl, openApp }) => {
  const body = { name: 'Morgan Lee', companyName: 'Example Civil' };
  const manager = await signUp(apiUrl, body, 'morgan@example.com');
  const page = await openApp(manager, '/settings');
  await expect(page.getByText('Morgan Lee')).toBeVisible();
  await captureScreen(page, 'settings-manager');
  await openAndCapture(page, 'Edit profile', 'settings-profile');
  await pressButton(page, 'Close');
  await openAndCapture(page, /^Team/, 'team-empty');

  await addMember(manager, 'superintendent', 'Sasha Novak', 'sasha@example.com');
  await inviteColleague(manager, 'superintendent', 'Tomás Rivera');
  await manager.post('/invites', { email: 'jordan.price@example.com', role: 'manager' });
  await pressButton(page, 'Invite someone');
  await page.getByLabel('Their email').fill('alex.kim@example.com');
  await captureScreen(page, 'team-invite');
  await openAndCapture(page, 'Send invite', 'team-invite-sent');
  await openAndCapture(page, 'Done', 'team');
  await openAndCapture(page, /jordan\.price/, 'team-pending-invite');
  await openAndCapture(page, 'Revoke', 'team-revoke');
  await pressButton(page, 'Close');
  await openAndCapture(page, /Sasha Novak/, 'team-member');
  await openAndCapture(page, 'Remove from team', 'team-remove');
  await captureQueryStates(page, 'team', /^\/users$/, { canBeDenied: true });
});

test('deletion, and a launch without a connection', async ({ apiUrl, openApp }) => {
  const page = await openApp((await createJob(apiUrl)).dispatcher, '/settings/deletion');
  await getButton(page, /Who takes over/).waitFor();
  await captureScreen(page, 'deletion');
  await openAndCapture(page, /Who takes over/, 'deletion-successor');
  await page.getByRole('radio', { name: /Drew Carter/ }).click();
  await openAndCapture(page, 'Delete my data', 'deletion-confirm');

  await page.route(`${apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'sign-in-offline');
});

test('dispatcher and driver settings', async ({ apiUrl, openApp }) => {
  const dispatcher = await createDispatcher(apiUrl, 'Pat Lopez', 'pat@example.com');
  const driver = await addMember(dispatcher, 'driver', 'Casey Brooks', 'casey@example.com');
  const inviteCode = await inviteFleetOf(dispatcher, 'Prairie Paving');
  const page = await openApp(dispatcher, '/settings');
  await expect(page.getByText('Driver mode')).toBeVisible();
  await captureScreen(page, 'settings-dispatcher');
  await openAndCapture(page, /^Join a contractor/, 'join-contractor');
  await captureQueryStates(page, 'join-contractor', /^\/invites\/received$/);

  const linkPage = await openApp(dispatcher, `/invites/${inviteCode}`);
  await getButton(linkPage, 'Accept invite').waitFor();
  await captureScreen(linkPage, 'invite-link');

  const driverPage = await openApp(driver, `/invites/${inviteCode}`);
  await getButton(driverPage, 'Continue').waitFor();
  await captureScreen(driverPage, 'invite-link-refused');
  await pressButton(driverPage, 'Continue');
  await driverPage.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(driverPage, 'settings-driver');
  await openAndCapture(driverPage, 'Sign out', 'settings-sign-out');
});

test('settings in Spanish', async ({ apiUrl, openApp }) => {
  const dispatcher = await createDispatcher(apiUrl, LONG_NAME, 'maria.hernandez@example.com');
  await dispatcher.send('PATCH', '/me', { locale: 'es' });
  await inviteColleague(dispatcher, 'driver', 'José Francisco Villanueva Castañeda');
  await dispatcher.post('/invites', {
    email: 'conductor.nuevo.castellanos@example.com',
    role: 'driver',
  });
  await inviteFleetOf(dispatcher, LONG_COMPANY_NAME);
  const page = await openApp(dispatcher, '/settings', SMALL_SPANISH_PHONE);
  await expect(page.getByText('Modo conductor')).toBeVisible();
  await captureScreen(page, 'settings-es');
  await openAndCapture(page, /^Equipo/, 'team-es');
  await openAndCapture(page, /conductor\.nuevo/, 'team-pending-invite-es');
  await pressButton(page, 'Cerrar');
  await openAndCapture(page, 'Invitar a alguien', 'team-invite-es');
  await pressButton(page, 'Cerrar');
  await pressButton(page, 'Atrás');
  await openAndCapture(page, /^Unirse a un contratista/, 'join-contractor-es');
  await pressButton(page, 'Atrás');
  await openAndCapture(page, 'Solicitar borrado de datos', 'deletion-es');
});
