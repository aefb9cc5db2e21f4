import { spawn } from 'node:child_process';

import type { BrowserContextOptions, Page } from '@playwright/test';

import { PYTHON, SERVER_DIRECTORY, stopProcess } from '../support/processes';
import { createClient } from '../support/scenario';
import { expect, test } from './fixtures';

test.use({ serverFlags: ['--temporary', '--seed'] });
// One worker runs these tests, so the sample data is seeded once.
test.describe.configure({ mode: 'default' });

/** Leaves out the storage key that hides the dev controls. */
function showControls(apiUrl: string): BrowserContextOptions {
  const localStorage = [{ name: 'dev.apiUrl', value: apiUrl }];
  const origins = [{ origin: process.env.PREVIEW_URL ?? '', localStorage }];
  return { storageState: { cookies: [], origins } };
}

async function pressControl(page: Page, name: string) {
  await page.getByRole('button', { name: 'Dev controls' }).click();
  await page.getByRole('button', { name }).click();
  await expect(page.getByRole('dialog', { name: 'Dev controls' })).toBeHidden();
}

test('the test manager signs in with one tap and sees moving trucks', async ({
  apiUrl,
  openApp,
}) => {
  const simulator = spawn(PYTHON, ['-m', 'dev.simulator'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: new URL(apiUrl).port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  try {
    const page = await openApp(null, '/', showControls(apiUrl));
    await page.getByRole('button', { name: 'Sign in as the test manager' }).click();
    await page.getByRole('button', { name: /Route 9 Widening/ }).click();
    await page.getByRole('button', { name: /^Map/ }).click();

    const markers = page.getByRole('button', { name: /^Truck \w+, |trucks here/ });
    const getLayout = () =>
      markers.evaluateAll((elements) => {
        const boxes = elements.map((element) => element.getBoundingClientRect());
        return boxes.map(({ x, y }) => [x, y].map(Math.round));
      });
    await expect(markers.first()).toBeVisible();
    // The camera's own fit could explain one move, but not three.
    for (let moveIndex = 0; moveIndex < 3; moveIndex++) {
      await expect.poll(getLayout, { intervals: [2000] }).not.toEqual(await getLayout());
    }
  } finally {
    await stopProcess(simulator);
  }
});

test("the controls move the test driver's truck and cut the connection", async ({
  apiUrl,
  openApp,
}) => {
  const page = await openApp(null, '/', showControls(apiUrl));
  await page.getByRole('button', { name: 'Sign in as the test driver' }).click();
  await page.getByRole('button', { name: 'Start shift' }).click();
  const { token } = await createClient(apiUrl).post('/dev/sessions', {
    email: 'driver@example.com',
  });
  const getStatus = async () =>
    (await createClient(apiUrl, token).get('/driver/work')).shift?.status;
  await expect.poll(getStatus).toBe('en_route');

  await pressControl(page, 'Cut the connection');
  await pressControl(page, 'Jump to load');
  await expect(page.getByRole('radio', { name: 'On-Site' })).toBeChecked();
  await expect(page.getByRole('button', { name: /^No connection/ })).toBeVisible();
  expect(await getStatus()).toBe('en_route');

  await pressControl(page, 'Restore the connection');
  await expect.poll(getStatus).toBe('on_site');

  await pressControl(page, 'Drive to dump');
  await expect.poll(getStatus, { timeout: 60_000 }).toBe('en_route');
});
