import { createTruckStatus } from '../../../test/factories/trucks';
import { splitTrail } from '../trail';

function createPoint(minute: number) {
  return { lat: minute, lng: 0, recordedAt: new Date(minute * 60_000).toISOString() };
}

test('a trail reaches the truck, and has a gap where there was no signal', () => {
  const { recordedAt, ...position } = createPoint(21);
  const truck = { ...createTruckStatus('214'), ...position, updatedAt: recordedAt };
  const segments = splitTrail([1, 2, 20].map(createPoint), truck);
  expect(segments).toEqual([[1, 2].map(createPoint), [20, 21].map(createPoint)]);
});
