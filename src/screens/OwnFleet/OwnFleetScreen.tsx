import { Screen } from '@/components/shared/Screen';

export function OwnFleetScreen() {
  return (
    <Screen isTopLevel title="OwnFleet">
      {null}
    </Screen>
  );
}
