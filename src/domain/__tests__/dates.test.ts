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

test.each([
  ['just after midnight', '2026-09-07T05:05:00Z', '00:05'],
  ['just after noon', '2026-09-07T17:05:00Z', '12:05'],
])('a time %s keeps its half of the day', (_name, instant, time) => {
  expect(toWallClock(instant, 'America/Chicago')).toEqual({ date: '2026-09-07', time });
});

test.each([
  ['after the spring change', '2026-03-08', '03:30', '2026-03-08T08:30:00.000Z'],
  ['that the spring change skips', '2026-03-08', '02:30', '2026-03-08T08:30:00.000Z'],
  ['that the autumn change repeats', '2026-11-01', '01:30', '2026-11-01T06:30:00.000Z'],
  ['after the autumn change', '2026-11-01', '02:30', '2026-11-01T08:30:00.000Z'],
])('a time %s has one instant', (_name, date, time, expected) => {
  expect(toInstant({ date, time }, 'America/Chicago')).toBe(expected);
});

test.each([
  ['Pacific/Honolulu', '9/7/2026, 19:25', '19:25'],
  ['America/Anchorage', '9/7/2026, 24:05', '00:05'],
  ['America/Phoenix', '9/7/2026, 7:25\u202fPM', '19:25'],
])('in %s, a phone’s clock text %j is read as %s', (timeZone, clockText, time) => {
  const constructorSpy = jest.spyOn(Intl, 'DateTimeFormat');
  constructorSpy.mockReturnValueOnce({ format: () => clockText } as Intl.DateTimeFormat);
  const wallClock = toWallClock(0, timeZone);
  constructorSpy.mockRestore();

  expect(wallClock).toEqual({ date: '2026-09-07', time });
});
