import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { FleetLinkBadge } from '@/components/fleets/FleetLinkBadge';
import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { IconLine } from '@/components/shared/Details';
import { Column, Row } from '@/components/shared/Layout';
import { getCalendarDate, getDeviceTimeZone } from '@/domain/dates';
import { useFormat } from '@/hooks/useFormat';
import { useApi } from '@/hooks/useRuntime';
import { useSave } from '@/hooks/useSave';
import { useHasRole } from '@/hooks/useSession';
import { getData, type Schemas } from '@/services/api/client';

import { FleetCodeSheet } from './FleetCodeSheet';
import { InviteAgainSheet } from './InviteAgainSheet';

/** The state of a link that is invited or removed, with a manager's ways to make it active. */
export function InviteCard({ link }: { link: Schemas['FleetLinkOut'] }) {
  const { invite } = link;
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const api = useApi();
  const isManager = useHasRole('manager');
  const [sheet, setSheet] = useState<'code' | 'inviteAgain' | null>(null);

  const resending = useSave({
    request: (inviteId: string) =>
      getData(
        api.POST('/invites/{invite_id}/resend', { params: { path: { invite_id: inviteId } } }),
      ),
    onSuccess: ({ email }) => toast.success(t('fleets.invite.resent', { email })),
  });

  return (
    <Card>
      <Row>
        <FleetLinkBadge link={link} />
      </Row>
      <AppText>
        {t(link.status === 'invited' ? 'fleets.detail.invited' : 'fleets.detail.removed')}
      </AppText>
      {invite && (
        <>
          <Column gap="xs">
            <IconLine icon={Mail} text={invite.email} />
            <IconLine
              icon={CalendarClock}
              text={t('fleets.invite.validUntil', {
                date: formatDate(getCalendarDate(invite.expiresAt, getDeviceTimeZone())),
              })}
            />
          </Column>
          <Button label={t('fleets.invite.showCode')} onPress={() => setSheet('code')} />
        </>
      )}
      {isManager && (
        <Row wrap>
          {invite && (
            <Button
              fill
              size="small"
              variant="tinted"
              label={t('fleets.invite.resend')}
              isLoading={resending.isSaving}
              onPress={() => resending.save(invite.id)}
            />
          )}
          <Button
            fill
            size="small"
            variant="tinted"
            label={t(invite ? 'fleets.invite.changeEmail' : 'fleets.invite.again')}
            onPress={() => setSheet('inviteAgain')}
          />
        </Row>
      )}
      {sheet === 'code' && <FleetCodeSheet link={link} onClose={() => setSheet(null)} />}
      {sheet === 'inviteAgain' && <InviteAgainSheet link={link} onClose={() => setSheet(null)} />}
    </Card>
  );
}
