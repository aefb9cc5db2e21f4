import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ClusteredMapView from 'react-native-map-clustering';
import type MapView from 'react-native-maps';
import { Circle, Polyline, type LatLng, type Provider, type Region } from 'react-native-maps';

import type { Coordinates } from '@/domain/coordinates';

import { getColorShares } from './colorShares';
import { CLUSTER_MIN_RADIUS_M, CLUSTER_OPTIONS, getBounds, getSouthernEdge } from './geometry';
import {
  CIRCLE_LABEL_HEIGHT,
  CIRCLE_STROKE_WIDTH,
  CircleLabel,
  ClusterSymbol,
  getCircleFill,
  LINE_WIDTH,
  Z_INDEXES,
} from './MapSymbols';
import type { MapArea, MapCircle, MapLine, MapMarker, MapProps } from './types';
import { ContentMarker, ViewMarker } from './ViewMarker';

const UNITED_STATES = { latitude: 39, longitude: -97, latitudeDelta: 35, longitudeDelta: 58 };
const CAMERA_DURATION_MS = 400;

interface PointFeature {
  geometry: { coordinates: [lng: number, lat: number] };
}

interface ClusterFeature extends PointFeature {
  id: number;
  properties: { point_count: number };
  onPress: () => void;
}

interface ClusterIndex {
  getLeaves(clusterId: number, limit: number): { properties: { marker: MapMarker } }[];
}

function getClusterMarkers(index: ClusterIndex | null, clusterId: number): MapMarker[] {
  try {
    return index?.getLeaves(clusterId, Infinity).map(({ properties }) => properties.marker) ?? [];
  } catch {
    // A camera move during a rebuild renders the previous index's ids, which this one lacks.
    return [];
  }
}

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function getFeatureCoordinates({ geometry }: PointFeature): Coordinates {
  return { lng: geometry.coordinates[0], lat: geometry.coordinates[1] };
}

function getRegion(areas: MapArea[], minRadiusM?: number): Region {
  const { south, west, north, east } = getBounds(areas, minRadiusM);
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function renderCircle(circle: MapCircle) {
  return (
    <Circle
      key={`circle-${circle.id}`}
      center={toLatLng(circle)}
      radius={circle.radiusM}
      strokeColor={circle.color}
      strokeWidth={CIRCLE_STROKE_WIDTH}
      fillColor={getCircleFill(circle.color)}
    />
  );
}

function renderCircleLabel(circle: MapCircle) {
  return circle.label ? (
    <ViewMarker
      key={`label-${circle.id}-${circle.label}-${circle.color}`}
      {...{ cluster: false }}
      coordinate={toLatLng(getSouthernEdge(circle))}
      // Google Maps positions by `anchor`, and Apple Maps by `centerOffset`.
      anchor={{ x: 0.5, y: 0 }}
      centerOffset={{ x: 0, y: CIRCLE_LABEL_HEIGHT / 2 }}
      zIndex={Z_INDEXES.label}
      accessibilityLabel={circle.label}
    >
      <CircleLabel circle={circle} />
    </ViewMarker>
  ) : null;
}

function renderLine({ id, points, color }: MapLine) {
  return points.length > 1 ? (
    <Polyline
      key={`line-${id}`}
      coordinates={points.map(toLatLng)}
      strokeColor={color}
      strokeWidth={LINE_WIDTH}
    />
  ) : null;
}

function renderMarker(marker: MapMarker) {
  return (
    <ContentMarker
      key={`marker-${marker.id}-${marker.contentKey}`}
      marker={marker}
      coordinate={toLatLng(marker)}
      // With `true`, supercluster would take the marker itself for a cluster.
      cluster={marker.clusterColor ? undefined : false}
    />
  );
}

export function NativeMap({ ref, provider, ...props }: MapProps & { provider: Provider }) {
  const { initialPoints, insets, circles, lines, markers, isInteractive = true, onPress } = props;
  const { t } = useTranslation();
  const mapRef = useRef<MapView | null>(null);
  const clusterIndexRef = useRef<ClusterIndex | null>(null);
  const [initialRegion] = useState(() =>
    initialPoints.length > 0 ? getRegion(initialPoints) : UNITED_STATES,
  );

  function fitTo(areas: MapArea[], minRadiusM?: number): void {
    if (areas.length === 0) return;
    mapRef.current?.animateToRegion(getRegion(areas, minRadiusM), CAMERA_DURATION_MS);
  }

  useImperativeHandle(ref, () => ({
    fitTo,
    centerOn: (point) =>
      mapRef.current?.animateCamera({ center: toLatLng(point) }, { duration: CAMERA_DURATION_MS }),
  }));

  const shapes = useMemo(
    () => [circles?.map(renderCircle), circles?.map(renderCircleLabel), lines?.map(renderLine)],
    [circles, lines],
  );
  // The clusters are rebuilt whenever this array is replaced.
  const children = useMemo(() => [...shapes, markers?.map(renderMarker)].flat(), [shapes, markers]);

  function renderCluster(cluster: ClusterFeature) {
    const count = cluster.properties.point_count;
    const shares = getColorShares(getClusterMarkers(clusterIndexRef.current, cluster.id));
    return (
      <ViewMarker
        key={`cluster-${cluster.id}-${count}-${JSON.stringify(shares)}`}
        coordinate={toLatLng(getFeatureCoordinates(cluster))}
        zIndex={Z_INDEXES.cluster}
        accessibilityLabel={t('map.cluster', { count })}
        onPress={cluster.onPress}
      >
        <ClusterSymbol count={count} shares={shares} />
      </ViewMarker>
    );
  }

  return (
    <View style={[props.style, !isInteractive && styles.picture]}>
      <ClusteredMapView
        {...CLUSTER_OPTIONS}
        style={StyleSheet.absoluteFill}
        mapRef={(map) => (mapRef.current = map as unknown as MapView | null)}
        superClusterRef={clusterIndexRef}
        provider={provider}
        accessibilityLabel={props.accessibilityLabel}
        initialRegion={initialRegion}
        mapPadding={insets && { ...insets, left: 0, right: 0 }}
        userInterfaceStyle="light"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        spiralEnabled={false}
        animationEnabled={false}
        renderCluster={renderCluster}
        preserveClusterPressBehavior
        onClusterPress={(_cluster, leaves) =>
          fitTo(
            (leaves as unknown as PointFeature[]).map(getFeatureCoordinates),
            CLUSTER_MIN_RADIUS_M,
          )
        }
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action === 'marker-press') return;
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
        }}
        // Google Maps reports a tap on a place's label as this event instead of a press.
        onPoiClick={({ nativeEvent: { coordinate } }) =>
          onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {children}
      </ClusteredMapView>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
});
