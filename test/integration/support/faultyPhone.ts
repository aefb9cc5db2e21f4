import { partitionQueue } from '@/domain/operations';

import { DriverPhone } from '../../support/driverPhone';
import { signIn, type Account } from '../../support/scenario';
import { waitUntil } from '../../support/waitUntil';
import { createFaultInjector, InjectedStorageError, type FaultCounts } from './faults';
import type { Random } from './random';

const SHIFT_START_OFFSET_MS = 12 * 3_600_000;
const RECOVERY_TIMEOUT_MS = 180_000;

/** A phone with injected faults, whose user reopens the app and signs in again when necessary. */
export function createFaultyPhone(account: Account, random: Random, faultCounts: FaultCounts) {
  const injector = createFaultInjector(random, faultCounts, killApp);
  const phone = new DriverPhone({
    apiUrl: account.apiUrl,
    fetch: injector.fetch,
    storage: injector.createStorage(),
    secretStorage: injector.createStorage(),
    now: Date.now() - SHIFT_START_OFFSET_MS,
    minRetryDelayMs: 10,
    maxRetryDelayMs: 500,
  });
  let isAlive = true;
  let isLoaded = false;
  let onCrash = () => {};

  const isSignedIn = () => phone.session.store.getState().status === 'signedIn';
  const isReady = () => isAlive && isLoaded && isSignedIn() && !!phone.state.confirmedWork;

  function killApp() {
    phone.kill();
    isAlive = false;
    onCrash();
  }

  /** Resolves to null when an injected fault interrupts `action`. Other errors are rethrown. */
  function tryAction<Result>(action: () => Promise<Result>) {
    return new Promise<{ result: Result } | null>((resolve, reject) => {
      if (!isAlive) return resolve(null);
      onCrash = () => resolve(null);
      action().then(
        (result) => resolve({ result }),
        (error) =>
          error instanceof InjectedStorageError || !isSignedIn() ? resolve(null) : reject(error),
      );
    });
  }

  async function openApp() {
    isLoaded = false;
    if (!isAlive) {
      isAlive = true;
      phone.launch();
      await tryAction(() => phone.session.restoreSession());
    }
    if (isAlive && !isSignedIn()) {
      // The request fails while the server restarts.
      const session = await signIn(account.apiUrl, account.user.email).catch(() => null);
      if (session) await tryAction(() => phone.session.startSession(session.token, session.user));
    }
    isLoaded = !!(await tryAction(() => phone.engine.waitUntilLoaded()));
    return isReady();
  }

  /** Calls `action` once, with the app open. It must make at most one call to the engine. */
  async function runAction<Result>(action: () => Promise<Result>) {
    while (!isReady()) await waitUntil(openApp, RECOVERY_TIMEOUT_MS);
    return tryAction(action);
  }

  /** Calls `action` until no injected fault interrupts it, moving the clock between attempts. */
  async function repeatAction<Result>(action: () => Promise<Result>) {
    for (;;) {
      phone.now += random.getInteger(1000, 3000);
      const outcome = await runAction(action);
      if (outcome) return outcome.result;
    }
  }

  function setOnline(isOnline: boolean) {
    if (phone.isOffline !== isOnline) return;
    phone.isOffline = !isOnline;
    phone.connectivity.setOnline(isOnline);
  }

  /** Starts no upload, so that the engine's own triggers must drain the queue. */
  async function waitUntilSent() {
    setOnline(true);
    const isSent = async () => partitionQueue(phone.state.operations).waiting.length === 0;
    await waitUntil(async () => !!(await runAction(isSent))?.result, RECOVERY_TIMEOUT_MS);
  }

  /** Drains the queue, then restarts without faults to send what only the storage still holds. */
  async function finishUploads() {
    await waitUntilSent();
    injector.disableFaults();
    killApp();
    await waitUntilSent();
  }

  return { phone, runAction, repeatAction, setOnline, waitUntilSent, finishUploads };
}

export type FaultyPhone = ReturnType<typeof createFaultyPhone>;
