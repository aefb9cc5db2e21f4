import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardSheet } from './DiscardSheet';

/**
 * Asks before leaving a form. `hasUnsavedInput` must be false by the time a successful save
 * navigates, so pass `isDirty && !isSaving`.
 */
export function DiscardGuard({ hasUnsavedInput }: { hasUnsavedInput: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
