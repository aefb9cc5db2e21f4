import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';

import { usePagedQuery } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS, useProjectRooms } from './useRealtime';
import { useApi } from './useRuntime';

/** The messages that were sent on a project, the latest first. */
export function useBroadcasts(projectId: string) {
  const api = useApi();
  useProjectRooms([projectId]);
  return usePagedQuery({
    queryKey: ['broadcasts', projectId],
    fetchPage: (cursor) =>
      getData(api.GET('/broadcasts', { params: { query: { projectId, cursor } } })),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['broadcast:new', 'broadcast:read'] },
  });
}

export function useBroadcastRecipients(broadcastId: string) {
  const api = useApi();
  const params = { path: { broadcast_id: broadcastId } };
  return useQuery({
    queryKey: ['broadcastRecipients', broadcastId],
    queryFn: () => getData(api.GET('/broadcasts/{broadcast_id}/recipients', { params })),
    meta: { refetchOn: ['broadcast:read'] },
  });
}

/** How many drivers a message would reach now. */
export function useBroadcastAudience(projectId: string) {
  const api = useApi();
  const params = { path: { project_id: projectId } };
  return useQuery({
    queryKey: ['broadcastAudience', projectId],
    queryFn: () => getData(api.GET('/projects/{project_id}/broadcast-audience', { params })),
    meta: { refetchOn: ['assignment:changed'] },
  });
}
