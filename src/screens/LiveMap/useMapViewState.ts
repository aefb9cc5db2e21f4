import { useCallback, useState } from 'react';

import type { TruckFilter } from '@/domain/truckFilter';

interface MapViewState {
  filter: TruckFilter;
  /** May name a truck that is no longer on shift. */
  truckId?: string;
  isListOpen?: boolean;
}

/** The filter, and either the list or a selected truck: opening one closes the other. */
export function useMapViewState(initialState: MapViewState) {
  const [state, setState] = useState(initialState);
  const selectTruck = useCallback(
    (truckId: string | undefined) => setState(({ filter }) => ({ filter, truckId })),
    [],
  );

  return {
    ...state,
    selectTruck,
    showMap: () => selectTruck(undefined),
    showList: (filter: TruckFilter) => setState({ filter, isListOpen: true }),
    changeFilter: (filter: TruckFilter) => setState({ filter, isListOpen: state.isListOpen }),
  };
}
