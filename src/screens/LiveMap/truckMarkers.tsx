import type { TFunction } from 'i18next';

import type { Coordinates } from '@/domain/coordinates';
import type { TruckStatus } from '@/domain/truckStatus';
import type { MapMarker } from '@/services/map/types';
import { STATUS_APPEARANCES, type DisplayedStatus } from '@/theme/appearances';
import { tones } from '@/theme/theme';

import { TruckMarker } from './components/TruckMarker';

/** The result gives a truck the same marker object until its look or position changes. */
export function createMarkerFactory(t: TFunction, onSelectTruck: (truckId: string) => void) {
  const markersByTruckId = new Map<string, MapMarker>();

  return function getMarker(
    { truckId, truckNumber, lat, lng }: TruckStatus & Coordinates,
    status: DisplayedStatus,
    isSelected: boolean,
  ): MapMarker {
    const contentKey = `${truckNumber} ${status} ${isSelected}`;
    const known = markersByTruckId.get(truckId);
    if (known?.contentKey === contentKey && known.lat === lat && known.lng === lng) return known;

    const marker = {
      id: truckId,
      lat,
      lng,
      content: <TruckMarker truckNumber={truckNumber} status={status} isSelected={isSelected} />,
      contentKey,
      accessibilityLabel: t('map.marker', {
        number: truckNumber,
        status: t(`common.status.${status}`),
      }),
      clusterColor: isSelected ? undefined : tones[STATUS_APPEARANCES[status].tone].color,
      isRaised: isSelected,
      onPress: () => onSelectTruck(truckId),
    };
    markersByTruckId.set(truckId, marker);
    return marker;
  };
}
