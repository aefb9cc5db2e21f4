import { createFleetLink } from '../../../test/factories/projects';
import { addRateStates, isHaulingOn, rateSchema, truckSchema } from '../fleets';

function parseAmount(amountCents: string) {
  return rateSchema.safeParse({ basis: 'per_load', amountCents, effectiveDate: null });
}

test.each([
  ['$1,200.50', 120_050],
  ['8,75', 875],
  ['120', 12_000],
])('a rate typed as "%s" is %i cents', (text, expectedCents) => {
  expect(parseAmount(text).data?.amountCents).toBe(expectedCents);
});

test.each(['', '0', '-5', '8.755', '100,000.01'])('a rate typed as "%s" is refused', (text) => {
  expect(parseAmount(text).error?.issues[0]?.message).toBe('fleets.rate.invalidAmount');
});

test('a capacity with a decimal comma is exact', () => {
  const truck = { number: '214', plate: 'HL 214', type: 'tandem', capacityTons: '16,4' };
  expect(truckSchema.parse(truck).capacityTons).toBe('16.40');
});

test('a rate history has one current rate', () => {
  const dates = ['2026-10-01', '2026-09-07', '2026-09-07', '2026-01-01'];
  const rates = addRateStates(
    dates.map((effectiveDate) => ({ effectiveDate })),
    '2026-09-07',
  );
  expect(rates.map(({ state }) => state)).toEqual(['scheduled', 'current', 'replaced', 'past']);
});

test('a removed fleet is not hauling on the projects that it still lists', () => {
  expect(isHaulingOn(createFleetLink({ status: 'removed' }), 'project-1')).toBe(false);
});
