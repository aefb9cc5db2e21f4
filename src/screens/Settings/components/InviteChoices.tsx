import { zodResolver } from '@hookform/resolvers/zod';
import HardHat from 'lucide-react-native/icons/hard-hat';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import * as z from 'zod/mini';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { Card } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import { QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import {
  describeInvitedRole,
  describeInviteRefusal,
  InviteCodeField,
} from '@/components/team/InviteCodeField';
import { inviteCodeSchema } from '@/domain/accounts';
import { useReceivedInvites, type ReceivedInvite } from '@/hooks/useTeam';
import { spacing } from '@/theme/theme';

import { useRedeemInvite } from '../useRedeemInvite';

function ReceivedInviteCard({ invite }: { invite: ReceivedInvite }) {
  const { t } = useTranslation();
  const { save, isSaving } = useRedeemInvite();
  return (
    <Card style={styles.invite}>
      <ListRow icon={HardHat} title={invite.companyName} subtitle={describeInvitedRole(invite)} />
      <Button
        label={t('settings.join.accept')}
        isLoading={isSaving}
        onPress={() => save(invite.inviteCode)}
      />
    </Card>
  );
}

function InviteCodeCard() {
  const { t } = useTranslation();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(z.object({ inviteCode: inviteCodeSchema })),
    defaultValues: { inviteCode: '' },
  });
  const { save, isSaving } = useRedeemInvite((error) => {
    const message = describeInviteRefusal(error);
    if (message) setError('inviteCode', { message });
    return message !== undefined;
  });
  const submit = handleSubmit(({ inviteCode }) => save(inviteCode));

  return (
    <Card>
      <AppText variant="caption">{t('settings.join.codeMessage')}</AppText>
      <InviteCodeField control={control} name="inviteCode" onSubmitEditing={() => void submit()} />
      <Button
        variant="tinted"
        label={t('settings.join.submit')}
        isLoading={isSaving}
        onPress={submit}
      />
    </Card>
  );
}

/** The invites that wait for a dispatcher's fleet, and a field for a code. */
export function InviteChoices() {
  const { t } = useTranslation();
  const query = useReceivedInvites();
  return (
    <Screen title={t('settings.join.title')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(invites) => (
          <>
            {invites.length > 0 && <SectionTitle title={t('settings.join.waiting')} />}
            {invites.map((invite) => (
              <ReceivedInviteCard key={invite.inviteCode} invite={invite} />
            ))}
            <SectionTitle title={t('settings.join.codeTitle')} />
            <InviteCodeCard />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  invite: { gap: spacing.xs, paddingTop: spacing.xs },
});
