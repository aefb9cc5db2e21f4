import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function TicketDetailScreen(_props: StaticScreenProps<{ ticketId: string }>) {
  return <Screen title="TicketDetail">{null}</Screen>;
}
