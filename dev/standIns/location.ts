import type { LocationService } from '@/services/location/types';

export function createPreviewLocation(): LocationService {
  return { getCurrentPosition: async () => null };
}
