import type { Coordinates } from '@/domain/coordinates';
import type { Fix } from '@/domain/fixFilter';

export type LocationIssue = 'denied' | 'turned_off' | 'approximate' | 'background_denied';

export interface LocationAccess {
  /** The most serious obstacle to tracking, if any. */
  issue: LocationIssue | null;
  /** Whether a system prompt can resolve `issue`; otherwise only the system settings can. */
  canPrompt: boolean;
}

export type FixHandler = (fixes: Fix[]) => Promise<void>;

export interface LocationService {
  /** Asks for foreground permission and returns one position, or null when there is none. */
  getCurrentPosition(): Promise<Coordinates | null>;
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  openSettings(issue: LocationIssue): Promise<void>;
  /** Sets the receiver of tracked fixes. It also runs with no screen mounted. */
  setFixHandler(handler: FixHandler): void;
  /** Starts tracking, or revives it. Android refuses this while the app is in the background. */
  startTracking(): Promise<void>;
  stopTracking(): Promise<void>;
}
