import type { PhotoService } from './types';

export function createDevicePhotos(): PhotoService {
  return {};
}
