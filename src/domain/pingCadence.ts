import { getDistanceM } from './coordinates';
import type { Fix } from './fixFilter';

const MOVING_INTERVAL_MS = 15_000;
const STATIONARY_INTERVAL_MS = 60_000;
/** Fixes 5 s apart arrive slightly early at times, which must not stretch 15 s to 20 s. */
const TIMING_TOLERANCE_MS = 500;
const MIN_MOVEMENT_M = 25;

/** Whether the accepted `fix` becomes a ping, given the fix of the previous ping. */
export function isPingDue(lastPing: Fix | null, fix: Fix): boolean {
  if (!lastPing || fix.at < lastPing.at) return true;
  const isMoving = getDistanceM(lastPing, fix) > Math.max(MIN_MOVEMENT_M, fix.accuracyM ?? 0);
  const intervalMs = isMoving ? MOVING_INTERVAL_MS : STATIONARY_INTERVAL_MS;
  return fix.at - lastPing.at >= intervalMs - TIMING_TOLERANCE_MS;
}
