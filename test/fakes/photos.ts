import type { PhotoService } from '@/services/photos/types';

export function createFakePhotos(): PhotoService {
  return {};
}
