import type { TruckStatus } from '@/domain/truckStatus';
import { useNow } from '@/hooks/useNow';
import { useCachedTruckStatuses, type TruckScope } from '@/hooks/useTruckStatuses';

// "No signal" and long waits follow from the time alone, without an event.
const CLOCK_INTERVAL_MS = 5000;
const NO_TRUCKS: TruckStatus[] = [];

/** Renders the caller at every ping. */
export function useLiveTrucks(projectId: TruckScope) {
  return { trucks: useCachedTruckStatuses(projectId) ?? NO_TRUCKS, now: useNow(CLOCK_INTERVAL_MS) };
}

/** Renders the caller at a ping only when the result of `summarize` changes. */
export function useTruckSummary<Summary>(
  projectId: TruckScope,
  summarize: (trucks: TruckStatus[], now: number) => Summary,
): Summary {
  const now = useNow(CLOCK_INTERVAL_MS);
  const summary = useCachedTruckStatuses(projectId, (trucks) => summarize(trucks, now));
  return summary ?? summarize(NO_TRUCKS, now);
}
