import type { PushService } from '@/services/push/types';

export function createFakePush(): PushService {
  return {};
}
