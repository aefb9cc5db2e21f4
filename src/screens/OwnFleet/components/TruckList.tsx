import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TruckRow } from '@/components/fleets/TruckRow';
import { ListCard } from '@/components/shared/Card';
import { SectionTitle } from '@/components/shared/Details';
import { EmptyState } from '@/components/shared/EmptyState';
import { QueryView } from '@/components/shared/QueryView';
import { useTrucks } from '@/hooks/useFleets';
import type { Schemas } from '@/services/api/client';

import { TruckSheet } from './TruckSheet';

export function TruckList({ onAdd }: { onAdd: () => void }) {
  const { t } = useTranslation();
  const [editedTruck, setEditedTruck] = useState<Schemas['TruckOut'] | null>(null);

  return (
    <>
      <QueryView query={useTrucks()}>
        {(trucks) =>
          trucks.length > 0 ? (
            <>
              <SectionTitle title={t('common.truckCount', { count: trucks.length })} />
              <ListCard>
                {trucks.map((truck) => (
                  <TruckRow key={truck.id} truck={truck} onPress={() => setEditedTruck(truck)} />
                ))}
              </ListCard>
            </>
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
