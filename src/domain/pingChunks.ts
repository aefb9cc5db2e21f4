import type { Fix } from './fixFilter';
import type { OperationOf, Ping } from './operations';

export const MAX_CHUNK_SIZE = 200;
/** About 500 KB, of the 6 MB that Android gives AsyncStorage, and 25 hours of driving. */
export const MAX_QUEUED_PING_COUNT = 6000;

const COORDINATE_DECIMAL_COUNT = 6;

export function createPing({ at, lat, lng, accuracyM, mocked }: Fix): Ping {
  return {
    recordedAt: new Date(at).toISOString(),
    lat: Number(lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    ...(accuracyM !== null && { accuracyM: Math.round(accuracyM) }),
    ...(mocked && { mocked }),
  };
}

export function countPings(chunks: OperationOf<'pings'>[]): number {
  return chunks.reduce((count, { pings }) => count + pings.length, 0);
}

/**
 * Returns the oldest of the largest chunks with every second ping dropped, or null while `chunks`
 * are within the limit. The newest chunk is never thinned.
 */
export function thinChunks(chunks: OperationOf<'pings'>[]): OperationOf<'pings'> | null {
  if (countPings(chunks) <= MAX_QUEUED_PING_COUNT) return null;
  const largest = chunks
    .slice(0, -1)
    .reduce((best, chunk) => (chunk.pings.length > best.pings.length ? chunk : best));
  return { ...largest, pings: largest.pings.filter((_, index) => index % 2 === 1) };
}
