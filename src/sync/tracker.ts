import type { Fix } from '@/domain/fixFilter';
import {
  EMPTY_PRESENCE,
  endVisitsBefore,
  isCurrentVisit,
  updatePresence,
  type Presence,
} from '@/domain/geofence';
import { isPingDue } from '@/domain/pingCadence';
import { createPing } from '@/domain/pingChunks';
import { findStatusChange, type StatusChange } from '@/domain/statusTransitions';
import type { DriverAssignment } from '@/domain/work';
import { findAssignment, findOpenTicket, SHIFT_TIMEOUT_MS } from '@/domain/workQueries';
import { getSituation, type DriverStore } from '@/store/driver';

import type { Queue } from './queue';
import type { Records } from './records';
import type { EngineOptions, EngineServices } from './types';

const PRESENCE_RECORD = 'presence';

function describeCurrentVisits({ visits }: Presence): string {
  return visits
    .filter(isCurrentVisit)
    .map(({ siteId }) => siteId)
    .join();
}

/** Turns fixes into site visits, status events and pings. Callers run one call at a time. */
export function createTracker(
  { createId }: EngineServices,
  { getNow }: EngineOptions,
  records: Records,
  store: DriverStore,
  queue: Queue,
) {
  let lastPing: Fix | null = null;

  function createHeader({ id, project }: DriverAssignment, at: number) {
    const time = new Date(at).toISOString();
    return { id: createId(), assignmentId: id, timeZone: project.timeZone, at: time };
  }

  function getRunningShift() {
    const { work } = store.getState();
    const assignment = findAssignment(work, work.shift?.assignmentId);
    return work.shift && assignment ? { shift: work.shift, assignment } : null;
  }

  async function load(): Promise<void> {
    const presence = await records.readRecord<Presence>(PRESENCE_RECORD);
    store.setState({ presence: presence ?? EMPTY_PRESENCE });
  }

  function recordStatus(assignment: DriverAssignment, { status, at, isManual }: StatusChange) {
    const { fix } = getSituation(store.getState(), at);
    return queue.enqueue({
      ...createHeader(assignment, at),
      kind: 'status',
      body: { status, lat: fix?.lat, lng: fix?.lng, source: isManual ? 'manual' : 'geofence' },
    });
  }

  async function updateStatus(): Promise<void> {
    const running = getRunningShift();
    if (!running) return;
    const { work, visits } = getSituation(store.getState(), getNow());
    const change = findStatusChange(running.shift.status, visits, !!findOpenTicket(work));
    if (change) await recordStatus(running.assignment, change);
  }

  async function endExpiredShift(): Promise<void> {
    const running = getRunningShift();
    if (!running) return;
    const expiresAt = running.shift.startedAt + SHIFT_TIMEOUT_MS;
    if (getNow() < expiresAt) return;
    await queue.enqueue({ ...createHeader(running.assignment, expiresAt), kind: 'endShift' });
  }

  async function recordFix(fix: Fix): Promise<void> {
    const running = getRunningShift();
    if (!running) return;
    const { shift, assignment } = running;
    if (fix.at < shift.startedAt || fix.at > shift.startedAt + SHIFT_TIMEOUT_MS) return;

    const stored = store.getState().presence;
    const before = { ...stored, visits: endVisitsBefore(stored.visits, shift.startedAt) };
    const presence = updatePresence(before, fix, assignment.sites);
    store.setState({ presence });
    if (presence.filter.lastFix !== fix) return;

    // An entry or exit always pings, so that the ticket's track shows it.
    const hasCrossedFence = describeCurrentVisits(before) !== describeCurrentVisits(presence);
    if (hasCrossedFence || (lastPing?.at ?? 0) < shift.startedAt) lastPing = null;
    if (isPingDue(lastPing, fix)) {
      await records.writeRecord(PRESENCE_RECORD, presence);
      const pings = [createPing(fix)];
      await queue.enqueue({ ...createHeader(assignment, fix.at), kind: 'pings', pings });
      lastPing = fix;
    }
    await updateStatus();
  }

  return {
    load,
    createHeader,
    getRunningShift,
    recordFix,
    recordStatus,
    updateStatus,
    endExpiredShift,
  };
}

export type Tracker = ReturnType<typeof createTracker>;
