/** Drives the request and assignment screens. */
import { expect, type Page } from '@playwright/test';

interface RequestInput {
  quantity?: number;
  /** The form starts on tomorrow. */
  isForToday?: boolean;
}

/** From a project's request list: sends a request for triaxles, and ends on its detail screen. */
export async function requestTrucks(page: Page, { quantity = 1, isForToday }: RequestInput = {}) {
  await page.getByRole('button', { name: 'Request trucks' }).first().click();
  await page.getByRole('radio', { name: 'Triaxle' }).click();
  await page.getByRole('textbox', { name: 'Number of trucks' }).fill(String(quantity));
  if (isForToday) await page.getByRole('radio', { name: 'Today', exact: true }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('heading', { name: 'Truck request' })).toBeVisible();
}

/**
 * From the dispatcher's request list or a request's detail: assigns trucks to the first request.
 * `driverNames` maps each truck number to its driver, or to null to keep the prefilled driver.
 */
export async function assignTrucks(page: Page, driverNames: Record<string, string | null>) {
  await page
    .getByRole('button', { name: /^(Accept and assign|Assign \d+ more)$/ })
    .first()
    .click();
  const sheet = page.getByRole('dialog', { name: 'Assign trucks' });
  for (const [number, driverName] of Object.entries(driverNames)) {
    await sheet.getByRole('checkbox', { name: `Truck ${number}` }).click();
    if (!driverName) continue;
    await sheet.getByRole('button', { name: `Driver of truck ${number}` }).click();
    await page.getByRole('radio', { name: driverName }).click();
    await expect(page.getByRole('radio', { name: driverName })).toBeHidden();
  }
  await sheet.getByRole('button', { name: /^Assign \d+ trucks?$/ }).click();
  await expect(sheet).toBeHidden();
}
