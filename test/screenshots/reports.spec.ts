import { closeSheet, goBack, pressButton } from '../e2e/steps/controls';
import { createBillingScenario } from './billingScenario';
import { captureQueryStates, captureScreen, expect, SMALL_SPANISH_PHONE, test } from './capture';

// Each test files dozens of tickets through the API.
test.slow();

const VARIANTS = [
  { locale: 'en', suffix: '', options: {} },
  { locale: 'es', suffix: '-es', options: SMALL_SPANISH_PHONE },
] as const;

for (const { locale, suffix, options } of VARIANTS) {
  test(`reports in ${locale}`, async ({ apiUrl, openApp }) => {
    const { manager, project } = await createBillingScenario(apiUrl, locale);
    const page = await openApp(manager, `/projects/${project.id}/reports`, options);

    await expect(page.getByText(/^(By fleet|Por flota)$/)).toBeVisible();
    await captureScreen(page, `reports${suffix}`);
    await pressButton(page, /Compare by|Comparar por/);
    await captureScreen(page, `reports-measure${suffix}`);
    await page.getByRole('radio', { name: /Wait time|Espera/ }).click();
    await page.getByText(/^(Fill dirt|Tierra de relleno)$/).scrollIntoViewIfNeeded();
    await captureScreen(page, `reports-wait${suffix}`);

    await pressButton(page, /All trucks|Todos los camiones/);
    await captureScreen(page, `reports-trucks${suffix}`);
    await pressButton(page, /(Truck|Camión) 214/);
    await captureScreen(page, `reports-truck${suffix}`);
    await closeSheet(page);
    await goBack(page);

    await page.getByRole('radio', { name: /^(Today|Hoy)$/ }).click();
    await expect(page.getByText(/No completed loads|Sin cargas completadas/)).toBeVisible();
    await captureScreen(page, `reports-empty${suffix}`);
    if (locale === 'en')
      await captureQueryStates(page, 'reports', /report$/, { canBeDenied: true });
  });
}
