import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { ExpandableListCard } from '@/components/shared/ExpandableListCard';
import { QueryView } from '@/components/shared/QueryView';
import { SearchField } from '@/components/shared/TextField';
import { matchesSearch } from '@/domain/search';
import { useUser } from '@/hooks/useSession';
import { usePendingInvites, useTeamMembers, type Member } from '@/hooks/useTeam';

import { InviteMemberSheet } from './InviteMemberSheet';
import { MemberRow } from './MemberRow';
import { PendingInviteRow } from './PendingInviteRow';

const MIN_MEMBER_COUNT_FOR_SEARCH = 10;

function MemberSection({ members }: { members: Member[] }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = members.filter(({ name, email }) => matchesSearch(searchText, name, email));

  return (
    <>
      <SectionTitle title={t('settings.team.members')} detail={String(members.length)} />
      {(members.length >= MIN_MEMBER_COUNT_FOR_SEARCH || searchText !== '') && (
        <SearchField
          isOnBackdrop
          placeholder={t('settings.team.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length === 0 ? (
        <AppText variant="caption" align="center">
          {t('common.noMatches')}
        </AppText>
      ) : (
        <ExpandableListCard
          items={matches}
          renderItem={(member) => <MemberRow key={member.id} member={member} />}
        />
      )}
    </>
  );
}

/** The company's members and pending invites, for a manager or a dispatcher. */
export function TeamList() {
  const { t } = useTranslation();
  const { company } = useUser();
  const membersQuery = useTeamMembers();
  const invitesQuery = usePendingInvites();
  const [isInviting, setIsInviting] = useState(false);
  const teamQuery = {
    data: membersQuery.data &&
      invitesQuery.data && { members: membersQuery.data, invites: invitesQuery.data },
    error: membersQuery.error ?? invitesQuery.error,
    refetch: () => Promise.all([membersQuery.refetch(), invitesQuery.refetch()]),
  };

  return (
    <>
      <QueryView query={teamQuery}>
        {({ members, invites }) => (
          <>
            {invites.length > 0 && (
              <>
                <SectionTitle title={t('settings.team.pending')} detail={String(invites.length)} />
                <ListCard>
                  {invites.map((invite) => (
                    <PendingInviteRow key={invite.id} invite={invite} />
                  ))}
                </ListCard>
              </>
            )}
            <MemberSection members={members} />
            {members.length === 1 && invites.length === 0 && (
              <EmptyState
                icon={Users}
                title={t('settings.team.emptyTitle')}
                message={t(`settings.team.emptyMessage.${company.kind}`)}
                action={{
                  icon: UserPlus,
                  label: t('settings.invite.action'),
                  onPress: () => setIsInviting(true),
                }}
              />
            )}
          </>
        )}
      </QueryView>
      {isInviting && <InviteMemberSheet onClose={() => setIsInviting(false)} />}
    </>
  );
}
