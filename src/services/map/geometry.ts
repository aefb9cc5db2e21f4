import type { Coordinates } from '@/domain/coordinates';

import type { MapArea, MapCircle } from './types';

export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

const METERS_PER_DEGREE = 111_195;
const MARGIN_RATIO = 0.2;
const DEFAULT_MIN_RADIUS_M = 200;

/** Options of supercluster. Markers stop merging above `maxZoom`. */
export const CLUSTER_OPTIONS = { radius: 34, maxZoom: 16 };
/** A tapped cluster opens at least this close, which is above CLUSTER_OPTIONS.maxZoom. */
export const CLUSTER_MIN_RADIUS_M = 40;

/** Returns the box around `areas`, which must not be empty, with a margin on each side. */
export function getBounds(areas: MapArea[], minRadiusM = DEFAULT_MIN_RADIUS_M): Bounds {
  const lats: number[] = [];
  const lngs: number[] = [];
  for (const { lat, lng, radiusM = 0 } of areas) {
    const latRadius = Math.max(radiusM, minRadiusM) / METERS_PER_DEGREE;
    const lngRadius = latRadius / Math.cos((lat * Math.PI) / 180);
    lats.push(lat - latRadius, lat + latRadius);
    lngs.push(lng - lngRadius, lng + lngRadius);
  }
  const [south, north] = getRangeWithMargin(lats, 85);
  const [west, east] = getRangeWithMargin(lngs, 179.99);
  return { south, west, north, east };
}

function getRangeWithMargin(values: number[], limit: number): [number, number] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = (max - min) * MARGIN_RATIO;
  const clamp = (value: number) => Math.min(limit, Math.max(-limit, value));
  return [clamp(min - margin), clamp(max + margin)];
}

export function getSouthernEdge({ lat, lng, radiusM }: MapCircle): Coordinates {
  return { lat: lat - radiusM / METERS_PER_DEGREE, lng };
}
