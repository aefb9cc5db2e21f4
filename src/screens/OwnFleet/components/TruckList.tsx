import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TruckRow } from '@/components/fleets/TruckRow';
import { TruckSheet } from '@/components/fleets/TruckSheet';
import { AppText } from '@/components/shared/AppText';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { ExpandableListCard } from '@/components/shared/ExpandableListCard';
import { QueryView } from '@/components/shared/QueryView';
import { SearchField } from '@/components/shared/TextField';
import { matchesSearch } from '@/domain/search';
import { useTrucks } from '@/hooks/useFleets';
import type { Schemas } from '@/services/api/client';

const MIN_TRUCK_COUNT_FOR_SEARCH = 10;

interface SearchableTrucksProps {
  trucks: Schemas['TruckOut'][];
  onEdit: (truck: Schemas['TruckOut']) => void;
}

function SearchableTrucks({ trucks, onEdit }: SearchableTrucksProps) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = trucks.filter(({ number, plate }) => matchesSearch(searchText, number, plate));

  return (
    <>
      <SectionTitle title={t('common.truckCount', { count: trucks.length })} />
      {(trucks.length >= MIN_TRUCK_COUNT_FOR_SEARCH || searchText !== '') && (
        <SearchField
          isOnBackdrop
          placeholder={t('fleets.own.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length > 0 ? (
        <ExpandableListCard
          items={matches}
          renderItem={(truck) => (
            <TruckRow key={truck.id} truck={truck} onPress={() => onEdit(truck)} />
          )}
        />
      ) : (
        <AppText variant="caption" align="center">
          {t('common.noMatches')}
        </AppText>
      )}
    </>
  );
}

export function TruckList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const [editedTruck, setEditedTruck] = useState<Schemas['TruckOut'] | null>(null);

  return (
    <>
      <QueryView query={useTrucks()}>
        {(trucks) =>
          trucks.length > 0 ? (
            <SearchableTrucks trucks={trucks} onEdit={setEditedTruck} />
          ) : (
            <EmptyState
              title={t('fleets.own.noTrucksTitle')}
              message={t('fleets.own.noTrucksMessage')}
              action={{ label: t('fleets.own.add.trucks'), icon: Plus, onPress: onAdd }}
            />
          )
        }
      </QueryView>
      {editedTruck && <TruckSheet truck={editedTruck} onClose={() => setEditedTruck(null)} />}
    </>
  );
}
