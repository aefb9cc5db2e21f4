import type { StaticScreenProps } from '@react-navigation/native';

import { Screen } from '@/components/shared/Screen';

export function JoinContractorScreen(
  _props: StaticScreenProps<{ inviteCode?: string } | undefined>,
) {
  return <Screen title="JoinContractor">{null}</Screen>;
}
