import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function ProjectMessagesScreen(_props: StaticScreenProps<{ projectId: string }>) {
  return <Screen title="ProjectMessages">{null}</Screen>;
}
