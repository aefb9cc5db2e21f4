import { skipToken, useQuery, type QueryMeta } from '@tanstack/react-query';

import { getData, type Schemas } from '@/services/api/client';

import { usePagedQuery } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS, useProjectRooms } from './useRealtime';
import { useApi } from './useRuntime';

const meta: QueryMeta = { refetchOn: ['request:changed', 'assignment:changed'] };
const LIVE_OPTIONS = { meta, refetchInterval: LIVE_REFETCH_INTERVAL_MS };

/** The requests of one project, or without `projectId` all that the user may see. */
export function useRequests(view: Schemas['RequestView'], projectId?: string) {
  const api = useApi();
  useProjectRooms(projectId ? [projectId] : []);
  return usePagedQuery({
    queryKey: ['requests', view, projectId],
    fetchPage: (cursor) =>
      getData(api.GET('/truck-requests', { params: { query: { view, projectId, cursor } } })),
    ...LIVE_OPTIONS,
  });
}

export function useRequestCounts(projectId?: string) {
  const api = useApi();
  return useQuery({
    queryKey: ['requestCounts', projectId],
    queryFn: () => getData(api.GET('/truck-requests/counts', { params: { query: { projectId } } })),
    ...LIVE_OPTIONS,
  });
}

/** One request with its trucks. Nothing is fetched without `requestId`. */
export function useRequest(requestId: string | undefined) {
  const api = useApi();
  const fetchRequest = (request_id: string) =>
    getData(api.GET('/truck-requests/{request_id}', { params: { path: { request_id } } }));
  const query = useQuery({
    queryKey: ['request', requestId],
    queryFn: requestId ? () => fetchRequest(requestId) : skipToken,
    ...LIVE_OPTIONS,
  });
  useProjectRooms(query.data ? [query.data.projectId] : []);
  return query;
}

/** The dispatcher's trucks and drivers, with their bookings on the request's date. */
export function useAssignmentCandidates(requestId: string) {
  const api = useApi();
  const params = { path: { request_id: requestId } };
  return useQuery({
    queryKey: ['assignmentCandidates', requestId],
    queryFn: () => getData(api.GET('/truck-requests/{request_id}/candidates', { params })),
    meta,
  });
}
