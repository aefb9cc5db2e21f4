import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/shared/AppText';
import { Button } from '@/components/shared/Button';
import { DividedRows } from '@/components/shared/Card';
import { SearchField } from '@/components/shared/TextField';
import {
  toggleTruck,
  type Candidates,
  type CandidateTruck,
  type DraftPairing,
} from '@/domain/assignments';
import { countMissingTrucks, type TruckRequest } from '@/domain/requests';
import { matchesSearch } from '@/domain/search';

import { useCandidateText } from '../useCandidateText';
import { TruckChoice } from './TruckChoice';

const COLLAPSED_TRUCK_COUNT = 6;

interface TruckChoicesProps {
  request: TruckRequest;
  candidates: Candidates;
  trucks: CandidateTruck[];
  pairings: DraftPairing[];
  isDriverRequired: boolean;
  onChange: (pairings: DraftPairing[]) => void;
}

/** The trucks to choose from. A large fleet is collapsed and can be searched. */
export function TruckChoices({ request, trucks, pairings, onChange, ...props }: TruckChoicesProps) {
  const { t } = useTranslation();
  const text = useCandidateText(props.candidates);
  const [searchText, setSearchText] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const missingCount = countMissingTrucks(request);

  const matches = trucks.filter(({ number }) => matchesSearch(searchText, number));
  const offered = isExpanded ? matches : matches.slice(0, COLLAPSED_TRUCK_COUNT);
  const visibleTrucks = trucks.filter(
    (truck) => offered.includes(truck) || pairings.some(({ truckId }) => truckId === truck.id),
  );

  function setDriver(truckId: string, driverId: string): void {
    onChange(pairings.map((other) => (other.truckId === truckId ? { truckId, driverId } : other)));
  }

  return (
    <>
      {trucks.length > COLLAPSED_TRUCK_COUNT && (
        <SearchField
          placeholder={t('dispatch.assign.searchTrucks')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <DividedRows>
        {visibleTrucks.map((truck) => (
          <TruckChoice
            key={truck.id}
            truck={truck}
            isRequestedType={truck.type === request.truckType}
            pairings={pairings}
            text={text}
            canAddTruck={pairings.length < missingCount}
            isDriverRequired={props.isDriverRequired}
            onToggle={() => onChange(toggleTruck(pairings, truck))}
            onDriverChange={(driverId) => setDriver(truck.id, driverId)}
          />
        ))}
      </DividedRows>
      {matches.length === 0 && <AppText variant="caption">{t('common.noMatches')}</AppText>}
      {offered.length < matches.length && (
        <Button
          size="small"
          variant="plain"
          label={t('dispatch.assign.showAll', { count: matches.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
