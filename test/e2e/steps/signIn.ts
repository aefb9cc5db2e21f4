/** Signs in, up and out through the screens. */
import { expect, type Page } from '@playwright/test';

import { getSignInCode } from '../../support/scenario';
import { pressButton } from './controls';

export async function requestCode(page: Page, email: string) {
  await page.getByLabel('Work email').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export async function typeCode(page: Page, code: string) {
  await page.getByTestId('otp_input_0').pressSequentially(code, { delay: 30 });
}

export async function signInThroughScreens(page: Page, apiUrl: string, email: string) {
  await requestCode(page, email);
  await typeCode(page, await getSignInCode(apiUrl, email));
}

interface SignUpValues {
  email: string;
  name: string;
  /** Creates a company. Without it, the user joins by invite. */
  companyName?: string;
  /** Without it, the invite that waits for `email` is used. */
  inviteCode?: string;
}

export async function signUpThroughScreens(page: Page, apiUrl: string, values: SignUpValues) {
  await signInThroughScreens(page, apiUrl, values.email);
  await page.getByLabel('Your name').fill(values.name);
  if (values.companyName) {
    await page.getByRole('radio', { name: 'New company' }).click();
    await page.getByLabel('Company name').fill(values.companyName);
    await pressButton(page, 'Create company');
  } else {
    await page.getByRole('radio', { name: 'Join by invite' }).click();
    if (values.inviteCode) await page.getByLabel('Invite code').fill(values.inviteCode);
    await pressButton(page, 'Join');
  }
  await expect(page.getByRole('heading', { name: 'Set up your account' })).toBeHidden();
}

export async function openSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
}

export async function signOutThroughScreens(page: Page) {
  await openSettings(page);
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Work email')).toBeVisible();
}

/** Returns the code in the open invite sheet. */
export function readInviteCode(page: Page) {
  return page
    .getByText(/^[A-Z0-9]{4}-[A-Z0-9]{4}$/)
    .last()
    .innerText();
}
