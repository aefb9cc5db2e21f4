import type { ImageProps } from 'expo-image';
import { useMemo } from 'react';

import { useServices } from '@/hooks/useRuntime';
import { useSession } from '@/hooks/useSession';

/** Returns the Image props of a ticket's photo, which is never written to the disk cache. */
export function usePhotoProps(ticketId: string): Pick<ImageProps, 'source' | 'cachePolicy'> {
  const { apiUrl } = useServices();
  const token = useSession((state) => state.token);
  const source = useMemo(
    () => ({
      uri: `${apiUrl}/tickets/${encodeURIComponent(ticketId)}/photo`,
      headers: { Authorization: `Bearer ${token}` },
    }),
    [apiUrl, ticketId, token],
  );
  return { source, cachePolicy: 'memory' };
}
