import { useState } from 'react';

import { useServices } from './useRuntime';

/** Returns an id that lasts while the form is mounted, so that a retried save makes one record. */
export function useClientId(): string {
  const [id] = useState(useServices().createId);
  return id;
}
