import { memo, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';

import { Z_INDEXES } from './MapSymbols';
import type { MapMarker } from './types';

// Long enough for the content's text and icons to draw.
const TRACKING_DURATION_MS = 600;
const CENTER = { x: 0.5, y: 0.5 };

/** A marker whose content becomes a bitmap shortly after mounting. A new `key` redraws it. */
export function ViewMarker({ children, ...props }: MapMarkerProps & { children: ReactNode }) {
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker anchor={CENTER} stopPropagation tracksViewChanges={isTracking} {...props}>
      <View collapsable={false}>{children}</View>
    </Marker>
  );
}

interface ContentMarkerProps {
  marker: MapMarker;
  /** react-native-map-clustering reads these two props from its direct children. */
  coordinate: LatLng;
  cluster?: false;
}

export const ContentMarker = memo(
  function ContentMarker({ marker, coordinate }: ContentMarkerProps) {
    return (
      <ViewMarker
        coordinate={coordinate}
        zIndex={marker.isRaised ? Z_INDEXES.raisedMarker : Z_INDEXES.marker}
        accessibilityLabel={marker.accessibilityLabel}
        onPress={marker.onPress}
      >
        {marker.content}
      </ViewMarker>
    );
  },
  (previous, next) => previous.marker === next.marker,
);
