import type { Coordinates } from '@/domain/coordinates';

export interface LocationService {
  /** Asks for foreground permission and returns one position, or null when there is none. */
  getCurrentPosition(): Promise<Coordinates | null>;
}
