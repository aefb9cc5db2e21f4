import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { mergeTruckStatus, type TruckStatus } from '@/domain/truckStatus';
import { getData, type Api } from '@/services/api/client';

import { LIVE_REFETCH_INTERVAL_MS, useProjectRooms } from './useRealtime';
import { useApi, useServices } from './useRuntime';

const TRAIL_REFETCH_INTERVAL_MS = 15_000;

/** A project's id, or undefined for the dispatcher's whole fleet. */
export type TruckScope = string | undefined;

function getTruckStatusesKey(projectId: TruckScope) {
  return ['truckStatuses', projectId ?? 'fleet'];
}

function indexByAssignment(trucks: TruckStatus[] = []): Map<string, TruckStatus> {
  return new Map(trucks.map((truck) => [truck.assignmentId, truck]));
}

function getTruckStatusesOptions(api: Api, projectId: TruckScope) {
  return queryOptions({
    queryKey: getTruckStatusesKey(projectId),
    async queryFn({ client, queryKey }) {
      const { items } = await getData(
        projectId
          ? api.GET('/projects/{project_id}/truck-statuses', {
              params: { path: { project_id: projectId } },
            })
          : api.GET('/truck-statuses'),
      );
      const knownTrucks = indexByAssignment(client.getQueryData<TruckStatus[]>(queryKey));
      return items.map((truck) => mergeTruckStatus(knownTrucks.get(truck.assignmentId), truck));
    },
    meta: { refetchOn: ['assignment:changed'] },
  });
}

function useTruckEvents(projectId: TruckScope): void {
  const { realtime } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    const queryKey = getTruckStatusesKey(projectId);

    // Only a fetch adds a truck, so that a delayed event cannot bring back an ended shift.
    function applyUpdates(updates: TruckStatus[]): void {
      const updatesByAssignment = indexByAssignment(updates);
      queryClient.setQueryData<TruckStatus[]>(queryKey, (trucks) =>
        trucks?.map((truck) => {
          const update = updatesByAssignment.get(truck.assignmentId);
          return update ? mergeTruckStatus(truck, update) : truck;
        }),
      );
    }

    const subscriptions = [
      realtime.onEvent<TruckStatus>('truck:status', (update) => applyUpdates([update])),
      realtime.onEvent('truck:positions', applyUpdates),
    ];
    // `refetchInterval` restarts at every cache update, so a steady stream would never let it fire.
    const timer = setInterval(
      () => void queryClient.refetchQueries({ queryKey }, { cancelRefetch: false }),
      LIVE_REFETCH_INTERVAL_MS,
    );
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      clearInterval(timer);
    };
  }, [projectId, queryClient, realtime]);
}

/**
 * The trucks on shift, kept live. With `select`, the caller renders only when the selected value
 * changes. For a whole fleet, the caller joins the rooms of the trucks' projects.
 */
export function useTruckStatuses<Data = TruckStatus[]>(
  projectId: TruckScope,
  select?: (trucks: TruckStatus[]) => Data,
) {
  useProjectRooms(projectId ? [projectId] : []);
  useTruckEvents(projectId);
  return useQuery({ ...getTruckStatusesOptions(useApi(), projectId), select });
}

/** Reads what an enclosing `useTruckStatuses` keeps live, without fetching. */
export function useCachedTruckStatuses<Data = TruckStatus[]>(
  projectId: TruckScope,
  select?: (trucks: TruckStatus[]) => Data,
): Data | undefined {
  const options = getTruckStatusesOptions(useApi(), projectId);
  return useQuery({ ...options, select, enabled: false }).data;
}

/** The last hour of an assignment's positions, oldest first. */
export function useTrail(assignmentId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['trail', assignmentId],
    queryFn: assignmentId
      ? () =>
          getData(
            api.GET('/assignments/{assignment_id}/trail', {
              params: { path: { assignment_id: assignmentId } },
            }),
          )
      : skipToken,
    refetchInterval: TRAIL_REFETCH_INTERVAL_MS,
  });
}
