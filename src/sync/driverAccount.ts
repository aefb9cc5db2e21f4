import { createDriverStore } from '@/store/driver';
import { createMutex } from '@/utils/mutex';

import { createCommands } from './commands';
import { createDrafts } from './drafts';
import { createQueue } from './queue';
import { createRecords } from './records';
import { createScheduler } from './scheduler';
import { createTracker } from './tracker';
import type { Credentials, EngineOptions, EngineServices } from './types';
import { createUploader } from './uploader';

/** One user's stored data on this phone, and everything that reads or sends it. */
export function createDriverAccount(
  services: EngineServices,
  options: EngineOptions,
  userId: string,
  credentials: Credentials,
) {
  const store = createDriverStore();
  const records = createRecords(services.storage, userId);
  const queue = createQueue(records, store);
  const tracker = createTracker(services, options, records, store, queue);
  const drafts = createDrafts(services.photos, records, store);
  const commands = createCommands({ ...services, ...options, store, queue, tracker, drafts });
  const uploader = createUploader(services, options, credentials, store, queue);
  const runExclusively = createMutex();
  let isLoaded = false;

  /** Runs `task` alone, once the stored data has been read. A failed read is tried again. */
  function runTask<Result>(task: () => Promise<Result>): Promise<Result> {
    return runExclusively(async () => {
      if (!isLoaded) {
        await queue.load();
        await tracker.load();
        await drafts.load();
        isLoaded = true;
      }
      return task();
    });
  }

  const scheduler = createScheduler(options, credentials, store, async (token) => {
    // A full disk must not keep the queue from draining.
    await runTask(() => tracker.endExpiredShift().catch(() => {}));
    await uploader.upload(token);
  });

  function refresh(): Promise<void> {
    uploader.markWorkStale();
    return scheduler.flush();
  }

  return { store, tracker, drafts, commands, runTask, refresh, ...scheduler };
}

export type DriverAccount = ReturnType<typeof createDriverAccount>;
