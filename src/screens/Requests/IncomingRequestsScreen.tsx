import { Screen } from '@/components/shared/Screen';

export function IncomingRequestsScreen() {
  return (
    <Screen isTopLevel title="IncomingRequests">
      {null}
    </Screen>
  );
}
