import { TicketBrowser } from './components/TicketBrowser';

export function FleetTicketsScreen() {
  return <TicketBrowser isTopLevel initialView="all" initialSelection={{}} />;
}
