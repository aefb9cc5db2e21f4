import Hourglass from 'lucide-react-native/icons/hourglass';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/shared/Button';
import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { Row } from '@/components/shared/Layout';
import { ListRow } from '@/components/shared/ListRow';
import { Notice } from '@/components/shared/Notice';
import { Sheet } from '@/components/shared/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useIsExpired } from '@/hooks/useIsExpired';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import type { Invite } from '@/hooks/useTeam';
import { joinDetails } from '@/i18n/formatter';
import { getData } from '@/services/api/client';

import { InviteCode } from './InviteCodeSheet';

/** An unanswered invite, which opens a sheet to share, resend or revoke it. */
export function PendingInviteRow({ invite }: { invite: Invite }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormat();
  const api = useApi();
  const [openSheet, setOpenSheet] = useState<'actions' | 'revoke' | null>(null);
  const isExpired = useIsExpired(invite.expiresAt);
  const { email } = invite;
  const params = { path: { invite_id: invite.id } };
  const closeSheet = () => setOpenSheet(null);

  const resend = useSave({
    request: () => getData(api.POST('/invites/{invite_id}/resend', { params })),
    onSuccess: () => toast.success(t('settings.invite.resent', { email })),
  });
  const revoke = useSave({
    request: () => getData(api.POST('/invites/{invite_id}/revoke', { params })),
    onSuccess() {
      closeSheet();
      toast.success(t('settings.invite.revoked'));
    },
  });

  const date = formatInstant(invite.expiresAt, { month: 'short', day: 'numeric' });
  const expiry = isExpired ? t('settings.invite.expired') : t('settings.invite.expires', { date });

  return (
    <>
      <ListRow
        icon={Hourglass}
        tone={isExpired ? 'danger' : 'warning'}
        title={email}
        subtitle={joinDetails(t(`common.role.${invite.role}`), expiry)}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <Sheet title={t('settings.invite.pendingTitle')} subtitle={email} onClose={closeSheet}>
          {isExpired ? (
            <Notice message={t('settings.invite.expiredMessage')} />
          ) : (
            <InviteCode invite={invite} />
          )}
          <Row>
            <Button
              fill
              variant="secondary"
              label={t('settings.invite.resend')}
              isLoading={resend.isSaving}
              onPress={resend.save}
            />
            <Button
              fill
              variant="dangerTinted"
              label={t('settings.invite.revoke')}
              onPress={() => setOpenSheet('revoke')}
            />
          </Row>
        </Sheet>
      )}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          isDestructive
          title={t('settings.invite.revokeTitle')}
          message={t('settings.invite.revokeMessage', { email })}
          confirmLabel={t('settings.invite.revoke')}
          cancelLabel={t('settings.invite.keep')}
          isLoading={revoke.isSaving}
          onConfirm={revoke.save}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
