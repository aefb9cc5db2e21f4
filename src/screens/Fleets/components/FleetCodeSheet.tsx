import { useTranslation } from 'react-i18next';

import { InviteCodeSheet } from '@/components/team/InviteCodeSheet';
import type { Schemas } from '@/services/api/client';

interface FleetCodeSheetProps {
  link: Schemas['FleetLinkOut'];
  onClose: () => void;
}

export function FleetCodeSheet({
  link: { invite, inviteCode, companyName },
  onClose,
}: FleetCodeSheetProps) {
  const { t } = useTranslation();
  if (!invite || !inviteCode) return null;
  return (
    <InviteCodeSheet
      title={t('fleets.invite.sent', { name: companyName })}
      invite={{ email: invite.email, inviteCode }}
      onClose={onClose}
    />
  );
}
