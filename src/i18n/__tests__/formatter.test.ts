import { getFormatter } from '../formatter';

const format = getFormatter('en');

test('a time is shown in the given zone', () => {
  expect(format.formatTime('2026-09-08T00:25:00Z', 'America/Chicago')).toMatch(/^7:25\sPM$/);
});

test.each([
  [null, '–'],
  [45, '45 s'],
  [2280, '38 min'],
  [7200, '2 h'],
  [12360, '3 h 26 min'],
])('a duration of %j seconds is %j', (seconds, expected) => {
  expect(format.formatDuration(seconds)).toBe(expected);
});

test('money is grouped and keeps its cents', () => {
  expect(format.formatMoney(120050, 'USD')).toBe('$1,200.50');
});

test('Spanish names the month in Spanish', () => {
  expect(getFormatter('es').formatDate('2020-01-09')).toMatch(/^9 ene/);
});
