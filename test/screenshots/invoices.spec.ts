import { closeSheet, goBack, pressButton } from '../e2e/steps/controls';
import {
  createIssuedInvoice,
  getDaysAgo,
  getInvoiceScope,
  getPreviewPath,
  haulApprovedLoads,
  haulLoads,
} from '../support/billing';
import { createJob, type Job } from '../support/scenario';
import { createBillingScenario } from './billingScenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

// Each test files dozens of tickets through the API.
test.slow();

const VARIANTS = [
  { locale: 'en', suffix: '', options: {} },
  { locale: 'es', suffix: '-es', options: SMALL_SPANISH_PHONE },
] as const;

async function issuePastInvoice(job: Job, dayCount: number) {
  const loads = [{ arrival: '07:00' }, { arrival: '08:00' }, { arrival: '09:00' }];
  await haulApprovedLoads(job, getDaysAgo(dayCount), loads);
  return createIssuedInvoice(job, getDaysAgo(dayCount + 4), getDaysAgo(dayCount));
}

for (const { locale, suffix, options } of VARIANTS) {
  test(`invoice drafts in ${locale}`, async ({ apiUrl, openApp }) => {
    const { manager, perLoad, perHour, perTon } = await createBillingScenario(apiUrl, locale);
    const [, disputed] = await haulLoads(perLoad, getDaysAgo(2), [
      { arrival: '07:00' },
      { arrival: '08:00' },
    ]);
    await manager.post(`/tickets/${disputed.id}/dispute`, { note: 'No scale ticket' });
    for (const job of [perLoad, perHour, perTon]) {
      await manager.post('/invoices', getInvoiceScope(job, getDaysAgo(7), getDaysAgo(1)));
    }
    const page = await openApp(manager, '/invoices', options);
    const capture = (name: string) => captureScreen(page, `invoice-${name}${suffix}`);

    await pressButton(page, /New invoice|Nueva factura/);
    await expect(page.getByText(/All unbilled|Todo lo pendiente/)).toBeVisible();
    await capture('new');
    await closeSheet(page);

    await pressButton(page, /11 (tickets|boletas)/);
    await expect(page.getByText(/left out|quedan fuera/)).toBeVisible();
    await capture('preview');
    await pressButton(page, /left out|quedan fuera/);
    await capture('left-out');
    await closeSheet(page);
    await pressButton(page, /Issue invoice|Emitir factura/);
    await capture('issue');
    await closeSheet(page);
    await goBack(page);

    await pressButton(page, /8 (tickets|boletas)/);
    await pressButton(page, /long gap|pausa larga/);
    await pressButton(page, /Deduct time|Descontar tiempo/);
    await page.getByLabel(/^(Minutes|Minutos)$/).fill('30');
    await page.getByLabel(/^(Reason|Motivo)$/).fill(locale === 'en' ? 'Lunch' : 'Comida');
    await capture('deduction');
    await pressButton(page, /^(Save|Guardar)$/);
    await expect(page.getByText(/30 min deducted|Descuento de 30 min/)).toBeVisible();
    await capture('hours');
    await goBack(page);
    await capture('preview-hourly');
    await goBack(page);

    await pressButton(page, /\$0\.00/);
    await expect(page.getByText(/Nothing to invoice|Nada que facturar/)).toBeVisible();
    await capture('preview-empty');
    await pressButton(page, /left out|quedan fuera/);
    await pressButton(page, /Enter their tons|Indica sus toneladas/);
    await capture('tons');
    await pressButton(page, /need tons|sin toneladas/);
    await capture('tons-factor');
  });

  test(`issued invoices in ${locale}`, async ({ apiUrl, openApp }) => {
    const { manager, perLoad, perHour } = await createBillingScenario(apiUrl, locale);
    const voided = await issuePastInvoice(perHour, 14);
    await manager.post(`/invoices/${voided.id}/void`, { reason: 'Issued at the old rate' });
    await manager.post(`/invoices/${(await issuePastInvoice(perLoad, 8)).id}/mark-paid`);
    await createIssuedInvoice(perLoad, getDaysAgo(7), getDaysAgo(1));
    const page = await openApp(manager, '/invoices', options);
    const capture = (name: string) => captureScreen(page, `invoice-${name}${suffix}`);

    await expect(page.getByText(/To pay|Por pagar/)).toBeVisible();
    await capture('list');
    await pressButton(page, /INV-0003/);
    await expect(page.getByText(/Share PDF|Enviar PDF/)).toBeVisible({ timeout: 90_000 });
    await capture('detail');
    await pressButton(page, /Void invoice|Anular factura/);
    await capture('void-reason');
    await closeSheet(page);
    await goBack(page);
    await page.getByRole('radio', { name: /Void|Anulada/ }).click();
    await pressButton(page, /INV-0001/);
    await capture('void');

    perLoad.dispatcher.user = await perLoad.dispatcher.send('PATCH', '/me', { locale });
    const fleetPage = await openApp(perLoad.dispatcher, '/invoice-list', options);
    await expect(fleetPage.getByText(/Awaiting payment|Por cobrar/)).toBeVisible();
    await captureScreen(fleetPage, `invoice-fleet-list${suffix}`);
    await pressButton(fleetPage, /INV-0002/);
    await captureScreen(fleetPage, `invoice-fleet-detail${suffix}`);
  });
}

test('invoice query states', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  const page = await openApp(job.manager, '/invoices');
  await expect(page.getByText('No invoices yet')).toBeVisible();
  await captureScreen(page, 'invoice-list-empty');
  await captureQueryStates(page, 'invoice-list', /^\/invoices/);

  await page.goto(new URL(getPreviewPath(job, getDaysAgo(1)), page.url()).href);
  await captureQueryStates(page, 'invoice-preview', /^\/invoices/, { canBeDenied: true });

  await page.goto(new URL(`/invoices/${job.project.id}`, page.url()).href);
  await captureQueryStates(page, 'invoice-detail', /^\/invoices/, { canBeDenied: true });
});
