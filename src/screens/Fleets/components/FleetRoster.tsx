import Headset from 'lucide-react-native/icons/headset';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import { TruckRow } from '@/components/fleets/TruckRow';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { ExpandableListCard } from '@/components/shared/ExpandableListCard';
import { ListRow } from '@/components/shared/ListRow';
import type { Schemas } from '@/services/api/client';

/** The trucks and dispatchers of a fleet, as its contractor sees them. */
export function FleetRoster({
  link: { trucks, dispatchers },
}: {
  link: Schemas['FleetLinkDetailOut'];
}) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('fleets.own.sections.trucks')} />
      {trucks.length > 0 ? (
        <ExpandableListCard
          items={trucks}
          initialRowCount={8}
          renderItem={(truck) => <TruckRow key={truck.id} truck={truck} />}
        />
      ) : (
        <ListCard>
          <ListRow
            icon={Truck}
            tone="neutral"
            title={t('fleets.detail.noTrucks')}
            subtitle={t('fleets.detail.noTrucksHint')}
          />
        </ListCard>
      )}
      {dispatchers.length > 0 && (
        <>
          <SectionTitle title={t('fleets.detail.dispatchers')} />
          <ListCard>
            {dispatchers.map(({ name, email }) => (
              <ListRow key={email} icon={Headset} title={name} subtitle={email} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
