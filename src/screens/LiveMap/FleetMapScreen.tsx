import { Screen } from '@/components/shared/Screen';

export function FleetMapScreen() {
  return (
    <Screen isTopLevel title="FleetMap">
      {null}
    </Screen>
  );
}
