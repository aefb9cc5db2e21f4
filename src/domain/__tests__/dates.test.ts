import { addCalendarDays, getCalendarDate } from '../dates';

test('an instant after UTC midnight is still the previous date in Chicago', () => {
  expect(getCalendarDate('2026-09-08T00:25:00Z', 'America/Chicago')).toBe('2026-09-07');
});

test('adding days crosses a month boundary', () => {
  expect(addCalendarDays('2026-10-31', 1)).toBe('2026-11-01');
});
