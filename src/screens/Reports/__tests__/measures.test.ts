import type { HaulFigures } from '@/hooks/useReport';

import { sortByMeasure } from '../measures';

test('sorting puts the highest value first and missing values last', () => {
  const items = [null, 0, 2400].map((seconds) => ({ averageCycleSeconds: seconds }) as HaulFigures);

  const sorted = sortByMeasure(items, 'cycle');

  expect(sorted.map(({ averageCycleSeconds }) => averageCycleSeconds)).toEqual([2400, 0, null]);
});
