import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function TeamScreen(_props: StaticScreenProps<undefined>) {
  return <Screen title="Team">{null}</Screen>;
}
