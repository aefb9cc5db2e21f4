import type { Map as LibreMap } from 'maplibre-gl';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Circle, Polyline } from 'react-native-svg';
import Supercluster from 'supercluster';

import type { Coordinates } from '@/domain/coordinates';
import { getColorShares } from '@/services/map/colorShares';
import { CLUSTER_OPTIONS, getSouthernEdge } from '@/services/map/geometry';
import {
  CIRCLE_LABEL_HEIGHT,
  CIRCLE_STROKE_WIDTH,
  CircleLabel,
  ClusterSymbol,
  getCircleFill,
  LINE_WIDTH,
  Z_INDEXES,
} from '@/services/map/MapSymbols';
import type { MapMarker, MapProps } from '@/services/map/types';

const FRAME_SIZE = 240;

interface AnchorProps {
  x: number;
  y: number;
  zIndex: number;
  children: ReactNode;
}

/** Centers its child on a point of the map. */
function Anchor({ x, y, zIndex, children }: AnchorProps) {
  const position = { left: x - FRAME_SIZE / 2, top: y - FRAME_SIZE / 2, zIndex };
  return <View style={[styles.frame, position]}>{children}</View>;
}

function createClusterIndex(markers: MapMarker[] = []) {
  return new Supercluster<MapMarker>(CLUSTER_OPTIONS).load(
    markers
      .filter(({ clusterColor }) => clusterColor)
      .map((marker) => ({
        type: 'Feature',
        properties: marker,
        geometry: { type: 'Point', coordinates: [marker.lng, marker.lat] },
      })),
  );
}

interface MapOverlayProps extends Pick<MapProps, 'circles' | 'lines' | 'markers'> {
  map: LibreMap;
  onClusterPress: (points: Coordinates[]) => void;
}

/** Draws everything above the streets, so that an update does not repaint the WebGL canvas. */
export function MapOverlay({ map, circles, lines, markers, onClusterPress }: MapOverlayProps) {
  const { t } = useTranslation();
  const clusterIndex = useMemo(() => createClusterIndex(markers), [markers]);
  const project = ({ lat, lng }: Coordinates) => map.project([lng, lat]);

  function renderMarker(marker: MapMarker) {
    const { id, content, accessibilityLabel, isRaised, onPress } = marker;
    const { x, y } = project(marker);
    return (
      <Anchor key={id} x={x} y={y} zIndex={isRaised ? Z_INDEXES.raisedMarker : Z_INDEXES.marker}>
        {onPress ? (
          <Pressable role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
            {content}
          </Pressable>
        ) : (
          <View role="img" aria-label={accessibilityLabel} style={styles.untouchable}>
            {content}
          </View>
        )}
      </Anchor>
    );
  }

  function renderFeature({ properties, geometry }: ReturnType<typeof getVisibleFeatures>[number]) {
    if (!('cluster_id' in properties)) return renderMarker(properties);
    const { cluster_id: id, point_count: count } = properties;
    const { x, y } = map.project(geometry.coordinates as [number, number]);
    const getLeaves = () => clusterIndex.getLeaves(id, Infinity).map((leaf) => leaf.properties);
    return (
      <Anchor key={id} x={x} y={y} zIndex={Z_INDEXES.cluster}>
        <Pressable
          role="button"
          aria-label={t('map.cluster', { count })}
          onPress={() => onClusterPress(getLeaves())}
        >
          <ClusterSymbol count={count} shares={getColorShares(getLeaves())} />
        </Pressable>
      </Anchor>
    );
  }

  function getVisibleFeatures() {
    const [southWest, northEast] = map.getBounds().toArray();
    return clusterIndex.getClusters([...southWest, ...northEast], Math.floor(map.getZoom()));
  }

  return (
    <View style={styles.overlay}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <Svg width="100%" height="100%">
          {circles?.map((circle) => (
            <Circle
              key={circle.id}
              cx={project(circle).x}
              cy={project(circle).y}
              r={project(getSouthernEdge(circle)).y - project(circle).y}
              stroke={circle.color}
              strokeWidth={CIRCLE_STROKE_WIDTH}
              fill={getCircleFill(circle.color)}
            />
          ))}
          {lines?.map(({ id, points, color }) => (
            <Polyline
              key={id}
              points={points.map(project).flatMap(({ x, y }) => [x, y])}
              fill="none"
              stroke={color}
              strokeWidth={LINE_WIDTH}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      {circles
        ?.filter(({ label }) => label)
        .map((circle) => {
          const { x, y } = project(getSouthernEdge(circle));
          return (
            <Anchor key={circle.id} x={x} y={y + CIRCLE_LABEL_HEIGHT / 2} zIndex={Z_INDEXES.label}>
              <View style={styles.untouchable}>
                <CircleLabel circle={circle} />
              </View>
            </Anchor>
          );
        })}
      {getVisibleFeatures().map(renderFeature)}
      {markers?.filter(({ clusterColor }) => !clusterColor).map(renderMarker)}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  frame: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
