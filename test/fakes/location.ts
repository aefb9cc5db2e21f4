import type { Coordinates } from '@/domain/coordinates';
import type { Fix } from '@/domain/fixFilter';
import type {
  FixHandler,
  LocationAccess,
  LocationIssue,
  LocationService,
} from '@/services/location/types';

export class FakeLocation implements LocationService {
  access: LocationAccess = { issue: null, canPrompt: false };
  /** What the user's answer to the next permission prompt leaves in `access`. */
  accessAfterPrompt: LocationAccess = { issue: null, canPrompt: false };
  currentPosition: Coordinates | null = null;
  isTracking = false;
  readonly openedSettings: LocationIssue[] = [];
  private handler: FixHandler = async () => {};

  /** Runs the location task with `fixes`, and resolves when the task would end. */
  deliverFixes(...fixes: Fix[]) {
    return this.handler(fixes);
  }

  getCurrentPosition = async () => this.currentPosition;
  getAccess = async () => this.access;
  requestForegroundPermission = async () => void (this.access = this.accessAfterPrompt);
  requestBackgroundPermission = this.requestForegroundPermission;
  openSettings = async (issue: LocationIssue) => void this.openedSettings.push(issue);
  setFixHandler = (handler: FixHandler) => void (this.handler = handler);
  startTracking = async () => void (this.isTracking = true);
  stopTracking = async () => void (this.isTracking = false);
}

export function createFakeLocation() {
  return new FakeLocation();
}
