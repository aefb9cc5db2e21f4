import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FleetCard } from '@/components/fleets/FleetCard';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { IconButton } from '@/components/shared/IconButton';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useFleetLinks } from '@/hooks/useFleets';
import { useHasRole } from '@/hooks/useSession';
import type { Schemas } from '@/services/api/client';
import { touchTarget } from '@/theme/theme';

import { InviteFleetSheet } from './InviteFleetSheet';
import { OtherFleets } from './OtherFleets';

interface FleetListScreenProps {
  /** Limits the list to one project's fleets. */
  projectId?: string;
  subtitle?: string;
}

export function FleetListScreen({ projectId, subtitle }: FleetListScreenProps) {
  const { t } = useTranslation();
  const isManager = useHasRole('manager');
  const query = useFleetLinks(projectId);
  const [isInviting, setIsInviting] = useState(false);
  const inviteAction = {
    label: t('fleets.invite.action'),
    icon: Plus,
    onPress: () => setIsInviting(true),
  };

  const isCurrent = (link: Schemas['FleetLinkOut']) =>
    link.status !== 'removed' && (!projectId || link.projectIds.includes(projectId));
  const renderCard = (link: Schemas['FleetLinkOut']) => (
    <FleetCard key={link.id} link={link} projectId={projectId} />
  );

  return (
    <Screen
      isTopLevel={!projectId}
      title={t('common.tabs.fleets')}
      subtitle={subtitle}
      onRefresh={query.refetch}
      actions={
        isManager &&
        getVisibleData(query) && (
          <IconButton
            {...inviteAction}
            variant="primary"
            size={projectId ? touchTarget.minimum : touchTarget.regular}
          />
        )
      }
    >
      <QueryView query={query}>
        {(links) => {
          const formerLinks = links.filter((link) => link.fleetCompanyId && !isCurrent(link));
          return (
            <>
              {links.filter(isCurrent).map(renderCard)}
              {isManager && projectId && <OtherFleets projectId={projectId} />}
              {!links.some(isCurrent) && (
                <EmptyState
                  title={t('fleets.list.emptyTitle')}
                  message={t(isManager ? 'fleets.list.emptyMessage' : 'fleets.list.askManager')}
                  action={isManager ? inviteAction : undefined}
                />
              )}
              {formerLinks.length > 0 && <SectionTitle title={t('fleets.list.former')} />}
              {formerLinks.map(renderCard)}
            </>
          );
        }}
      </QueryView>
      {isInviting && (
        <InviteFleetSheet projectId={projectId} onClose={() => setIsInviting(false)} />
      )}
    </Screen>
  );
}
