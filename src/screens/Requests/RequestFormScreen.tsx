import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function RequestFormScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="RequestForm">{null}</Screen>;
}
