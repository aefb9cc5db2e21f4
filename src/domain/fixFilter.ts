import { getDistanceM, type Coordinates } from './coordinates';

export interface Fix extends Coordinates {
  /** Epoch milliseconds. */
  at: number;
  accuracyM: number | null;
  mocked?: boolean;
}

export interface FixFilter {
  lastFix: Fix | null;
  /** The latest accepted fix with an earlier time than `lastFix`. */
  previousFix: Fix | null;
  /** The latest consecutive rejected fixes that agree with each other. */
  outliers: Fix[];
}

export const EMPTY_FIX_FILTER: FixFilter = { lastFix: null, previousFix: null, outliers: [] };

const MAX_ACCURACY_M = 100;
const MAX_SPEED_MPS = 55;
/** This many agreeing outliers show that `lastFix` was the wrong one, in position or in time. */
const RECOVERY_FIX_COUNT = 3;

function isUsableFix({ lat, lng, at, accuracyM }: Fix): boolean {
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isOnEarth && Number.isFinite(at) && (accuracyM ?? 0) <= MAX_ACCURACY_M;
}

function isReachable(from: Fix, to: Fix): boolean {
  const elapsedS = (to.at - from.at) / 1000;
  const minimumDistanceM = getDistanceM(from, to) - (from.accuracyM ?? 0) - (to.accuracyM ?? 0);
  return elapsedS > 0 && minimumDistanceM <= MAX_SPEED_MPS * elapsedS;
}

/** Returns the next filter state. `fix` is accepted when it is that state's `lastFix`. */
export function filterFix(filter: FixFilter, fix: Fix): FixFilter {
  if (!isUsableFix(fix)) return filter;
  // Fixes that share a time say nothing of the speed between them.
  const reference = fix.at === filter.lastFix?.at ? filter.previousFix : filter.lastFix;
  if (!reference || isReachable(reference, fix)) {
    return { lastFix: fix, previousFix: reference, outliers: [] };
  }

  const lastOutlier = filter.outliers.at(-1);
  const outliers = lastOutlier && isReachable(lastOutlier, fix) ? [...filter.outliers, fix] : [fix];
  if (outliers.length < RECOVERY_FIX_COUNT) return { ...filter, outliers };
  return { lastFix: fix, previousFix: lastOutlier ?? null, outliers: [] };
}
