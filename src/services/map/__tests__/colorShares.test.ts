import { getColorShares } from '../colorShares';

test('each color takes its markers’ share of the ring', () => {
  const markers = ['teal', 'blue', 'teal', 'teal'].map((clusterColor) => ({ clusterColor }));
  expect(getColorShares(markers)).toEqual([
    { color: 'blue', start: 0, length: 0.25 },
    { color: 'teal', start: 0.25, length: 0.75 },
  ]);
});
