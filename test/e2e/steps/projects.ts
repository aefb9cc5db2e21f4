/** Sets up projects, fleets, trucks and rates through the screens. */
import { expect, type Page } from '@playwright/test';

import { getButton, openTab, pressButton } from './controls';
import { readInviteCode } from './signIn';

/** Adds a site on the project form. `position` is the tap's offset in the map, in pixels. */
export async function addSite(
  page: Page,
  type: 'load' | 'dump',
  name: string,
  position = { x: 90, y: 200 },
) {
  await pressButton(page, `Add ${type} site`);
  await page.getByLabel('Site name').fill(name);
  await expect(async () => {
    await page.getByRole('region', { name: 'Site map' }).click({ position });
    await expect(page.getByText('Tap the map to move the pin')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await pressButton(page, 'Save site');
}

/** Starts on the Projects list and ends on the new project's dashboard. */
export async function createProjectThroughScreens(page: Page, name = 'Route 9 Widening') {
  await pressButton(page, 'New project');
  await page.getByLabel('Project name').fill(name);
  await page.getByLabel('Job number').fill('2417');
  await addSite(page, 'load', 'Ridge Quarry');
  await addSite(page, 'dump', 'North Fill', { x: 260, y: 110 });
  await pressButton(page, 'Create project');
  await expect(page.getByText('Next steps')).toBeVisible();
}

/** Invites a fleet to the company's only project, from the Fleets tab. Returns the code. */
export async function inviteFleetThroughScreens(page: Page, companyName: string, email: string) {
  await openTab(page, 'Fleets');
  await pressButton(page, 'Invite fleet');
  await page.getByLabel('Company name').fill(companyName);
  await page.getByLabel('Dispatcher’s email').fill(email);
  await expect(page.getByRole('checkbox')).toBeChecked();
  await pressButton(page, 'Send invite');
  const inviteCode = await readInviteCode(page);
  await pressButton(page, 'Done');
  return inviteCode;
}

/** Adds an 18-ton triaxle from the dispatcher's Fleet tab. */
export async function addTruckThroughScreens(page: Page, number = '214') {
  await openTab(page, 'Fleet');
  await page.getByRole('radio', { name: 'Trucks' }).click();
  await pressButton(page, 'Add truck');
  await page.getByLabel('Truck number').fill(number);
  await page.getByLabel('License plate').fill(`HL ${number}`);
  await page.getByLabel('Capacity (tons)').fill('18');
  await pressButton(page, 'Save truck');
  await expect(getButton(page, new RegExp(`Truck ${number}`))).toBeVisible();
}

/** Sets a per-load rate on the fleet's only project, from the Fleets tab, and ends on its detail. */
export async function setRateThroughScreens(page: Page, companyName: string, amount: string) {
  await openTab(page, 'Fleets');
  await pressButton(page, new RegExp(companyName));
  await expect(page.getByRole('heading', { name: companyName })).toBeVisible();
  await pressButton(page, /No rate yet|per load/);
  await page.getByLabel('Amount (USD)').fill(amount);
  await pressButton(page, 'Save rate');
  await expect(page.getByRole('dialog')).toBeHidden();
}
