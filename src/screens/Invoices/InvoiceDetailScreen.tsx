import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function InvoiceDetailScreen(_props: StaticScreenProps<{ invoiceId: string }>) {
  return <Screen title="InvoiceDetail">{null}</Screen>;
}
