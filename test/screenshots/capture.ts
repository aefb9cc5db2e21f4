import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from '../e2e/fixtures';
import { closeSheet, pressButton } from '../e2e/steps/controls';

export { expect, test } from '../e2e/fixtures';

export const SMALL_SPANISH_PHONE = { viewport: { width: 360, height: 640 }, locale: 'es-US' };

const ANIMATION_DURATION_MS = 700;
const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'image-alt',
  'label',
  'link-name',
];

/** Writes `<name>.png` to SCREENSHOT_DIRECTORY, and checks the screen's labels and contrast. */
export async function captureScreen(page: Page, name: string) {
  await expect(page.getByTestId('map-loading').filter({ visible: true })).toHaveCount(0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
  await page.screenshot({ path: path.join(outputDirectory, `${name}.png`) });

  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(problems, `accessibility of ${name}`).toEqual([]);
}

/** Captures the sheet that `buttonName` opens, then closes it. */
export async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await closeSheet(page);
}

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/**
 * Reloads `page` and captures its loading, error and offline states, and optionally its denied
 * state, by intercepting the API requests whose path matches `pathPattern`.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  pathPattern: RegExp,
  { canBeDenied = false } = {},
) {
  const previewOrigin = new URL(page.url()).origin;
  let status: number | 'offline' = 'offline';
  let releaseRequests = () => {};
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));

  await page.route(
    (url) => url.origin !== previewOrigin && pathPattern.test(url.pathname),
    async (route) => {
      await release;
      await (status === 'offline'
        ? route.abort()
        : route.fulfill({ status, headers: CORS_HEADERS }));
    },
  );
  const findState = (title: string) =>
    page.getByText(title, { exact: true }).filter({ visible: true });

  await page.reload();
  await expect(page.getByRole('progressbar', { name: 'Loading' }).last()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  releaseRequests();
  await expect(findState('No connection').last()).toBeVisible();
  await captureScreen(page, `${name}-offline`);

  status = 500;
  await pressButton(page, /Try again/);
  await expect(findState('This didn’t load').last()).toBeVisible();
  await captureScreen(page, `${name}-error`);

  if (canBeDenied) {
    status = 403;
    await pressButton(page, /Try again/);
    await expect(findState('Access denied').last()).toBeVisible();
    await captureScreen(page, `${name}-denied`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}
