import { TicketDetailScreen } from '@/screens/TicketDetail/TicketDetailScreen';
import { TicketPhotoScreen } from '@/screens/TicketDetail/TicketPhotoScreen';
import { TicketTrailScreen } from '@/screens/TicketDetail/TicketTrailScreen';
import { OfficeEntryScreen } from '@/screens/TicketForm/OfficeEntryScreen';
import { TicketCorrectionScreen } from '@/screens/TicketForm/TicketCorrectionScreen';
import { TicketsScreen } from '@/screens/Tickets/TicketsScreen';

export const ticketRoutes = {
  Tickets: { screen: TicketsScreen, linking: 'tickets' },
  TicketDetail: { screen: TicketDetailScreen, linking: 'tickets/:ticketId' },
  TicketPhoto: { screen: TicketPhotoScreen, linking: 'tickets/:ticketId/photo' },
  TicketTrail: { screen: TicketTrailScreen, linking: 'tickets/:ticketId/trail' },
  TicketCorrection: { screen: TicketCorrectionScreen, linking: 'tickets/:ticketId/correction' },
  OfficeEntry: { screen: OfficeEntryScreen, linking: 'office-entry' },
};
