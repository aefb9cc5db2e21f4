import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Backdrop } from '@/components/shared/Backdrop';
import { getVisibleData, QueryView } from '@/components/shared/QueryView';
import { Screen, useBottomInset } from '@/components/shared/Screen';
import type { TruckFilter } from '@/domain/truckFilter';
import type { TruckStatus } from '@/domain/truckStatus';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useProjectRooms } from '@/hooks/useRealtime';
import { useTruckStatuses, type TruckScope } from '@/hooks/useTruckStatuses';
import type { Schemas } from '@/services/api/client';
import { spacing } from '@/theme/theme';

import { useMapViewState } from '../useMapViewState';
import { ConnectionNotice } from './ConnectionNotice';
import { MapCallouts } from './MapCallouts';
import { MAP_HEADER_HEIGHT, MapHeader } from './MapHeader';
import { NoTrucksCard } from './NoTrucksCard';
import { TruckList } from './TruckList';
import { TruckMap } from './TruckMap';
import { TruckSheet } from './TruckSheet';

// What each overlay covers at the bottom of the map.
const CALLOUT_HEIGHT = 80;
const NO_TRUCKS_CARD_HEIGHT = 190;
const MAX_SHEET_HEIGHT = 340;

interface TruckMapViewProps {
  projectId: TruckScope;
  title: string;
  isTopLevel?: boolean;
  sites: Schemas['SiteOut'][] | undefined;
  areSitesLoading: boolean;
  initialFilter?: TruckFilter;
  initialTruckId?: string;
  onRequestTrucks?: () => void;
}

// Holds nothing that a ping changes, so that a ping does not render the screen.
function selectRoster(trucks: TruckStatus[]) {
  return {
    truckIds: trucks.map(({ truckId }) => truckId),
    projectIds: [...new Set(trucks.map(({ projectId }) => projectId))],
  };
}

function AndroidBackAction({ onBack }: { onBack: () => void }) {
  useAndroidBack(onBack);
  return null;
}

/** The trucks of a project or of a fleet, as a map or as a list. */
export function TruckMapView(props: TruckMapViewProps) {
  const { projectId, title, isTopLevel, sites, onRequestTrucks } = props;
  const query = useTruckStatuses(projectId, selectRoster);
  const roster = getVisibleData(query);
  useProjectRooms(projectId ? [] : (roster?.projectIds ?? []));

  const view = useMapViewState({
    filter: props.initialFilter ?? 'all',
    truckId: props.initialTruckId,
  });
  const { filter, selectTruck, showMap, showList } = view;
  const [hasMap, setHasMap] = useState(true);
  const isFocused = useIsFocused();
  const headerHeight = useSafeAreaInsets().top + MAP_HEADER_HEIGHT;
  const bottomInset = useBottomInset();
  const sheetHeight = Math.min(MAX_SHEET_HEIGHT, useWindowDimensions().height * 0.42) + bottomInset;

  if (!roster || props.areSitesLoading) {
    return (
      <Screen title={title} isTopLevel={isTopLevel}>
        <QueryView query={{ data: undefined, error: query.error, refetch: query.refetch }}>
          {() => null}
        </QueryView>
      </Screen>
    );
  }

  const selectedTruckId = roster.truckIds.find((truckId) => truckId === view.truckId);
  const isListOpen = view.isListOpen || !hasMap;
  const noTrucksCard = roster.truckIds.length === 0 && <NoTrucksCard onRequest={onRequestTrucks} />;
  const toggleList = isListOpen ? showMap : () => showList(filter);
  const calloutHeight = noTrucksCard ? NO_TRUCKS_CARD_HEIGHT : CALLOUT_HEIGHT;
  const connectionNotice = (
    <ConnectionNotice hasError={query.isError} onRetry={() => void query.refetch()} />
  );

  return (
    <View style={styles.screen}>
      <View style={styles.screen} aria-hidden={isListOpen}>
        <TruckMap
          projectId={projectId}
          sites={sites}
          filter={filter}
          selectedTruckId={selectedTruckId}
          topInset={headerHeight}
          bottomInset={selectedTruckId ? sheetHeight : bottomInset + calloutHeight}
          onSelectTruck={selectTruck}
          onUnavailable={() => setHasMap(false)}
        />
      </View>
      {isListOpen ? (
        <Backdrop style={[StyleSheet.absoluteFill, { paddingTop: headerHeight }]}>
          <TruckList
            projectId={projectId}
            filter={filter}
            notice={connectionNotice}
            empty={noTrucksCard}
            onRefresh={query.refetch}
            onSelectTruck={selectTruck}
          />
        </Backdrop>
      ) : (
        <View
          style={[
            styles.callouts,
            { bottom: selectedTruckId ? sheetHeight : bottomInset + spacing.xl },
          ]}
        >
          {connectionNotice}
          {noTrucksCard ||
            (!selectedTruckId && (
              <MapCallouts
                projectId={projectId}
                filter={filter}
                onSelectTruck={selectTruck}
                onShowList={showList}
              />
            ))}
        </View>
      )}
      <MapHeader
        projectId={projectId}
        title={title}
        hasBackButton={!isTopLevel}
        filter={filter}
        isListOpen={isListOpen}
        onChangeFilter={view.changeFilter}
        onToggleList={hasMap ? toggleList : undefined}
      />
      {selectedTruckId && (
        <TruckSheet
          projectId={projectId}
          truckId={selectedTruckId}
          collapsedHeight={sheetHeight}
          topInset={headerHeight}
          onClose={showMap}
        />
      )}
      {isFocused && (selectedTruckId || view.isListOpen) && <AndroidBackAction onBack={showMap} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  callouts: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
});
