import { Screen } from '@/components/shared/Screen';

export function FleetsScreen() {
  return (
    <Screen isTopLevel title="Fleets">
      {null}
    </Screen>
  );
}
