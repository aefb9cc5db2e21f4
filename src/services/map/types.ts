import type { ReactElement, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/domain/coordinates';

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

export interface MapMarker extends Coordinates {
  id: string;
  /** Centered on the coordinates. */
  content: ReactElement;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface MapHandle {
  /** Moves the camera to show every point; a point with `radiusM` is shown with its circle. */
  fitTo(points: (Coordinates & { radiusM?: number })[]): void;
}

export interface MapProps {
  ref?: Ref<MapHandle>;
  style?: StyleProp<ViewStyle>;
  /** What the camera shows at first. When empty, it shows a default region. */
  initialPoints: (Coordinates & { radiusM?: number })[];
  circles?: MapCircle[];
  lines?: MapLine[];
  markers?: MapMarker[];
  /** False for a picture inside a scrolling screen. */
  isInteractive?: boolean;
  accessibilityLabel: string;
  onPress?: (coordinates: Coordinates) => void;
}
