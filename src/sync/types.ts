import type { Schemas } from '@/services/api/client';
import type { ApiError } from '@/services/api/errors';
import type { Services } from '@/services/services';

export type EngineServices = Pick<
  Services,
  'apiUrl' | 'fetch' | 'realtime' | 'connectivity' | 'storage' | 'location' | 'photos' | 'createId'
>;

export interface EngineOptions {
  /** The phone's clock, in epoch milliseconds. */
  getNow: () => number;
  requestTimeoutMs: number;
  photoTimeoutMs: number;
  minRetryDelayMs: number;
  maxRetryDelayMs: number;
}

export const DEFAULT_ENGINE_OPTIONS: EngineOptions = {
  getNow: () => Date.now(),
  // Android ends a location task after 15 s.
  requestTimeoutMs: 10_000,
  photoTimeoutMs: 45_000,
  minRetryDelayMs: 1000,
  maxRetryDelayMs: 30_000,
};

/** How one user's queue reaches the session. */
export interface Credentials {
  /** Returns this user's token, or null while the queue must pause. */
  getToken(): string | null;
  /** False during a removed driver's late upload, which may write but not read. */
  isSignedIn(): boolean;
  onUnauthorized(token: string, error: ApiError): void;
  onLateUploadRefused(): void;
  deliverNotifications(notifications: Schemas['NotificationOut'][]): Promise<void>;
}
