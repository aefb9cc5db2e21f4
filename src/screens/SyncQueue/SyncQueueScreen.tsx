import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function SyncQueueScreen(_props: StaticScreenProps<undefined>) {
  return <Screen title="SyncQueue">{null}</Screen>;
}
