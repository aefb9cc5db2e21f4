import { addCalendarDays, getCalendarDate, toInstant, toWallClock } from '../dates';

test('an instant after UTC midnight is still the previous date in Chicago', () => {
  expect(getCalendarDate('2026-09-08T00:25:00Z', 'America/Chicago')).toBe('2026-09-07');
});

test('adding days crosses a month boundary', () => {
  expect(addCalendarDays('2026-10-31', 1)).toBe('2026-11-01');
});

test('a wall-clock time is read in the given zone', () => {
  const wallClock = { date: '2026-09-07', time: '19:25' };
  expect(toInstant(wallClock, 'America/Chicago')).toBe('2026-09-08T00:25:00.000Z');
});

test('an instant is shown as the given zone’s wall clock', () => {
  const expected = { date: '2026-09-07', time: '19:25' };
  expect(toWallClock('2026-09-08T00:25:30Z', 'America/Chicago')).toEqual(expected);
});
