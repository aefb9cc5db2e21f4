import { useNavigation } from '@react-navigation/native';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { ListRow } from '@/components/shared/ListRow';
import { useFormat } from '@/hooks/useFormat';
import type { Schemas } from '@/services/api/client';

export function FleetActivity({ fleets }: { fleets: Schemas['FleetActivityOut'][] }) {
  const { t } = useTranslation();
  const { formatLoadTotals } = useFormat();
  const navigation = useNavigation();

  function describeActivity(fleet: Schemas['FleetActivityOut']): string {
    if (fleet.activeTruckCount === 0 && fleet.loadCount === 0)
      return t('projects.dashboard.noWork');
    const trucks = t('projects.dashboard.trucksOnShift', { count: fleet.activeTruckCount });
    return `${trucks}\n${formatLoadTotals(fleet)}`;
  }

  if (fleets.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('projects.dashboard.fleetsToday')} />
      <ListCard>
        {fleets.map((fleet) => (
          <ListRow
            key={fleet.fleetLinkId}
            icon={Truck}
            tone={fleet.activeTruckCount ? 'accent' : 'neutral'}
            title={fleet.name}
            subtitle={describeActivity(fleet)}
            onPress={() => navigation.navigate('FleetDetail', { fleetLinkId: fleet.fleetLinkId })}
          />
        ))}
      </ListCard>
    </>
  );
}
