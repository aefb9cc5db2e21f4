import type { PhotoService } from '@/services/photos/types';

export function createPreviewPhotos(): PhotoService {
  return {};
}
