import type { Coordinates } from '@/domain/coordinates';
import type { LocationIssue } from '@/services/location/types';
import type { Services } from '@/services/services';

/** The services of a phone or of the browser preview, and what the controls can simulate there. */
export interface DevPlatform {
  services: Services;
  truck: { getPosition(): Coordinates | null; setPosition(position: Coordinates): void };
  /** Absent on a phone, where permissions change in the system settings. */
  locationIssue?: { get(): LocationIssue | null; set(issue: LocationIssue | null): void };
}
