import CircleCheck from 'lucide-react-native/icons/circle-check';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { describeInviteRefusal } from '@/components/team/InviteCodeField';
import { useGoBack } from '@/hooks/useGoBack';
import { useUser } from '@/hooks/useSession';
import { useInvitePreview, type ReceivedInvite } from '@/hooks/useTeam';

import { useRedeemInvite } from '../useRedeemInvite';

/** The invite that a link names, and what the signed-in user can do with it. */
export function LinkedInvite({ inviteCode }: { inviteCode: string }) {
  const { t } = useTranslation();
  const { role, company } = useUser();
  const query = useInvitePreview(inviteCode);
  const { save, isSaving } = useRedeemInvite();
  const continueAction = { label: t('settings.join.continue'), onPress: useGoBack() };

  function renderRefusal(message: string) {
    const title = t('settings.join.unusableTitle');
    return (
      <EmptyState
        icon={MailX}
        tone="warning"
        title={title}
        message={message}
        action={continueAction}
      />
    );
  }

  function renderInvite({ companyName, fleetName, isRedeemed }: ReceivedInvite) {
    if (isRedeemed) {
      return (
        <EmptyState
          icon={CircleCheck}
          tone="success"
          title={t('settings.join.joinedTitle', { company: companyName })}
          message={t('settings.join.joinedMessage')}
          action={continueAction}
        />
      );
    }
    if (role !== 'dispatcher' || fleetName === null) {
      return renderRefusal(
        t('settings.join.otherCompany', { inviter: companyName, company: company.name }),
      );
    }
    return (
      <EmptyState
        title={t('settings.join.invitedTitle', { company: companyName })}
        message={t('settings.join.invitedMessage', { fleet: company.name })}
        action={{
          label: t('settings.join.accept'),
          isLoading: isSaving,
          onPress: () => save(inviteCode),
        }}
      />
    );
  }

  const refusal = describeInviteRefusal(query.error);
  return refusal ? renderRefusal(refusal) : <QueryView query={query}>{renderInvite}</QueryView>;
}
