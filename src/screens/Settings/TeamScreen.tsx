import type { StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/shared/IconButton';
import { Screen } from '@/components/shared/Screen';
import { InviteMemberSheet } from '@/components/team/InviteMemberSheet';
import { TeamList } from '@/components/team/TeamList';
import { isAdministrator } from '@/domain/accounts';
import { useUser } from '@/hooks/useSession';

export function TeamScreen(_props: StaticScreenProps<undefined>) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const user = useUser();
  const [isInviting, setIsInviting] = useState(false);

  return (
    <Screen
      title={t('settings.team.title')}
      subtitle={user.company.name}
      onRefresh={() => queryClient.refetchQueries({ queryKey: ['team'], type: 'active' })}
      actions={
        isAdministrator(user) && (
          <IconButton
            variant="primary"
            icon={UserPlus}
            label={t('settings.invite.action')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <TeamList />
      {isInviting && <InviteMemberSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
