import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen } from '@/components/shared/Screen';
import { useFleetLink } from '@/hooks/useFleets';
import { useUser } from '@/hooks/useSession';

import { FleetProjects } from './components/FleetProjects';
import { FleetRoster } from './components/FleetRoster';
import { ActiveAssignments, FleetLoadsCard } from './components/FleetWork';
import { InviteCard } from './components/InviteCard';
import { RemoveFleetButton } from './components/RemoveFleetButton';

/** A fleet for its contractor, or a contractor for the fleet's dispatcher. */
export function FleetDetailScreen({ route }: StaticScreenProps<{ fleetLinkId: string }>) {
  const { t } = useTranslation();
  const { role } = useUser();
  const query = useFleetLink(route.params.fleetLinkId);
  const isDispatcher = role === 'dispatcher';
  const name = getVisibleData(query)?.[isDispatcher ? 'contractorName' : 'companyName'];
  const kind = t(isDispatcher ? 'fleets.detail.contractor' : 'common.tabs.fleet');

  return (
    <Screen title={name ?? kind} subtitle={name && kind} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(link) => (
          <>
            {link.status !== 'active' && <InviteCard link={link} />}
            {link.fleetCompanyId && <FleetLoadsCard link={link} />}
            <FleetProjects link={link} />
            <ActiveAssignments link={link} />
            {link.fleetCompanyId && !isDispatcher && <FleetRoster link={link} />}
            {role === 'manager' && link.status !== 'removed' && <RemoveFleetButton link={link} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
