import { createDashboard, createProject } from '../../../test/factories/projects';
import { fillMissingHours } from '../hourlyLoads';
import { getLargerRadius, getSmallerRadius, parseCoordinates, projectSchema } from '../projects';
import { listNextSteps } from '../projectSetup';

test('a radius between two steps moves to its neighbors', () => {
  expect([getSmallerRadius(130), getLargerRadius(130)]).toEqual([125, 150]);
});

test('the radius stays from 25 to 2,000 m', () => {
  expect([getSmallerRadius(25), getLargerRadius(2000)]).toEqual([25, 2000]);
});

test.each(['41.8, -88.0', ' 41.8 -88 ', '(41.8,−88)'])('"%s" parses as coordinates', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 41.8, lng: -88 });
});

test.each(['', '41.8', '91, 0', '0, 181', 'quarry'])('"%s" is not coordinates', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('an end date before the start date is an error of the end date', () => {
  const { error } = projectSchema.safeParse(createProject({ endDate: '2025-12-31' }));
  expect(error?.issues.map(({ path }) => path)).toEqual([['endDate']]);
});

describe('fillMissingHours', () => {
  const createHour = (time: string, loadCount: number) => ({
    startsAt: `2026-09-07T${time}:00Z`,
    loadCount,
    tons: '0',
    cubicYards: '0',
  });
  const getCounts = (...hours: ReturnType<typeof createHour>[]) =>
    fillMissingHours(hours).map(({ loadCount }) => loadCount);

  test('an hour without loads counts zero', () => {
    expect(getCounts(createHour('12:00', 3), createHour('16:00', 5))).toEqual([3, 0, 0, 0, 5]);
  });

  test('a single hour is preceded by empty ones', () => {
    expect(getCounts(createHour('12:30', 3))).toEqual([0, 0, 0, 3]);
  });
});

describe('listNextSteps', () => {
  const { setup } = createDashboard();

  test.each([
    [{ hasInvitedFleet: false, hasActiveFleet: false, hasRequest: false }, ['inviteFleet']],
    [{ hasActiveFleet: false, hasRequest: false }, ['awaitFleet']],
    [{ hasFleetWithoutRate: true, hasRequest: false }, ['setRate', 'requestTrucks']],
    [{}, []],
  ])('%j leads to %j', (changes, expectedSteps) => {
    const dashboard = createDashboard({ setup: { ...setup, ...changes } });
    expect(listNextSteps(dashboard)).toEqual(expectedSteps);
  });

  test('a project without a dump site needs one before a request', () => {
    const project = createProject({ sites: createProject().sites.slice(0, 1) });
    const dashboard = createDashboard({ project, setup: { ...setup, hasRequest: false } });
    expect(listNextSteps(dashboard)).toEqual(['addSite']);
  });
});
