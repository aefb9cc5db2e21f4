import type { Schemas } from '@/services/api/client';

export type HourlyLoads = Schemas['HourlyLoadsOut'];

const HOUR_MS = 3_600_000;
const MIN_HOUR_COUNT = 4;
const MAX_HOUR_COUNT = 24;

/**
 * Returns consecutive hours that end with the last of `hours`, with zeros for the hours that had
 * no load.
 */
export function fillMissingHours(hours: HourlyLoads[]): HourlyLoads[] {
  const hoursByStart = new Map(hours.map((hour) => [Date.parse(hour.startsAt), hour]));
  if (hoursByStart.size === 0) return [];
  const lastStart = Math.max(...hoursByStart.keys());
  const spannedHourCount = (lastStart - Math.min(...hoursByStart.keys())) / HOUR_MS + 1;
  const hourCount = Math.min(MAX_HOUR_COUNT, Math.max(MIN_HOUR_COUNT, spannedHourCount));

  return Array.from({ length: hourCount }, (_, index) => {
    const start = lastStart - (hourCount - 1 - index) * HOUR_MS;
    const emptyHour = {
      startsAt: new Date(start).toISOString(),
      loadCount: 0,
      tons: '0',
      cubicYards: '0',
    };
    return hoursByStart.get(start) ?? emptyHour;
  });
}
