/** Sets up projects, fleets, trucks and rates through the screens. */
import type { Page } from '@playwright/test';

import { expect } from './fixtures';
import { getButton, readInviteCode } from './signInSteps';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

/** Adds a site on the project form. `position` is the tap's offset in the map, in pixels. */
export async function addSite(
  page: Page,
  type: 'load' | 'dump',
  name: string,
  position = { x: 90, y: 200 },
) {
  await getButton(page, `Add ${type} site`).click();
  await page.getByLabel('Site name').fill(name);
  await expect(async () => {
    await page.getByRole('region', { name: 'Site map' }).click({ position });
    await expect(page.getByText('Tap the map to move the pin')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await getButton(page, 'Save site').click();
}

/** Starts on the Projects list and ends on the new project's dashboard. */
export async function createProjectThroughScreens(page: Page, name = 'Route 9 Widening') {
  await getButton(page, 'New project').click();
  await page.getByLabel('Project name').fill(name);
  await page.getByLabel('Job number').fill('2417');
  await addSite(page, 'load', 'Ridge Quarry');
  await addSite(page, 'dump', 'North Fill', { x: 260, y: 110 });
  await getButton(page, 'Create project').click();
  await expect(page.getByText('Next steps')).toBeVisible();
}

/** Invites a fleet to the company's only project, from the Fleets tab. Returns the code. */
export async function inviteFleetThroughScreens(page: Page, companyName: string, email: string) {
  await openTab(page, 'Fleets');
  await getButton(page, 'Invite fleet').click();
  await page.getByLabel('Company name').fill(companyName);
  await page.getByLabel('Dispatcher’s email').fill(email);
  await expect(page.getByRole('checkbox')).toBeChecked();
  await getButton(page, 'Send invite').click();
  const inviteCode = await readInviteCode(page);
  await getButton(page, 'Done').click();
  return inviteCode;
}

/** Adds an 18-ton triaxle from the dispatcher's Fleet tab. */
export async function addTruckThroughScreens(page: Page, number = '214') {
  await openTab(page, 'Fleet');
  await page.getByRole('radio', { name: 'Trucks' }).click();
  await getButton(page, 'Add truck').click();
  await page.getByLabel('Truck number').fill(number);
  await page.getByLabel('License plate').fill(`HL ${number}`);
  await page.getByLabel('Capacity (tons)').fill('18');
  await getButton(page, 'Save truck').click();
  await expect(getButton(page, new RegExp(`Truck ${number}`))).toBeVisible();
}

/** Sets a per-load rate on the fleet's only project, from the Fleets tab, and ends on its detail. */
export async function setRateThroughScreens(page: Page, companyName: string, amount: string) {
  await openTab(page, 'Fleets');
  await getButton(page, new RegExp(companyName)).click();
  await expect(page.getByRole('heading', { name: companyName })).toBeVisible();
  await getButton(page, /No rate yet|per load/).click();
  await page.getByLabel('Amount (USD)').fill(amount);
  await getButton(page, 'Save rate').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
