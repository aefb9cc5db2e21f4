import { createFix, moveNorth, QUARRY } from '../../../test/factories/driver';
import type { OperationOf } from '../operations';
import { isPingDue } from '../pingCadence';
import { createPing, MAX_CHUNK_SIZE, MAX_QUEUED_PING_COUNT, thinChunks } from '../pingChunks';

test.each([
  { distanceM: 200, elapsedS: 10, expected: false },
  { distanceM: 200, elapsedS: 15, expected: true },
  { distanceM: 200, elapsedS: 14.9, expected: true },
  { distanceM: 10, elapsedS: 55, expected: false },
  { distanceM: 10, elapsedS: 60, expected: true },
])('$distanceM m in $elapsedS s is a ping: $expected', ({ distanceM, elapsedS, expected }) => {
  const fix = createFix(moveNorth(QUARRY, distanceM), elapsedS * 1000);

  expect(isPingDue(createFix(QUARRY, 0), fix)).toBe(expected);
});

function createFullChunks(chunkCount: number) {
  const pings = Array.from({ length: MAX_CHUNK_SIZE }, (_, at) =>
    createPing(createFix(QUARRY, at)),
  );
  return Array.from(
    { length: chunkCount },
    (_, sequence) => ({ sequence, pings }) as OperationOf<'pings'>,
  );
}

test('pings within the limit are not thinned', () => {
  expect(thinChunks(createFullChunks(MAX_QUEUED_PING_COUNT / MAX_CHUNK_SIZE))).toBeNull();
});

test('past the limit, the oldest chunk loses every second ping', () => {
  const thinned = thinChunks(createFullChunks(MAX_QUEUED_PING_COUNT / MAX_CHUNK_SIZE + 1));

  expect(thinned?.sequence).toBe(0);
  expect(thinned?.pings).toHaveLength(MAX_CHUNK_SIZE / 2);
});
