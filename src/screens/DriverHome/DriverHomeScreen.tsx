import { Screen } from '@/components/shared/Screen';

export function DriverHomeScreen() {
  return (
    <Screen isTopLevel title="DriverHome">
      {null}
    </Screen>
  );
}
