import type { Coordinates } from '@/domain/coordinates';
import type { FixHandler, LocationIssue, LocationService } from '@/services/location/types';

const FIX_INTERVAL_MS = 1000;
const ACCURACY_M = 8;
// End-to-end tests set this key to a LocationIssue.
const ISSUE_KEY = 'dev.locationIssue';

let position: Coordinates | null = null;

/** Puts the preview's truck at `coordinates`. A jump counts after three fixes, as on a phone. */
export function movePreviewTruck(coordinates: Coordinates): void {
  position = coordinates;
}

export function getPreviewTruckPosition(): Coordinates | null {
  return position;
}

export function getPreviewLocationIssue(): LocationIssue | null {
  return localStorage.getItem(ISSUE_KEY) as LocationIssue | null;
}

/** Simulates a permission state; null grants everything. */
export function setPreviewLocationIssue(issue: LocationIssue | null): void {
  if (issue) localStorage.setItem(ISSUE_KEY, issue);
  else localStorage.removeItem(ISSUE_KEY);
  // The app reads permissions again when it returns to the foreground.
  document.dispatchEvent(new Event('visibilitychange'));
}

/** Follows the browser's position where the site already has that permission. It never prompts. */
async function followBrowserPosition(): Promise<void> {
  const permission = await navigator.permissions.query({ name: 'geolocation' });
  if (permission.state !== 'granted') return;
  navigator.geolocation.watchPosition(({ coords }) =>
    movePreviewTruck({ lat: coords.latitude, lng: coords.longitude }),
  );
}

export function createPreviewLocation(): LocationService {
  let handleFixes: FixHandler | undefined;
  let timer: ReturnType<typeof setInterval> | undefined;
  void followBrowserPosition();

  function emitFix(): void {
    const issue = getPreviewLocationIssue();
    if (!position || (issue && issue !== 'background_denied')) return;
    void handleFixes?.([{ ...position, at: Date.now(), accuracyM: ACCURACY_M }]);
  }

  return {
    getCurrentPosition: async () => position,
    async getAccess() {
      const issue = getPreviewLocationIssue();
      return { issue, canPrompt: issue === 'background_denied' };
    },
    async requestForegroundPermission() {},
    requestBackgroundPermission: async () => setPreviewLocationIssue(null),
    openSettings: async () => setPreviewLocationIssue(null),
    setFixHandler: (handler) => void (handleFixes = handler),
    startTracking: async () => void (timer ??= setInterval(emitFix, FIX_INTERVAL_MS)),
    async stopTracking() {
      clearInterval(timer);
      timer = undefined;
    },
  };
}
