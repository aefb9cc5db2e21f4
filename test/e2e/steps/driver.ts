/** Drives the driver's screens and moves the preview's truck. */
import { expect, type BrowserContextOptions, type Page } from '@playwright/test';

import type { Coordinates } from '@/domain/coordinates';

import { pressButton } from './controls';

/** Between the scenario's two sites, and outside both. */
export const ROAD = { lat: 41.81, lng: -87.99 };

export function withTruckAt({ lat, lng }: Coordinates): BrowserContextOptions {
  return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

export function moveTruck(page: Page, { lat, lng }: Coordinates) {
  return page.context().setGeolocation({ latitude: lat, longitude: lng });
}

export function expectStatus(page: Page, name: string) {
  return expect(page.getByRole('radio', { name })).toBeChecked();
}

export async function typeQuantity(page: Page, quantity: string) {
  for (const key of quantity) await pressButton(page, key === '.' ? 'Decimal point' : key);
}

/** Files a load of crushed stone, starting on Driver home. */
export async function submitLoad(page: Page, quantity: string) {
  await pressButton(page, 'Start load ticket');
  await page.getByRole('radio', { name: 'Crushed stone' }).click();
  await typeQuantity(page, quantity);
  await pressButton(page, 'Submit load');
}

export async function addPhoto(page: Page) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await (await fileChooser).setFiles('assets/hero.png');
  await expect(page.getByRole('button', { name: 'Photo added' })).toBeVisible();
}
