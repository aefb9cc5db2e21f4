import type { PushService } from './types';

export function createDevicePush(): PushService {
  return {};
}
