import { useDriver, useSituation } from './useDriver';

export type TrackingState = 'active' | 'searching' | 'blocked' | 'offShift';

/** Judges tracking by the age of the last fix, since a registered task may deliver nothing. */
export function useTrackingState(): TrackingState {
  const { work, fix } = useSituation();
  const issue = useDriver((state) => state.locationAccess?.issue);
  if (!work.shift) return 'offShift';
  if (issue && issue !== 'background_denied') return 'blocked';
  return fix ? 'active' : 'searching';
}
