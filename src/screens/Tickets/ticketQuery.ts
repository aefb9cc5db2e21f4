import type { DateRange } from '@/domain/dates';
import type { Ticket, TicketFilters } from '@/hooks/useTickets';

export const TICKET_VIEWS = [
  'submitted',
  'approved',
  'disputed',
  'all',
  'open',
  'invoiced',
] as const;

export type TicketView = (typeof TICKET_VIEWS)[number];

/** What the filter sheet sets. */
export interface FilterSelection {
  dates?: DateRange;
  fleetCompanyId?: string;
  truckId?: string;
  isFlaggedOnly?: boolean;
}

export function toTicketFilters(selection: FilterSelection): TicketFilters {
  return {
    startDate: selection.dates?.start,
    endDate: selection.dates?.end,
    fleetCompanyId: selection.fleetCompanyId,
    truckId: selection.truckId,
    flagged: selection.isFlaggedOnly || undefined,
  };
}

export function getViewStates(view: TicketView): Ticket['state'][] | undefined {
  return view === 'all' ? undefined : [view];
}
