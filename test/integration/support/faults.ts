import type { Fetch } from '@/services/api/client';
import type { KeyValueStorage } from '@/services/storage/types';

import { MemoryStorage } from '../../fakes/storage';
import type { Random } from './random';

/** The probability of each fault at each call to which it applies. */
const FAULT_PROBABILITIES = {
  lostRequest: 0.03,
  lostReply: 0.03,
  serverErrorBeforeRequest: 0.02,
  serverErrorAfterRequest: 0.02,
  revokedSession: 0.015,
  failureBeforeWrite: 0.03,
  failureAfterWrite: 0.03,
  crashAtRequest: 0.015,
  crashAtStorageCall: 0.008,
};

type Fault = keyof typeof FAULT_PROBABILITIES;
export type FaultCounts = Record<Fault, number>;

export class InjectedStorageError extends Error {}

export function createFaultCounts() {
  const entries = Object.keys(FAULT_PROBABILITIES).map((fault) => [fault, 0]);
  return Object.fromEntries(entries) as FaultCounts;
}

/** Creates the faulty network and storage of one phone. `killApp` ends the app's process. */
export function createFaultInjector(random: Random, counts: FaultCounts, killApp: () => void) {
  let isEnabled = true;

  function shouldInject(fault: Fault) {
    const isInjected = isEnabled && random.getBoolean(FAULT_PROBABILITIES[fault]);
    if (isInjected) counts[fault] += 1;
    return isInjected;
  }

  /** The app may crash before `call` starts, or before the app receives its result. */
  async function runWithCrashes<Result>(fault: Fault, call: () => Promise<Result>) {
    if (!shouldInject(fault)) return call();
    const result = random.getBoolean(0.5) ? call() : Promise.reject<Result>(new Error('Crashed.'));
    killApp();
    return result;
  }

  async function writeWithFailures(write: () => Promise<void>) {
    if (shouldInject('failureBeforeWrite')) throw new InjectedStorageError();
    await write();
    if (shouldInject('failureAfterWrite')) throw new InjectedStorageError();
  }

  function createStorage(): KeyValueStorage {
    const storage = new MemoryStorage();
    const runCall = <Result>(call: () => Promise<Result>) =>
      runWithCrashes('crashAtStorageCall', call);
    const runWrite = (write: () => Promise<void>) => runCall(() => writeWithFailures(write));
    return {
      getItem: (key) => runCall(() => storage.getItem(key)),
      getAllKeys: () => runCall(() => storage.getAllKeys()),
      setItem: (key, value) => runWrite(() => storage.setItem(key, value)),
      removeItem: (key) => runWrite(() => storage.removeItem(key)),
    };
  }

  const createServerError = () =>
    new Response('Server error', { status: random.chooseItem([500, 502, 503, 504]) });

  /** Signs the session of `request` out, so that the server itself answers it with 401. */
  async function revokeSession(request: Request) {
    const headers = { Authorization: request.headers.get('Authorization') ?? '' };
    await fetch(new URL('/auth/sign-out', request.url), { method: 'POST', headers });
  }

  const fetchWithFailures: Fetch = async (request, init) => {
    if (shouldInject('lostRequest')) throw new TypeError('The request was lost.');
    if (shouldInject('serverErrorBeforeRequest')) return createServerError();
    if (shouldInject('revokedSession')) await revokeSession(request);
    const response = await fetch(request, init);
    if (shouldInject('lostReply')) throw new TypeError('The reply was lost.');
    return shouldInject('serverErrorAfterRequest') ? createServerError() : response;
  };

  return {
    createStorage,
    fetch: (request: Request, init: RequestInit) =>
      runWithCrashes('crashAtRequest', () => fetchWithFailures(request, init)),
    disableFaults: () => void (isEnabled = false),
  };
}
