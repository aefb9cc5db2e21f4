import { createTruckStatus } from '../../../test/factories/trucks';
import { parseTruckFilter, searchTrucks } from '../truckFilter';
import { getDisplayedStatus, isWaitingLong, mergeTruckStatus } from '../truckStatus';

const NOW = Date.parse('2026-09-07T15:00:00Z');

function getSecondsAgo(secondCount: number) {
  return new Date(NOW - secondCount * 1000).toISOString();
}

test.each([
  [{ updatedAt: getSecondsAgo(300) }, 'en_route'],
  [{ updatedAt: getSecondsAgo(301) }, 'no_signal'],
  [{ updatedAt: null }, 'no_signal'],
  [{ updatedAt: getSecondsAgo(5), locationIssue: 'denied' }, 'no_signal'],
  [{ updatedAt: getSecondsAgo(5), locationIssue: 'background_denied' }, 'en_route'],
] as const)('a truck with %j shows as %s', (overrides, expected) => {
  expect(getDisplayedStatus(createTruckStatus('214', overrides), NOW)).toBe(expected);
});

test.each([
  ['on_site', 1201, 5, true],
  ['dumping', 1201, 5, true],
  ['on_site', 1200, 5, false],
  ['en_route', 1201, 5, false],
  ['on_site', 1201, 600, false],
] as const)('%s for %d s, seen %d s ago, is a long wait: %s', (status, duration, age, expected) => {
  const times = { statusSince: getSecondsAgo(duration), updatedAt: getSecondsAgo(age) };
  expect(isWaitingLong(createTruckStatus('214', { status, ...times }), NOW)).toBe(expected);
});

test('an overtaken update adds its newer position but not its older status', () => {
  const known = createTruckStatus('214', {
    status: 'loaded',
    statusSince: getSecondsAgo(10),
    updatedAt: getSecondsAgo(30),
  });
  const update = createTruckStatus('214', {
    status: 'on_site',
    statusSince: getSecondsAgo(600),
    lat: 41.9,
    updatedAt: getSecondsAgo(15),
  });
  expect(mergeTruckStatus(known, update)).toMatchObject({ status: 'loaded', lat: 41.9 });
});

test('an older position does not move the truck back', () => {
  const known = createTruckStatus('214', { lat: 41.9, updatedAt: getSecondsAgo(5) });
  const update = createTruckStatus('214', { lat: 41.8, updatedAt: getSecondsAgo(20) });
  expect(mergeTruckStatus(known, update).lat).toBe(41.9);
});

test.each(['#305', 'jose', ' NUÑEZ  example '])('the search %j finds its truck', (search) => {
  const trucks = [createTruckStatus('214'), createTruckStatus('305', { driverName: 'José Núñez' })];
  expect(searchTrucks(trucks, search)).toEqual([trucks[1]]);
});

test('an unknown filter in a link shows every truck', () => {
  expect(parseTruckFilter('parked')).toBe('all');
});
