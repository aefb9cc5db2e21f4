import { createTruckRequest } from '../../../test/factories/dispatch';
import { countMissingTrucks, createRequestValues, requestSchema } from '../requests';

const CHOICES = {
  today: '2026-03-11',
  loadSiteIds: ['load-1'],
  dumpSiteIds: ['dump-1', 'dump-2'],
  fleetIds: ['fleet-1'],
};

test('a new request is for tomorrow, with each sole choice filled in', () => {
  expect(createRequestValues(CHOICES)).toMatchObject({
    date: '2026-03-12',
    loadSiteId: 'load-1',
    dumpSiteId: '',
    fleetIds: ['fleet-1'],
  });
});

test.each([
  ['2026-03-02', '2026-03-12'],
  ['2026-03-31', '2026-04-01'],
])('a request of %s is repeated for %s', (date, expectedDate) => {
  expect(createRequestValues(CHOICES, createTruckRequest({ date })).date).toBe(expectedDate);
});

test('a repeated request drops the site and fleet that left the project', () => {
  const repeated = createTruckRequest({ loadSiteId: 'gone', fleetIds: ['fleet-1', 'gone'] });
  expect(createRequestValues(CHOICES, repeated)).toMatchObject({
    loadSiteId: '',
    fleetIds: ['fleet-1'],
  });
});

test.each([
  [0, false],
  [1, true],
  [50, true],
  [51, false],
])('quantity %i is valid: %s', (quantity, isValid) => {
  const values = { ...createRequestValues(CHOICES, createTruckRequest()), quantity };
  expect(requestSchema.safeParse(values).success).toBe(isValid);
});

test.each([{ state: 'cancelled' as const }, { isProjectClosed: true }])(
  'a request with %j takes no trucks',
  (overrides) => {
    expect(countMissingTrucks(createTruckRequest(overrides))).toBe(0);
  },
);
