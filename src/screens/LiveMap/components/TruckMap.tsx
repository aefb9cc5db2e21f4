import Maximize from 'lucide-react-native/icons/maximize';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/shared/IconButton';
import { createSiteCircle } from '@/components/siteCircle';
import type { Coordinates } from '@/domain/coordinates';
import { splitTrail } from '@/domain/trail';
import { matchesFilter, type TruckFilter } from '@/domain/truckFilter';
import { getDisplayedStatus, hasPosition, type TruckStatus } from '@/domain/truckStatus';
import { useServices } from '@/hooks/useRuntime';
import { useTrail, type TruckScope } from '@/hooks/useTruckStatuses';
import type { Schemas } from '@/services/api/client';
import type { MapHandle, MapLine } from '@/services/map/types';
import { spacing, tones } from '@/theme/theme';

import { createMarkerFactory } from '../truckMarkers';
import { useLiveTrucks } from '../useLiveTrucks';

const SELECTED_TRUCK_RADIUS_M = 600;

interface TruckMapProps {
  projectId: TruckScope;
  sites: Schemas['SiteOut'][] | undefined;
  filter: TruckFilter;
  selectedTruckId: string | undefined;
  topInset: number;
  bottomInset: number;
  /** Must keep its identity between renders. */
  onSelectTruck: (truckId: string | undefined) => void;
  onUnavailable: () => void;
}

function useTrailLines(truck: (TruckStatus & Coordinates) | undefined): MapLine[] {
  const trail = useTrail(truck?.assignmentId).data;
  return useMemo(() => {
    const segments = truck && trail ? splitTrail(trail.points, truck) : [];
    return segments.map((points, index) => ({
      id: `${index}`,
      points,
      color: tones.enRoute.color,
    }));
  }, [truck, trail]);
}

export function TruckMap(props: TruckMapProps) {
  const { projectId, sites, filter, selectedTruckId, topInset, bottomInset, onSelectTruck } = props;
  const { t } = useTranslation();
  const { Map } = useServices();
  const mapRef = useRef<MapHandle>(null);
  const { trucks, now } = useLiveTrucks(projectId);

  const shownTrucks = trucks
    .filter(hasPosition)
    .filter((truck) => truck.truckId === selectedTruckId || matchesFilter(truck, filter, now));
  const selectedTruck = shownTrucks.find(({ truckId }) => truckId === selectedTruckId);
  const lines = useTrailLines(selectedTruck);

  const getMarker = useMemo(() => createMarkerFactory(t, onSelectTruck), [t, onSelectTruck]);
  const markers = shownTrucks.map((truck) =>
    getMarker(truck, getDisplayedStatus(truck, now), truck === selectedTruck),
  );
  const circles = useMemo(() => (sites ?? []).map((site) => createSiteCircle(site)), [sites]);

  // A fleet's other projects may be far away, so their sites count only while it has no trucks.
  const framesSites = markers.length === 0 || (projectId !== undefined && filter === 'all');
  const framedAreas = framesSites ? [...markers, ...circles] : markers;
  const fitAll = () => mapRef.current?.fitTo(framedAreas);

  const fitAfterFilterChange = useEffectEvent(fitAll);
  const framedFilterRef = useRef(filter);
  useEffect(() => {
    if (framedFilterRef.current !== filter) fitAfterFilterChange();
    framedFilterRef.current = filter;
  }, [filter]);

  const centerSelectedTruck = useEffectEvent(() => {
    if (selectedTruck) mapRef.current?.centerOn(selectedTruck);
  });
  useEffect(() => centerSelectedTruck(), [selectedTruckId]);

  return (
    <>
      <Map
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={t('map.label')}
        initialPoints={
          selectedTruck ? [{ ...selectedTruck, radiusM: SELECTED_TRUCK_RADIUS_M }] : framedAreas
        }
        insets={{ top: topInset, bottom: bottomInset }}
        circles={circles}
        lines={lines}
        markers={markers}
        onPress={() => onSelectTruck(undefined)}
        onUnavailable={props.onUnavailable}
      />
      <View style={[styles.fitButton, { top: topInset }]}>
        <IconButton icon={Maximize} variant="floating" label={t('map.fitAll')} onPress={fitAll} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  fitButton: { position: 'absolute', right: spacing.lg },
});
