import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function ReportsScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="Reports">{null}</Screen>;
}
