import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/shared/Screen';

import { InviteChoices } from './components/InviteChoices';
import { LinkedInvite } from './components/LinkedInvite';

/** With `inviteCode` it answers an invite link; without, a dispatcher picks or types an invite. */
export function JoinContractorScreen({
  route,
}: StaticScreenProps<{ inviteCode?: string } | undefined>) {
  const { t } = useTranslation();
  const inviteCode = route.params?.inviteCode;

  if (!inviteCode) return <InviteChoices />;
  return (
    <Screen title={t('settings.join.linkTitle')}>
      <LinkedInvite inviteCode={inviteCode} />
    </Screen>
  );
}
