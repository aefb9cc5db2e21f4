import { createDriverAssignment } from '../../../test/factories/driver';
import { EMPTY_WORK } from '../work';
import { groupAssignments } from '../workQueries';

test.each([
  ['the evening before', '06:30:00', '2026-09-07T03:00:00Z', 'upcoming'],
  ['its evening, past midnight in UTC', '06:30:00', '2026-09-08T01:00:00Z', 'today'],
  ['the next morning', '06:30:00', '2026-09-08T07:00:00Z', undefined],
  ['the next morning, for a night shift', '20:00:00', '2026-09-08T07:00:00Z', 'today'],
])('a Chicago assignment seen on %s', (_, startTime, now, expectedGroup) => {
  const assignments = [createDriverAssignment({ date: '2026-09-07', startTime })];

  const groups = groupAssignments({ ...EMPTY_WORK, assignments }, Date.parse(now));

  expect(Object.entries(groups).find(([, items]) => items.length > 0)?.[0]).toBe(expectedGroup);
});

test('a withdrawn assignment cannot start', () => {
  const assignments = [createDriverAssignment({ isWithdrawn: true })];

  expect(groupAssignments({ ...EMPTY_WORK, assignments }, Date.now()).today).toEqual([]);
});
