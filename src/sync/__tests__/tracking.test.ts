import { findUnconfirmedDumpVisit } from '@/domain/arrivals';
import { SHIFT_TIMEOUT_MS } from '@/domain/workQueries';

import {
  createDriverAssignment,
  createFix,
  FILL,
  moveNorth,
  QUARRY,
} from '../../../test/factories/driver';
import { FakeDriverApi } from '../../../test/fakes/driverApi';
import { createFakePush } from '../../../test/fakes/push';
import { startFakeShift } from '../../../test/support/fakeDriverShift';
import { waitUntil } from '../../../test/support/waitUntil';
import { startDumpReminders } from '../dumpReminders';

const ROAD = moveNorth(QUARRY, 1500);

const formatInstant = (at: number) => new Date(at).toISOString();

test('a haul passes through every status, and its ticket has both arrival times', async () => {
  const { phone, server } = await startFakeShift();
  const statuses = ['en_route'];
  phone.engine.store.subscribe(({ work }) => {
    if (work.shift!.status.status !== statuses.at(-1)) statuses.push(work.shift!.status.status);
  });

  const arrivedLoadAt = await phone.driveTo(QUARRY, 300);
  await phone.engine.submitLoad(phone.createDraft({ ticketId: 'ticket-1' }));
  await phone.driveTo(ROAD);
  const arrivedDumpAt = await phone.driveTo(FILL, 120);
  await phone.engine.completeDump();
  await phone.engine.refresh();

  expect(statuses).toEqual(['en_route', 'on_site', 'loaded', 'en_route', 'dumping', 'en_route']);
  expect(server.getBodies('POST /tickets')).toMatchObject([{ arrivedLoadAt, loadLat: QUARRY.lat }]);
  expect(server.getBodies('POST /tickets/ticket-1/dump')).toMatchObject([
    { arrivedDumpAt, dumpLat: FILL.lat },
  ]);
});

test('an empty truck that drives through the dump site stays en route', async () => {
  const { phone, server } = await startFakeShift();

  await phone.driveTo(FILL, 60);

  expect(phone.state.work.shift?.status.status).toBe('en_route');
  expect(server.getStatusEvents()).toEqual([]);
});

test('a manual status is recorded as manual, and holds while the truck stays put', async () => {
  const { phone, server } = await startFakeShift();
  await phone.driveTo(QUARRY);

  await phone.engine.setStatus('en_route');
  await phone.stayAt(QUARRY, 60);
  await phone.engine.refresh();

  expect(server.getStatusEvents()).toMatchObject([
    { status: 'on_site', source: 'geofence' },
    { status: 'en_route', source: 'manual' },
  ]);
});

test('without GPS, the manual On-Site tap is the arrival', async () => {
  const { phone, server } = await startFakeShift();
  const arrivedLoadAt = formatInstant((phone.now += 60_000));
  await phone.engine.setStatus('on_site');

  await phone.haulLoad();
  await phone.engine.refresh();

  expect(server.getBodies('POST /tickets')).toMatchObject([{ arrivedLoadAt }]);
});

test('a fix at 0,0 makes no ping, and the next ticket has no position', async () => {
  const { phone, server } = await startFakeShift();

  await phone.stayAt({ lat: 0, lng: 0 }, 5);
  await phone.engine.submitLoad(phone.createDraft());
  await phone.engine.refresh();

  expect(server.getPings()).toEqual([]);
  expect(server.getBodies('POST /tickets')[0]).not.toHaveProperty('loadLat');
});

test('a redirected truck names the site that it is in', async () => {
  const otherFill = { ...FILL, ...moveNorth(FILL, 1000), id: 'other-fill' };
  const assignments = [createDriverAssignment({ sites: [QUARRY, FILL, otherFill] })];
  const { phone, server } = await startFakeShift({}, new FakeDriverApi({ assignments }));
  await phone.engine.submitLoad(phone.createDraft({ ticketId: 'ticket-1' }));

  await phone.driveTo(otherFill);
  await phone.engine.completeDump();
  await phone.engine.refresh();

  expect(server.getBodies('POST /tickets/ticket-1/dump')).toMatchObject([
    { dumpSiteId: 'other-fill' },
  ]);
});

describe('a forgotten dump', () => {
  async function leaveDumpSiteLoaded() {
    const { phone, server } = await startFakeShift();
    const push = createFakePush();
    startDumpReminders(phone.engine.store, push);
    await phone.engine.submitLoad(phone.createDraft({ ticketId: 'ticket-1' }));
    const arrivedDumpAt = await phone.driveTo(FILL, 180);
    const dumpedAt = formatInstant(phone.now);
    await phone.driveTo(QUARRY, 60);
    return { phone, server, push, arrivedDumpAt, dumpedAt };
  }

  test('raises one notification', async () => {
    const { push } = await leaveDumpSiteLoaded();

    expect(push.shownNotifications).toMatchObject([{ title: 'Did you dump at North Fill?' }]);
  });

  test('is completed at the recorded exit, and the truck is then on site', async () => {
    const { phone, server, arrivedDumpAt, dumpedAt } = await leaveDumpSiteLoaded();

    await phone.engine.completeDump(findUnconfirmedDumpVisit(phone.state.presence.visits, 0));
    await phone.engine.refresh();

    expect(server.getBodies('POST /tickets/ticket-1/dump')).toMatchObject([
      { arrivedDumpAt, dumpedAt, dumpLat: FILL.lat, completedLate: true },
    ]);
    expect(phone.state.work.shift?.status.status).toBe('on_site');
  });
});

describe('pings', () => {
  test('a stationary truck pings every 60 s', async () => {
    const { phone, server } = await startFakeShift();

    await phone.stayAt(QUARRY, 12 * 60);

    const times = server.getPings().map(({ recordedAt }) => Date.parse(recordedAt));
    expect(times.slice(1).map((time, index) => time - times[index]!)).toEqual(
      Array(11).fill(60_000),
    );
  });

  test('a connected socket carries the ping', async () => {
    const { phone, server } = await startFakeShift();
    phone.realtime.acknowledge = jest.fn(async () => ({ notifications: [{ id: 'note-1' }] }));
    phone.realtime.connect();
    await phone.engine.refresh();

    await phone.stayAt(ROAD, 5);

    expect(phone.realtime.acknowledge).toHaveBeenCalledTimes(1);
    expect(phone.deliveredNotifications).toEqual([{ id: 'note-1' }]);
    expect(server.getPings()).toEqual([]);
  });

  test('a ping that the socket does not acknowledge goes over HTTP', async () => {
    const { phone, server } = await startFakeShift();
    phone.realtime.connect();
    await phone.engine.refresh();

    await phone.stayAt(ROAD, 5);

    expect(server.getPings()).toHaveLength(1);
  });

  test('the location task reports with no screen mounted and no session restored', async () => {
    const { phone, server } = await startFakeShift();
    phone.kill();
    phone.launch();

    await phone.location.deliverFixes(createFix(QUARRY, (phone.now += 5000)));

    await waitUntil(() => server.getStatusEvents().length === 1);
    expect(server.getPings()).toHaveLength(1);
  });

  test('the location task waits for an upload that is already running', async () => {
    const { phone, server } = await startFakeShift();
    const releaseReply = server.delay('POST /tickets');
    await phone.engine.submitLoad(phone.createDraft());
    await waitUntil(() => server.getBodies('POST /tickets').length === 1);

    setTimeout(releaseReply, 50);
    await phone.location.deliverFixes(createFix(ROAD, (phone.now += 5000)));

    expect(phone.state.operations).toEqual([]);
  });

  test('a phone without fixes reports why, and reports when that is over', async () => {
    const { phone, server } = await startFakeShift();

    for (const issue of ['turned_off', null] as const) {
      phone.location.access = { issue, canPrompt: false };
      await phone.engine.updateTracking();
      await phone.engine.refresh();
    }

    expect(server.getBodies('POST /pings')).toMatchObject([
      { pings: [], locationIssue: 'turned_off' },
      { pings: [], locationIssue: null },
    ]);
  });
});

describe('tracking stops', () => {
  test('when the driver ends the shift offline', async () => {
    const { phone } = await startFakeShift();
    await waitUntil(() => phone.location.isTracking);
    phone.isOffline = true;

    await phone.engine.endShift();
    await phone.stayAt(ROAD, 5);

    expect(phone.location.isTracking).toBe(false);
    expect(phone.state.operations).toMatchObject([{ kind: 'endShift' }]);
  });

  test('when a ping reply says that the assignment has ended', async () => {
    const { phone, server } = await startFakeShift();
    server.work.shift = null;

    await phone.stayAt(ROAD, 10);

    expect(phone.state.work.shift).toBeNull();
    expect(phone.location.isTracking).toBe(false);
  });

  test('after 16 hours', async () => {
    const { phone, server } = await startFakeShift();
    const endedAt = formatInstant(phone.now + SHIFT_TIMEOUT_MS);
    phone.now += SHIFT_TIMEOUT_MS + 60_000;

    await phone.stayAt(ROAD, 5);

    expect(server.getBodies('POST /assignments/assignment-1/end')).toEqual([{ endedAt }]);
    expect(phone.location.isTracking).toBe(false);
  });

  test('at sign-out', async () => {
    const { phone } = await startFakeShift();

    await phone.session.signOut();
    await phone.stayAt(ROAD, 5);

    expect(phone.location.isTracking).toBe(false);
  });
});
