import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useStore } from 'zustand';

import type { Situation } from '@/domain/ticketOperations';
import { getSituation, type DriverState } from '@/store/driver';
import type { DriverEngine } from '@/sync/driverEngine';

import { useNow } from './useNow';
import { useRuntime } from './useRuntime';

const CLOCK_INTERVAL_MS = 10_000;

export function useDriver<Value>(select: (state: DriverState) => Value): Value {
  return useStore(useRuntime().driver.store, select);
}

/** The driver's work in the shape of a query, for QueryView. Cached work hides a failed fetch. */
export function useWorkQuery() {
  const { driver } = useRuntime();
  const work = useDriver((state) => (state.confirmedWork ? state.work : undefined));
  const error = useDriver((state) => (state.confirmedWork ? null : state.syncError));
  return { data: work, error, refetch: driver.refresh };
}

export function useSituation(): Situation {
  const work = useDriver((state) => state.work);
  const presence = useDriver((state) => state.presence);
  const clockTime = useNow(CLOCK_INTERVAL_MS);
  // The clock ticks less often than fixes and taps arrive.
  const now = Math.max(clockTime, presence.filter.lastFix?.at ?? 0, work.shift?.status.at ?? 0);
  return getSituation({ work, presence }, now);
}

/**
 * Runs a driver action with haptic feedback. A second call is ignored while one is being stored,
 * and a failed write shows a toast. `runAction` resolves to whether the action was saved.
 */
export function useDriverAction() {
  const { t } = useTranslation();
  const { driver, services } = useRuntime();
  const isInFlight = useRef(false);
  const [isSaving, setIsSaving] = useState(false);

  async function runAction(action: (driver: DriverEngine) => Promise<unknown>): Promise<boolean> {
    if (isInFlight.current) return false;
    isInFlight.current = true;
    setIsSaving(true);
    try {
      await action(driver);
      services.haptics.playSuccess();
      return true;
    } catch {
      services.haptics.playError();
      toast.error(t('driver.saveFailed'));
      return false;
    } finally {
      isInFlight.current = false;
      setIsSaving(false);
    }
  }

  return { runAction, isSaving };
}
