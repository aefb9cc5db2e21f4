import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function FleetDetailScreen(_props: StaticScreenProps<{ fleetLinkId: string }>) {
  return <Screen title="FleetDetail">{null}</Screen>;
}
