import { QueryClient } from '@tanstack/react-query';

import { i18n } from '@/i18n/i18n';
import { isTransientError } from '@/services/api/errors';
import type { Services } from '@/services/services';
import { createSession } from '@/store/session';
import { createDriverEngine } from '@/sync/driverEngine';
import { startDumpReminders } from '@/sync/dumpReminders';
import { createNotificationInbox } from '@/sync/notificationInbox';

const QUERY_RETRY_COUNT = 1;

/** Creates the objects that live as long as the process, with or without a mounted screen. */
export function createRuntime(services: Services) {
  const session = createSession(services);
  const queryClient = new QueryClient({
    defaultOptions: {
      // Requests are always attempted, because the phone's view of the network is only a hint.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failureCount, error) => failureCount < QUERY_RETRY_COUNT && isTransientError(error),
      },
      mutations: { networkMode: 'always' },
    },
  });

  session.store.subscribe((state, previousState) => {
    if (state.token !== previousState.token) queryClient.clear();
    if (state.language && state.language !== previousState.language) {
      void i18n.changeLanguage(state.language);
    }
  });

  const notificationInbox = createNotificationInbox(services, session);
  const driver = createDriverEngine(services, session, notificationInbox);
  startDumpReminders(driver.store, services.push);

  return { services, session, queryClient, notificationInbox, driver };
}

export type Runtime = ReturnType<typeof createRuntime>;
