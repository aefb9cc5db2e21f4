import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function ProjectDashboardScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="ProjectDashboard">{null}</Screen>;
}
