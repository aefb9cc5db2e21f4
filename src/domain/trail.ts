import type { Coordinates } from './coordinates';
import { NO_SIGNAL_AGE_MS, type TruckStatus } from './truckStatus';

type TrailPoint = Coordinates & { recordedAt: string };

/** Extends the trail to the truck, and splits it where there was no signal: that route is unknown. */
export function splitTrail(points: TrailPoint[], truck: TruckStatus & Coordinates): TrailPoint[][] {
  const { lat, lng, updatedAt } = truck;
  const allPoints = updatedAt ? [...points, { lat, lng, recordedAt: updatedAt }] : points;
  const segments: TrailPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of allPoints) {
    const time = Date.parse(point.recordedAt);
    if (time <= previousTime) continue;
    if (time - previousTime > NO_SIGNAL_AGE_MS) segments.push([]);
    segments[segments.length - 1]?.push(point);
    previousTime = time;
  }
  return segments;
}
