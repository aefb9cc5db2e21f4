import { parseHundredths } from '../decimals';

test.each([
  ['18,5', 1850],
  ['18.5', 1850],
  [' 20 ', 2000],
  ['.5', 50],
  ['18.', 1800],
  ['$1,200.50', 120050],
  ['1,200', 120000],
  ['1.200,50 €', 120050],
])('parses %j as %d hundredths', (text, expected) => {
  expect(parseHundredths(text)).toBe(expected);
});

test.each(['', '.', '-3', '1.200', '18.555', '1e3', '12 tons', '1,2,3'])('refuses %j', (text) => {
  expect(parseHundredths(text)).toBeNull();
});
