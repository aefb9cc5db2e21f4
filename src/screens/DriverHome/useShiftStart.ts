import { useDriverAction } from '@/hooks/useDriver';
import { useRuntime } from '@/hooks/useRuntime';

/** Starts a shift and asks for location. `onAccessChecked` learns whether an issue remains. */
export function useShiftStart(onAccessChecked: (hasIssue: boolean) => void) {
  const { driver } = useRuntime();
  const { runAction, isSaving } = useDriverAction();

  async function startShift(assignmentId: string): Promise<void> {
    if (!(await runAction(() => driver.startShift(assignmentId)))) return;
    await driver.requestForegroundAccess();
    onAccessChecked(!!driver.store.getState().locationAccess?.issue);
  }

  return {
    startShift: (assignmentId: string) => void startShift(assignmentId),
    isStarting: isSaving,
  };
}
