import type { LngLatBoundsLike, Map as LibreMap } from 'maplibre-gl';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useReducer,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import type { Coordinates } from '@/domain/coordinates';
import { CLUSTER_MIN_RADIUS_M, getBounds } from '@/services/map/geometry';
import type { MapArea, MapProps } from '@/services/map/types';

import streets from '../../streets.json';
import { MapOverlay } from './MapOverlay';
import { createStreetStyle, LAND_COLOR } from './streetStyle';

const TOWN_CENTER = { lat: 41.81, lng: -87.99, radiusM: 1500 };
const CAMERA_DURATION_MS = 400;
const CONTAINER_STYLE = { position: 'absolute', inset: 0, touchAction: 'none' } as const;

function toLibreBounds(areas: MapArea[], minRadiusM?: number): LngLatBoundsLike {
  const { west, south, east, north } = getBounds(areas, minRadiusM);
  return [west, south, east, north];
}

/** A street map of a made-up town, drawn without a network. */
export function PreviewMap({ ref, ...props }: MapProps) {
  const { initialPoints, insets = { top: 0, bottom: 0 }, isInteractive = true } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LibreMap>();
  const [isLoaded, setIsLoaded] = useState(false);
  const [, redrawOverlay] = useReducer((count: number) => count + 1, 0);
  const padding = { ...insets, left: 0, right: 0 };

  const reportPress = useEffectEvent(({ lat, lng }: Coordinates) => props.onPress?.({ lat, lng }));
  const getMapOptions = useEffectEvent(() => ({
    style: createStreetStyle(streets as GeoJSON.FeatureCollection),
    bounds: toLibreBounds(initialPoints.length > 0 ? initialPoints : [TOWN_CENTER]),
    fitBoundsOptions: { padding },
    interactive: isInteractive,
    locale: { 'Map.Title': props.accessibilityLabel },
  }));

  useEffect(() => {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluated at first use; Metro cannot split a bundle outside the project root.
    const maplibre: typeof import('maplibre-gl') = require('maplibre-gl');
    const createdMap = new maplibre.Map({
      ...getMapOptions(),
      container: containerRef.current!,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      fadeDuration: 0,
    });
    createdMap.touchZoomRotate.disableRotation();
    createdMap.on('load', () => setIsLoaded(true));
    createdMap.on('move', () => redrawOverlay());
    createdMap.on('click', ({ lngLat }) => reportPress(lngLat));
    setMap(createdMap);
    return () => createdMap.remove();
  }, []);

  function fitTo(areas: MapArea[], minRadiusM?: number): void {
    if (areas.length === 0) return;
    map?.fitBounds(toLibreBounds(areas, minRadiusM), { padding, duration: CAMERA_DURATION_MS });
  }

  useImperativeHandle(ref, () => ({
    fitTo,
    centerOn: ({ lat, lng }) =>
      map?.easeTo({
        center: [lng, lat],
        offset: [0, (insets.top - insets.bottom) / 2],
        duration: CAMERA_DURATION_MS,
      }),
  }));

  return (
    <View
      testID={isLoaded ? undefined : 'map-loading'}
      style={[styles.map, props.style, !isInteractive && styles.picture]}
    >
      <div ref={containerRef} style={CONTAINER_STYLE} />
      {map && (
        <MapOverlay
          map={map}
          circles={props.circles}
          lines={props.lines}
          markers={props.markers}
          onClusterPress={(points) => fitTo(points, CLUSTER_MIN_RADIUS_M)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: LAND_COLOR },
  picture: { pointerEvents: 'none' },
});
