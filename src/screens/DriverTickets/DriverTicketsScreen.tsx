import { Screen } from '@/components/shared/Screen';

export function DriverTicketsScreen() {
  return (
    <Screen isTopLevel title="DriverTickets">
      {null}
    </Screen>
  );
}
