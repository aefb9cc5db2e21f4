import type { PushService } from '@/services/push/types';

export function createPreviewPush(): PushService {
  return {};
}
