/** Operates the controls that every screen has. */
import { expect, type Page } from '@playwright/test';

/** Returns the topmost match, because a sheet repeats the label of the button that opened it. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export function openTab(page: Page, name: string | RegExp) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function goBack(page: Page) {
  return pressButton(page, /^(Back|Atrás|Volver)$/);
}

export async function closeSheet(page: Page) {
  await pressButton(page, /^(Close|Cerrar)$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
