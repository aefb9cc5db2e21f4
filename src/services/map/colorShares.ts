import type { MapMarker } from './types';

/** `start` and `length` are fractions of the whole ring. */
export interface ColorShare {
  color: string;
  start: number;
  length: number;
}

/** Divides a cluster's ring among its markers' colors, in an order that ignores the markers'. */
export function getColorShares(markers: Pick<MapMarker, 'clusterColor'>[]): ColorShare[] {
  const colors = markers.flatMap(({ clusterColor }) => clusterColor ?? []).sort();
  return [...new Set(colors)].map((color) => ({
    color,
    start: colors.indexOf(color) / colors.length,
    length: (colors.lastIndexOf(color) + 1 - colors.indexOf(color)) / colors.length,
  }));
}
