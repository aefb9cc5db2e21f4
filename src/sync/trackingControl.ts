import type { LocationService } from '@/services/location/types';
import { createMutex } from '@/utils/mutex';

import type { DriverAccount } from './driverAccount';

/** Keeps the location service running exactly while the signed-in user is on shift. */
export function createTrackingControl(
  location: LocationService,
  getAccount: () => DriverAccount | null,
) {
  const runExclusively = createMutex();

  async function applyTracking(): Promise<void> {
    const account = getAccount();
    if (!account) return location.stopTracking();
    const access = await location.getAccess();
    const isOnShift = await account.runTask(async () => !!account.store.getState().work.shift);

    const hasChanged = access.issue !== account.store.getState().locationAccess?.issue;
    account.store.setState({ locationAccess: access });
    if (!isOnShift) return location.stopTracking();
    if (hasChanged) void account.flush();
    if (access.issue !== 'denied' && access.issue !== 'turned_off') await location.startTracking();
  }

  /**
   * Reads the permissions, then starts, revives or stops the service. A start that the system
   * refuses shows as a missing fix, and is tried again at the next call.
   */
  function updateTracking(): Promise<void> {
    return runExclusively(applyTracking).catch(() => {});
  }

  /** Shows the system prompt for the present issue, or the settings where no prompt can help. */
  async function resolveLocationIssue(): Promise<void> {
    const { issue, canPrompt } = await location.getAccess();
    if (issue && !canPrompt) await location.openSettings(issue);
    else if (issue === 'denied') await location.requestForegroundPermission();
    else if (issue === 'background_denied') await location.requestBackgroundPermission();
    await updateTracking();
  }

  async function requestForegroundAccess(): Promise<void> {
    const { issue, canPrompt } = await location.getAccess();
    if (issue === 'denied' && canPrompt) await location.requestForegroundPermission();
    await updateTracking();
  }

  return { updateTracking, resolveLocationIssue, requestForegroundAccess };
}
