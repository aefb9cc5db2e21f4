import { useQuery } from '@tanstack/react-query';

import { getData, type Api } from '@/services/api/client';

import { fetchAllPages } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS, useProjectRooms } from './useRealtime';
import { useApi } from './useRuntime';

function fetchProjects(api: Api) {
  return fetchAllPages((cursor) =>
    getData(api.GET('/projects', { params: { query: { cursor } } })),
  );
}

/** Every project that the user may see, active and closed, by name. */
export function useProjects({ enabled = true } = {}) {
  const api = useApi();
  return useQuery({ queryKey: ['projects'], queryFn: () => fetchProjects(api), enabled });
}

/** The same projects, with counts that follow the work while `isVisible`. */
export function useLiveProjects(isVisible: boolean) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['projects', 'live'],
    queryFn: () => fetchProjects(api),
    enabled: isVisible,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['truck:status', 'ticket:changed', 'assignment:changed'] },
  });
  const liveProjects = query.data?.filter(({ status }) => isVisible && status === 'active') ?? [];
  useProjectRooms(liveProjects.map(({ id }) => id));
  return query;
}

export function useProject(projectId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['project', projectId],
    queryFn: () =>
      getData(api.GET('/projects/{project_id}', { params: { path: { project_id: projectId } } })),
  });
}

export function useDashboard(projectId: string, isVisible: boolean) {
  const api = useApi();
  useProjectRooms([projectId]);
  return useQuery({
    queryKey: ['dashboard', projectId],
    queryFn: () =>
      getData(
        api.GET('/projects/{project_id}/dashboard', {
          params: { path: { project_id: projectId } },
        }),
      ),
    enabled: isVisible,
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['ticket:changed', 'request:changed', 'assignment:changed'] },
  });
}
