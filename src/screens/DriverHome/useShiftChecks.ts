import { useEffect } from 'react';

import { useRuntime } from '@/hooks/useRuntime';
import { useTrackingState } from '@/hooks/useTrackingState';

const REFETCH_INTERVAL_MS = 5 * 60_000;
const TRACKING_CHECK_INTERVAL_MS = 60_000;

/** While the app is open, makes up for lost events and revives tracking that has gone silent. */
export function useShiftChecks(): void {
  const { driver } = useRuntime();
  const trackingState = useTrackingState();
  const isSilent = trackingState === 'searching' || trackingState === 'blocked';

  useEffect(() => {
    const timer = setInterval(() => void driver.refresh(), REFETCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [driver]);

  useEffect(() => {
    if (!isSilent) return;
    const timer = setInterval(() => void driver.updateTracking(), TRACKING_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [driver, isSilent]);
}
