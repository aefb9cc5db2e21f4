import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function LiveMapScreen(
  _props: StaticScreenProps<{ projectId: string; status?: string; truckId?: string }>,
) {
  return <Screen title="LiveMap">{null}</Screen>;
}
