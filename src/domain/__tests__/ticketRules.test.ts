import { convertLoadInput } from '../ticketOperations';
import { applyKeypadKey, findQuantityProblem, getDumpTime } from '../ticketRules';

test.each([
  ['24.6', 't', null],
  ['24.61', 't', 'overCapacity'],
  ['30', 'yd3', null],
  ['0', 't', 'missing'],
  ['', 't', 'missing'],
] as const)('"%s" %s on a 16.4-ton truck gives %s', (text, unit, expected) => {
  expect(findQuantityProblem(text, unit, '16.40')).toBe(expected);
});

test('a decimal comma is a decimal point', () => {
  const input = {
    material: 'Sand',
    quantityText: '18,5',
    unit: 't',
    scaleTicketNumber: '',
  } as const;

  expect(convertLoadInput(input).quantity).toBe('18.50');
});

test.each([
  ['18.125', '18.12'],
  ['.5', '0.5'],
  ['007', '7'],
  ['1..2', '1.2'],
  ['12345', '123'],
])('the keys %s give %s', (keys, expected) => {
  expect([...keys].reduce(applyKeypadKey, '')).toBe(expected);
});

test('a dump follows its load even after the clock was set back', () => {
  expect(getDumpTime(50_000, 20_000)).toBeGreaterThan(50_000);
});
