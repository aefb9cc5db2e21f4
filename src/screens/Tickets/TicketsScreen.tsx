import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function TicketsScreen(
  _props: StaticScreenProps<{ projectId?: string; fleetCompanyId?: string }>,
) {
  return <Screen title="Tickets">{null}</Screen>;
}
