import { ApiError } from '@/services/api/errors';
import type { DriverStore } from '@/store/driver';

import type { Credentials, EngineOptions } from './types';
import { isRefusal } from './uploader';

/** Runs `upload` one pass at a time, and retries a failed pass with capped, jittered backoff. */
export function createScheduler(
  options: EngineOptions,
  credentials: Credentials,
  store: DriverStore,
  upload: (token: string) => Promise<void>,
) {
  let runningFlush: Promise<void> | null = null;
  let isPassRequested = false;
  let failureCount = 0;
  let retryAt = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryAt = 0;
  }

  function scheduleRetry(): void {
    const ceilingMs = Math.min(
      options.minRetryDelayMs * 2 ** failureCount,
      options.maxRetryDelayMs,
    );
    const delayMs = (ceilingMs * (1 + Math.random())) / 2;
    failureCount += 1;
    retryAt = Date.now() + delayMs;
    retryTimer = setTimeout(() => void flush(), delayMs);
  }

  async function runPass(token: string): Promise<void> {
    cancelRetry();
    const isLateUpload = !credentials.isSignedIn();
    try {
      await upload(token);
      failureCount = 0;
      store.setState({ syncError: null });
    } catch (error) {
      store.setState({ syncError: error });
      if (error instanceof ApiError && error.status === 401) {
        if (isLateUpload) credentials.onLateUploadRefused();
        else credentials.onUnauthorized(token, error);
      } else if (!isRefusal(error) && credentials.getToken()) scheduleRetry();
    }
  }

  async function runPasses(): Promise<void> {
    store.setState({ isSending: true });
    while (isPassRequested) {
      isPassRequested = false;
      const token = credentials.getToken();
      if (token) await runPass(token);
    }
    runningFlush = null;
    store.setState({ isSending: false });
  }

  /** Sends now. Resolves, and never rejects, when a pass that began after this call has ended. */
  function flush(): Promise<void> {
    isPassRequested = true;
    runningFlush ??= Promise.resolve().then(runPasses);
    return runningFlush;
  }

  /**
   * Sends unless a backoff is running, or waits for the running pass. In the background, Android
   * fires timers, the request timeouts among them, only while a location task awaits this.
   */
  async function flushIfDue(): Promise<void> {
    if (runningFlush) return runningFlush;
    const { operations, syncError } = store.getState();
    if (operations.length === 0 && !syncError) return;
    const remainingMs = retryAt - Date.now();
    // A longer wait than any backoff means that the clock was set back.
    const isDue = remainingMs <= 0 || remainingMs > options.maxRetryDelayMs;
    if (isDue) await flush();
  }

  return { flush, flushIfDue, cancelRetry };
}
