import { useNow } from './useNow';

const CHECK_INTERVAL_MS = 60_000;

export function useIsExpired(expiresAt: string | undefined): boolean {
  const now = useNow(CHECK_INTERVAL_MS);
  return expiresAt !== undefined && Date.parse(expiresAt) <= now;
}
