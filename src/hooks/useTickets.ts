import { keepPreviousData, useQuery } from '@tanstack/react-query';

import type { CalendarDate } from '@/domain/dates';
import { getData, type Schemas } from '@/services/api/client';
import type { operations } from '@/services/api/schema';

import { fetchAllPages, usePagedQuery } from './usePagedQuery';
import { LIVE_REFETCH_INTERVAL_MS } from './useRealtime';
import { useApi } from './useRuntime';

export type Ticket = Schemas['TicketOut'];
export type TicketDetail = Schemas['TicketDetailOut'];
export type TicketFilters = NonNullable<operations['count_tickets']['parameters']['query']>;

const LIVE_OPTIONS = {
  meta: { refetchOn: ['ticket:changed' as const] },
  refetchInterval: LIVE_REFETCH_INTERVAL_MS,
};

export function useTickets(filters: TicketFilters) {
  const api = useApi();
  return usePagedQuery({
    ...LIVE_OPTIONS,
    queryKey: ['tickets', 'list', filters],
    fetchPage: (cursor) =>
      getData(api.GET('/tickets', { params: { query: { ...filters, cursor } } })),
  });
}

export function getTicketQueryKey(ticketId: string) {
  return ['tickets', 'detail', ticketId];
}

export function useTicket(ticketId: string) {
  const api = useApi();
  return useQuery({
    ...LIVE_OPTIONS,
    queryKey: getTicketQueryKey(ticketId),
    queryFn: () =>
      getData(api.GET('/tickets/{ticket_id}', { params: { path: { ticket_id: ticketId } } })),
  });
}

export function useTicketCounts(filters: TicketFilters) {
  const api = useApi();
  return useQuery({
    ...LIVE_OPTIONS,
    queryKey: ['tickets', 'counts', filters],
    queryFn: () => getData(api.GET('/tickets/counts', { params: { query: filters } })),
    placeholderData: keepPreviousData,
  });
}

/** Returns the totals of each day from `startDate` on, or nothing while that is undefined. */
export function useTicketDayTotals(filters: TicketFilters, startDate: CalendarDate | undefined) {
  const api = useApi();
  const query = { ...filters, startDate };
  return useQuery({
    ...LIVE_OPTIONS,
    queryKey: ['tickets', 'dayTotals', query],
    enabled: startDate !== undefined,
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(api.GET('/tickets/day-totals', { params: { query: { ...query, cursor } } })),
      ),
  });
}

/** Fetches once per mount, so that a reviewer approves exactly the tickets that were counted. */
export function useVerifiedTickets(filters: TicketFilters) {
  const api = useApi();
  return useQuery({
    queryKey: ['tickets', 'verified', filters],
    queryFn: () => getData(api.GET('/tickets/verified', { params: { query: filters } })),
    staleTime: 'static',
    gcTime: 0,
  });
}

export function useTicketFilterOptions(projectId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['tickets', 'filterOptions', projectId],
    queryFn: () =>
      getData(api.GET('/tickets/filter-options', { params: { query: { projectId } } })),
  });
}

/** Returns the assignments of `date` that an office entry may name. */
export function useTicketAssignments(date: CalendarDate, projectId: string | undefined) {
  const api = useApi();
  return useQuery({
    queryKey: ['tickets', 'assignments', date, projectId],
    queryFn: () =>
      fetchAllPages((cursor) =>
        getData(
          api.GET('/tickets/assignments', { params: { query: { date, projectId, cursor } } }),
        ),
      ),
  });
}
