import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function ProjectFleetsScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="ProjectFleets">{null}</Screen>;
}
