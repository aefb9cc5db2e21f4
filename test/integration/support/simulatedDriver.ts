import type { Coordinates } from '@/domain/coordinates';
import { getDumpArrival, getLoadArrival, type TicketDraft } from '@/domain/ticketOperations';
import { findOpenTicket } from '@/domain/workQueries';
import { getSituation } from '@/store/driver';

import { createFix } from '../../factories/driver';
import { DUMP_SITE, LOAD_SITE } from '../../support/scenario';
import type { FaultyPhone } from './faultyPhone';
import { encodePng } from './png';
import type { Random } from './random';

const PROBABILITIES = {
  offline: 0.3,
  waitForUpload: 0.15,
  fixes: 0.15,
  photo: 0.1,
  savedDraft: 0.5,
  reopenedForm: 0.5,
  notDumped: 0.1,
};
const NOT_DUMPED_REASONS = ['rejected', 'breakdown', 'cancelled'] as const;
const TRAVEL_TIME_MS = 120_000;

const formatTime = (time: number) => new Date(time).toISOString();

/** Hauls loads through the engine's commands, and repeats whatever is not shown as saved. */
export function createSimulatedDriver(device: FaultyPhone, random: Random) {
  const { phone, runAction, repeatAction } = device;
  const getCurrentSituation = () => getSituation(phone.state, phone.now);
  const getAssignment = () => phone.state.work.assignments[0]!;

  async function driveTo(site: Coordinates, hasFixes: boolean) {
    phone.now += TRAVEL_TIME_MS;
    if (hasFixes) await runAction(() => phone.location.deliverFixes(createFix(site, phone.now)));
    phone.now += random.getInteger(1000, 30_000);
  }

  /** The form opens on the stored draft, or else on a new ticket id. */
  function openForm(scaleTicketNumber: string): TicketDraft {
    const quantityText = (random.getInteger(500, 2500) / 100).toFixed(2);
    const unit = random.chooseItem(['t', 'yd3'] as const);
    return { ...(phone.state.draft ?? phone.createDraft()), scaleTicketNumber, quantityText, unit };
  }

  function describeLoad(draft: TicketDraft) {
    return {
      id: draft.ticketId,
      scaleTicketNumber: draft.scaleTicketNumber,
      quantity: draft.quantityText,
      unit: draft.unit,
      hasPhoto: draft.photoName !== null,
      arrivedLoadAt: formatTime(getLoadArrival(getCurrentSituation(), getAssignment()).arrivedAt),
      loadedAt: formatTime(phone.now),
    };
  }

  async function fillForm(scaleTicketNumber: string) {
    const draft = await repeatAction(async () => openForm(scaleTicketNumber));
    if (random.getBoolean(PROBABILITIES.photo)) {
      phone.photos.image = encodePng(random.getBytes());
      const capture = await repeatAction(() => phone.engine.addPhoto(draft));
      if (capture.outcome === 'captured') return { ...draft, photoName: capture.photoName };
    } else if (random.getBoolean(PROBABILITIES.savedDraft)) {
      await runAction(() => phone.engine.saveDraft(draft));
    }
    return draft;
  }

  async function submitLoad(scaleTicketNumber: string) {
    let draft = await fillForm(scaleTicketNumber);
    const attempts: ReturnType<typeof describeLoad>[] = [];
    return repeatAction(async () => {
      const shownAt = Date.parse(findOpenTicket(phone.state.work)?.loadedAt ?? '');
      const shownAttempt = attempts.find(({ loadedAt }) => Date.parse(loadedAt) === shownAt);
      if (shownAttempt) return shownAttempt;

      if (attempts.length > 0 && random.getBoolean(PROBABILITIES.reopenedForm)) {
        draft = openForm(scaleTicketNumber);
      }
      const attempt = describeLoad(draft);
      attempts.push(attempt);
      await phone.engine.submitLoad(draft);
      return attempt;
    });
  }

  function describeClosing(reason: (typeof NOT_DUMPED_REASONS)[number] | null) {
    const ticket = findOpenTicket(phone.state.work);
    if (!ticket) throw new Error('The load was reported as saved, but no ticket is open.');
    const { arrivedAt } = getDumpArrival(getCurrentSituation(), getAssignment(), ticket);
    const at = formatTime(phone.now);
    return reason
      ? { notDumpedReason: reason, arrivedDumpAt: null, dumpedAt: null, closedAt: at }
      : {
          notDumpedReason: null,
          arrivedDumpAt: formatTime(arrivedAt),
          dumpedAt: at,
          closedAt: null,
        };
  }

  async function closeTicket(ticketId: string) {
    const attempts: ReturnType<typeof describeClosing>[] = [];
    return repeatAction(async () => {
      const ticket = phone.state.work.tickets.find(({ id }) => id === ticketId);
      const shownAt = Date.parse(ticket?.dumpedAt ?? ticket?.closedAt ?? '');
      const shownAttempt = attempts.find(
        ({ dumpedAt, closedAt }) => Date.parse(dumpedAt ?? closedAt) === shownAt,
      );
      if (shownAttempt) return shownAttempt;

      const isDumped = !random.getBoolean(PROBABILITIES.notDumped);
      const reason = isDumped ? null : random.chooseItem(NOT_DUMPED_REASONS);
      const attempt = describeClosing(reason);
      attempts.push(attempt);
      await (reason ? phone.engine.reportNotDumped(reason) : phone.engine.completeDump());
      return attempt;
    });
  }

  /** Returns the ticket as the app reported it to the driver. */
  async function haulLoad(scaleTicketNumber: string) {
    const hasFixes = random.getBoolean(PROBABILITIES.fixes);
    device.setOnline(!random.getBoolean(PROBABILITIES.offline));
    await driveTo(LOAD_SITE, hasFixes);
    const load = await submitLoad(scaleTicketNumber);
    if (random.getBoolean(PROBABILITIES.waitForUpload)) await device.waitUntilSent();
    await driveTo(DUMP_SITE, hasFixes);
    const closing = await closeTicket(load.id);
    if (random.getBoolean(PROBABILITIES.waitForUpload)) await device.waitUntilSent();
    return { ...load, ...closing, state: 'submitted' };
  }

  return {
    haulLoad,
    startShift: () => repeatAction(() => phone.engine.startShift(getAssignment().id)),
    endShift: () => repeatAction(() => phone.engine.endShift()),
  };
}

export type ReportedTicket = Awaited<
  ReturnType<ReturnType<typeof createSimulatedDriver>['haulLoad']>
>;
