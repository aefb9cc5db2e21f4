import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  createIssuedInvoice,
  getDaysAgo,
  getPreviewPath,
  haulApprovedLoads,
  setRate,
} from '../support/billing';
import { createJob } from '../support/scenario';
import { expect, test } from './fixtures';
import { issueInvoice, markInvoicePaid, openInvoicePreview } from './steps/invoices';

const YESTERDAY = getDaysAgo(1);
const THREE_LOADS = [{ arrival: '07:00' }, { arrival: '08:00' }, { arrival: '09:00' }];

const findLines = (page: Page) => page.getByRole('button', { name: /^#\d+ · Truck/ });
const findText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function createBillableJob(apiUrl: string) {
  const job = await createJob(apiUrl);
  await setRate(job, 'per_load', 12_000);
  await haulApprovedLoads(job, YESTERDAY, THREE_LOADS);
  return job;
}

test('acceptance 7: three loads at $120 total $360.00, and show invoiced once issued', async ({
  apiUrl,
  openApp,
}) => {
  const page = await openApp((await createBillableJob(apiUrl)).manager, '/invoices');

  await openInvoicePreview(page);
  await expect(findLines(page)).toHaveCount(3);
  await expect(findText(page, '$360.00')).toBeVisible();
  await issueInvoice(page);

  for (const number of ['#0001', '#0002', '#0003']) {
    await page.getByRole('button', { name: new RegExp(`^${number}`) }).click();
    await expect(findText(page, 'Invoiced')).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('acceptance 8: a second invoice for the period leaves out the invoiced tickets', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createBillableJob(apiUrl);
  const previewPath = getPreviewPath(job, YESTERDAY);
  const page = await openApp(job.manager, previewPath);
  await issueInvoice(page);
  await haulApprovedLoads(job, YESTERDAY, [{ arrival: '10:00' }]);

  await page.goto(new URL(previewPath, page.url()).href);

  await expect(findText(page, '1 approved ticket')).toBeVisible();
  await expect(findLines(page)).toHaveText([/^#0004/]);
});

test('a manager shares the PDF, marks the invoice paid, undoes that and voids it', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createBillableJob(apiUrl);
  const invoice = await createIssuedInvoice(job, YESTERDAY);
  const page = await openApp(job.manager, `/invoices/${invoice.id}`);

  const downloading = page.waitForEvent('download', { timeout: 90_000 });
  await page.getByRole('button', { name: 'Share PDF' }).click({ timeout: 90_000 });
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('INV-0001.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF/);

  await markInvoicePaid(page);
  await page.getByRole('button', { name: 'Mark unpaid' }).click();
  await page.getByRole('button', { name: 'Void invoice' }).click();
  await page.getByLabel('Reason').fill('Wrong rate');
  await page.getByRole('dialog').getByRole('button', { name: 'Void invoice' }).click();
  await expect(page.getByText(/^Voided on/)).toBeVisible();
});

test('a draft is saved, opened again and deleted', async ({ apiUrl, openApp }) => {
  const page = await openApp((await createBillableJob(apiUrl)).manager, '/invoices');
  await openInvoicePreview(page);

  await page.getByRole('button', { name: 'Save draft' }).click();
  await page.getByRole('button', { name: /\$360\.00.*Draft/ }).click();
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete draft' }).click();

  await expect(findText(page, 'No invoices yet')).toBeVisible();
});

test('loads in cubic yards join a per-ton invoice once they have a factor', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createJob(apiUrl);
  await setRate(job, 'per_ton', 875);
  const cargo = { material: 'Señal 3/4"', quantity: 14, unit: 'yd3' } as const;
  await haulApprovedLoads(job, YESTERDAY, [{ arrival: '07:00', ...cargo }]);
  const page = await openApp(job.manager, getPreviewPath(job, YESTERDAY));

  await page.getByRole('button', { name: /left out: 1 in cubic yards/ }).click();
  await page.getByRole('button', { name: /Enter their tons/ }).click();
  await page.getByRole('button', { name: /^Señal 3\/4"/ }).click();
  await page.getByLabel('Tons per cubic yard').fill('1,4');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(findText(page, '19.6 tons')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(findText(page, '$171.50')).toBeVisible();
});

test('a manager deducts a gap from an hourly truck-day', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  await setRate(job, 'per_hour', 11_000);
  await haulApprovedLoads(job, YESTERDAY, [{ arrival: '07:00' }, { arrival: '10:16' }]);
  const page = await openApp(job.manager, getPreviewPath(job, YESTERDAY));

  await page.getByRole('button', { name: /1 truck-day has a long gap/ }).click();
  await page.getByRole('button', { name: 'Deduct time' }).click();
  await page.getByLabel('Minutes').fill('60');
  await page.getByLabel('Reason').fill('Flat tire');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(findText(page, '1 h deducted')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(findText(page, '$330.00')).toBeVisible();
});
