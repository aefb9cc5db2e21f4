import { Screen } from '@/components/shared/Screen';

export function FleetTicketsScreen() {
  return (
    <Screen isTopLevel title="FleetTickets">
      {null}
    </Screen>
  );
}
