import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { startDevServer } from '../support/processes';
import type { Account } from '../support/scenario';

// Messages of the browser and of libraries, which our code cannot prevent.
const FOREIGN_MESSAGES = [
  /Failed to load resource/,
  /WebSocket connection to .* failed/,
  /GL Driver Message/,
  /\[Reanimated\] Couldn't load entering\/exiting animation/,
  /props\.pointerEvents is deprecated/,
  /"shadow\*" style props are deprecated/,
];

/** Opens the app in its own browser context, signed in as `account` unless that is null. */
type OpenApp = (
  account: Account | null,
  path?: string,
  options?: BrowserContextOptions,
) => Promise<Page>;

/** The setup of a test causes notifications, whose banners would cover the screen at launch. */
async function acknowledgeNotifications(account: Account) {
  const { items } = await account.get('/notifications');
  const notificationIds = items.map(({ id }: { id: string }) => id);
  if (items.length) await account.post('/notifications/acknowledge', { notificationIds });
}

/** Gives the page a phone's status bar and, on a tall screen, its home indicator. */
async function emulateSafeArea(page: Page) {
  const isTall = (page.viewportSize()?.height ?? 0) > 700;
  const insets = isTall ? { top: 47, bottom: 34 } : { top: 24, bottom: 0 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

export const test = base.extend<{ openApp: OpenApp }, { apiUrl: string; serverFlags: string[] }>({
  serverFlags: [['--temporary'], { scope: 'worker', option: true }],

  apiUrl: [
    async ({ serverFlags }, use) => {
      const server = await startDevServer({ flags: serverFlags });
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],

  async openApp({ browser, apiUrl }, use) {
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await use(async (account, path = '/', options = {}) => {
      if (account) await acknowledgeNotifications(account);
      const origin = process.env.PREVIEW_URL ?? '';
      const items = {
        'dev.apiUrl': apiUrl,
        'dev.hideControls': 'true',
        ...(account && {
          'session.token': account.token,
          'session.user': JSON.stringify(account.user),
        }),
      };
      const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin, localStorage }] },
        ...options,
      });
      contexts.push(context);
      // Metro's sockets would reload the page when a file changes or the network returns.
      await context.routeWebSocket(/\/(hot|message)$/, () => {});

      const page = await context.newPage();
      await emulateSafeArea(page);
      page.on('pageerror', (error) => loggedProblems.push(String(error.stack)));
      page.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type());
        if (isProblem && !FOREIGN_MESSAGES.some((pattern) => pattern.test(message.text()))) {
          loggedProblems.push(message.text());
        }
      });
      await page.goto(origin + path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(loggedProblems).toEqual([]);
  },
});

export { expect };
