/** Drives the invoice screens as a manager. */
import { expect, type Page } from '@playwright/test';

/** From an invoice list, previews everything unbilled of the first project and fleet. */
export async function openInvoicePreview(page: Page) {
  await page.getByRole('button', { name: 'New invoice' }).first().click();
  await page.getByRole('button', { name: 'Preview invoice' }).click();
  await expect(page.getByRole('heading', { name: 'Invoice preview' })).toBeVisible();
}

/** From a preview, issues the invoice and ends on its detail screen. */
export async function issueInvoice(page: Page) {
  await page.getByRole('button', { name: 'Issue invoice' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Issue invoice' }).click();
  await expect(page.getByRole('heading', { name: /^INV-\d+$/ })).toBeVisible();
}

/** From an invoice's detail screen. */
export async function markInvoicePaid(page: Page) {
  await page.getByRole('button', { name: 'Mark paid' }).click();
  await expect(page.getByRole('button', { name: 'Mark unpaid' })).toBeVisible();
}
