import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function ProjectRequestsScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="ProjectRequests">{null}</Screen>;
}
