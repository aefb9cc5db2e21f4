import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function RequestDetailScreen(_props: StaticScreenProps<{ requestId: string }>) {
  return <Screen title="RequestDetail">{null}</Screen>;
}
