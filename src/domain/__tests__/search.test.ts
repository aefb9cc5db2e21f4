import { matchesSearch } from '../search';

test('a search ignores case, accents and surrounding spaces', () => {
  expect(matchesSearch(' PERIFERICO ', 'Ampliación del Periférico', '2417')).toBe(true);
});

test('text that no field contains does not match', () => {
  expect(matchesSearch('2418', 'Route 9 Widening', '2417')).toBe(false);
});
