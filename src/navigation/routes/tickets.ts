import { TicketsScreen } from '@/screens/Tickets/TicketsScreen';
import { TicketDetailScreen } from '@/screens/TicketDetail/TicketDetailScreen';

export const ticketRoutes = {
  Tickets: { screen: TicketsScreen, linking: 'tickets' },
  TicketDetail: { screen: TicketDetailScreen, linking: 'tickets/:ticketId' },
};
