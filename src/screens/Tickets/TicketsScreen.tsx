import type { StaticScreenProps } from '@react-navigation/native';

import type { CalendarDate } from '@/domain/dates';

import { TicketBrowser } from './components/TicketBrowser';
import type { TicketView } from './ticketQuery';

type TicketsParams = {
  projectId?: string;
  fleetCompanyId?: string;
  view?: TicketView;
  startDate?: CalendarDate;
  endDate?: CalendarDate;
};

export function TicketsScreen({ route }: StaticScreenProps<TicketsParams>) {
  const { projectId, fleetCompanyId, view, startDate, endDate } = route.params ?? {};
  const dates = startDate && endDate ? { start: startDate, end: endDate } : undefined;
  return (
    <TicketBrowser
      projectId={projectId}
      initialView={view ?? (fleetCompanyId ? 'all' : 'submitted')}
      initialSelection={{ fleetCompanyId, dates }}
    />
  );
}
