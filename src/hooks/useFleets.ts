import { useQuery } from '@tanstack/react-query';

import { getData } from '@/services/api/client';

import { fetchAllPages } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS, useProjectRooms } from './useRealtime';
import { useApi } from './useRuntime';
import { useSave } from './useSave';

/**
 * A contractor's fleets, or a fleet's contractors, of every status. With `projectId`: the fleets
 * that are on that project or have worked on it.
 */
export function useFleetLinks(projectId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['fleetLinks', projectId],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/fleet-links', { params: { query: { projectId, cursor } } })),
      ),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
  });
}

export function useFleetLink(fleetLinkId: string) {
  const api = useApi();
  const query = useQuery({
    queryKey: ['fleetLink', fleetLinkId],
    queryFn: () =>
      getData(api.GET('/fleet-links/{link_id}', { params: { path: { link_id: fleetLinkId } } })),
    refetchInterval: LIVE_REFETCH_INTERVAL_MS,
    meta: { refetchOn: ['ticket:changed', 'assignment:changed'] },
  });
  useProjectRooms(query.data?.projectIds ?? []);
  return query;
}

/** A dispatcher's own trucks, or those that were assigned to a contractor's projects. */
export function useTrucks(fleetCompanyId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['trucks', fleetCompanyId],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/trucks', { params: { query: { fleetCompanyId, cursor } } })),
      ),
  });
}

/** Every rate of one fleet on one project, the latest first. */
export function useRateHistory(projectId: string, fleetCompanyId: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['rates', projectId, fleetCompanyId],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/rates', { params: { query: { projectId, fleetCompanyId, cursor } } })),
      ),
  });
}

/** Saves the ids of all the projects that a fleet works on. */
export function useSaveFleetProjects(fleetLinkId: string, onSuccess?: () => void) {
  const api = useApi();
  return useSave({
    request: (projectIds: string[]) =>
      getData(
        api.PUT('/fleet-links/{link_id}/projects', {
          params: { path: { link_id: fleetLinkId } },
          body: { projectIds },
        }),
      ),
    onSuccess,
  });
}
