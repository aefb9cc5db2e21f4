import { Screen } from '@/components/shared/Screen';

export function InvoicesScreen() {
  return (
    <Screen isTopLevel title="Invoices">
      {null}
    </Screen>
  );
}
