import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function InvoiceListScreen(_props: StaticScreenProps<{ projectId?: string } | undefined>) {
  return <Screen title="InvoiceList">{null}</Screen>;
}
