import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/domain/coordinates';

/** A point with `radiusM` is shown with its whole circle. */
export interface MapArea extends Coordinates {
  radiusM?: number;
}

export interface MapCircle extends Coordinates {
  id: string;
  radiusM: number;
  color: string;
  /** Drawn in a pill at the circle's lower edge. */
  label?: string;
}

export interface MapLine {
  id: string;
  points: Coordinates[];
  color: string;
}

/** A marker renders again only when this object is replaced. */
export interface MapMarker extends Coordinates {
  id: string;
  /** Centered on the coordinates. */
  content: ReactElement;
  /** Must change whenever the content's look does, because phones draw it once, as a bitmap. */
  contentKey?: string;
  accessibilityLabel: string;
  /** Merges with nearby markers that also set this, and colors its share of their ring. */
  clusterColor?: string;
  /** Drawn above the other markers. */
  isRaised?: boolean;
  onPress?: () => void;
}

export interface MapHandle {
  /** Moves the camera to show every point. */
  fitTo(points: MapArea[]): void;
  /** Moves the camera without changing its zoom. */
  centerOn(point: Coordinates): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  style?: StyleProp<ViewStyle>;
  /** What the camera shows at first. When empty, it shows a default region. */
  initialPoints: MapArea[];
  /** The heights that controls cover. The camera frames the area between them. */
  insets?: { top: number; bottom: number };
  circles?: MapCircle[];
  lines?: MapLine[];
  markers?: MapMarker[];
  /** False for a picture inside a scrolling screen. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  onPress?: (coordinates: Coordinates) => void;
  /** Called when this build has no map, and shows a notice in its place. */
  onUnavailable?: () => void;
}
