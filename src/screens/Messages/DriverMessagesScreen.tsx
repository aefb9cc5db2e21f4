import { Screen } from '@/components/shared/Screen';

export function DriverMessagesScreen() {
  return (
    <Screen isTopLevel title="DriverMessages">
      {null}
    </Screen>
  );
}
