import { createFix, FILL, moveNorth, QUARRY } from '../../../test/factories/driver';
import { findUnconfirmedDumpVisit, getArrivalTime } from '../arrivals';
import type { Fix } from '../fixFilter';
import { EMPTY_PRESENCE, updatePresence, type Geofence } from '../geofence';

const MINUTE_MS = 60_000;

function replayFixes(fixes: Fix[], sites: Geofence[] = [QUARRY]) {
  return fixes.reduce((presence, fix) => updatePresence(presence, fix, sites), EMPTY_PRESENCE);
}

/** Returns fixes at these distances north of `site`, starting at time 0. */
function createTrack(distancesM: number[], intervalMs = 5000, site: Geofence = QUARRY) {
  return distancesM.map((distanceM, index) =>
    createFix(moveNorth(site, distanceM), index * intervalMs, 15),
  );
}

describe('visits', () => {
  test('jitter at the fence is one visit, from the first fix', () => {
    const { visits } = replayFixes(createTrack([80, 85, 104, 96, 108, 93]));

    expect(visits).toMatchObject([{ enteredAt: 0, leftAt: null }]);
  });

  test('an inaccurate fix far away does not end a visit', () => {
    const fixes = createTrack([10, 400, 12]);
    fixes[1]!.accuracyM = 900;

    const { visits } = replayFixes(fixes, [{ ...QUARRY, radiusM: 25 }]);

    expect(visits).toMatchObject([{ enteredAt: 0, leftAt: null }]);
  });

  test('an exit counts after 10 s beyond the margin', () => {
    expect(replayFixes(createTrack([90, 140, 190])).visits[0]?.leftAt).toBeNull();
    expect(replayFixes(createTrack([90, 140, 190, 240])).visits[0]?.leftAt).toBe(15_000);
  });

  test('reaching another site ends a visit at once', () => {
    const neighbor = { ...FILL, ...moveNorth(QUARRY, 210) };

    const { visits } = replayFixes(createTrack([90, 115]), [QUARRY, neighbor]);

    expect(visits).toMatchObject([{ leftAt: 5000 }, { siteId: FILL.id, leftAt: null }]);
  });

  test('overlapping sites are visited together', () => {
    const overlapping = { ...FILL, ...moveNorth(QUARRY, 150) };

    const { visits } = replayFixes(createTrack([20, 70]), [QUARRY, overlapping]);

    expect(visits).toMatchObject([{ leftAt: null }, { leftAt: null }]);
  });
});

describe('the fix filter', () => {
  test('a jump of kilometers into a site is not an entry', () => {
    expect(replayFixes(createTrack([5000, 0, 0, 5000])).visits).toEqual([]);
  });

  test('three agreeing fixes replace a reference that was the bad one', () => {
    expect(replayFixes(createTrack([30_000, 0, 5, 10])).visits).toMatchObject([
      { enteredAt: 15_000 },
    ]);
  });

  test('a future-dated fix does not block the fixes after it', () => {
    const fixes = [createFix(moveNorth(QUARRY, 500), 3_600_000), ...createTrack([0, 0, 0])];

    expect(replayFixes(fixes).visits).toHaveLength(1);
  });

  test('a fix that repeats a timestamp is judged against the fix before', () => {
    const fixes = [...createTrack([600, 200], MINUTE_MS), createFix(QUARRY, MINUTE_MS)];

    expect(replayFixes(fixes).visits).toMatchObject([{ enteredAt: MINUTE_MS }]);
  });
});

describe('arrival times', () => {
  function getArrivalMinute(distancesM: number[], sinceMinute = 0) {
    const { visits } = replayFixes(createTrack(distancesM, MINUTE_MS));
    const until = (distancesM.length - 1) * MINUTE_MS;
    const since = sinceMinute * MINUTE_MS;
    return getArrivalTime({ visits, siteId: QUARRY.id, since, until, tappedAt: null }) / MINUTE_MS;
  }

  test('a short absence keeps the first entry', () => {
    expect(getArrivalMinute([500, 0, 500, 500, 0, 0])).toBe(1);
  });

  test('an absence of over 10 minutes resets it', () => {
    expect(getArrivalMinute([0, ...Array(10).fill(500), 0, 0])).toBe(11);
  });

  test('an entry before the last dump does not count', () => {
    expect(getArrivalMinute([0, 500, 500, 500, 0, 0], 2)).toBe(4);
  });

  test('without an entry, the ticket itself is the arrival', () => {
    expect(getArrivalMinute([500, 500, 500])).toBe(2);
  });

  test('driving through a dump site is not a forgotten dump', () => {
    const { visits } = replayFixes(createTrack([-90, 0, 90, 180, 270, 360], 5000, FILL), [FILL]);

    expect(findUnconfirmedDumpVisit(visits, 0)).toBeUndefined();
  });
});
