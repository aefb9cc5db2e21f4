import type { Schemas } from '@/services/api/client';

import { createDriverAssignment, createDriverTicket } from '../factories/driver';
import { FakeApi, type RecordedRequest } from './api';

type Work = Schemas['DriverWorkOut'];

/** A FakeApi that serves one driver's work, and updates it on the routes of the queue. */
export class FakeDriverApi extends FakeApi {
  readonly work: Work;

  constructor(work: Partial<Work> = {}) {
    super();
    this.work = { assignments: [createDriverAssignment()], shift: null, tickets: [], ...work };
    this.acceptEverything();
  }

  /** Restores the routes that a test has told to fail or refuse. */
  acceptEverything() {
    this.reply('GET /driver/work', () => this.work);
    this.reply('POST /status-events', {});
    this.reply('POST /pings', () => ({ assignmentEnded: !this.work.shift, notifications: [] }));
    this.reply('POST /tickets', (request) => this.createTicket(request));
    for (const { id } of this.work.assignments) {
      this.reply(`POST /assignments/${id}/start`, ({ body }) =>
        this.startShift(id, (body as Schemas['ShiftStart']).startedAt),
      );
      this.reply(`POST /assignments/${id}/end`, () => Object.assign(this.work, { shift: null }));
    }
    this.work.tickets.forEach((ticket) => this.serveTicket(ticket));
    return this;
  }

  startShift(
    assignmentId = 'assignment-1',
    startedAt = new Date(Date.now() - 7_200_000).toISOString(),
  ) {
    this.work.shift = { assignmentId, startedAt, status: 'en_route', statusSince: startedAt };
    return this.work.shift;
  }

  createTicket({ body }: RecordedRequest) {
    const { id, material, quantity, unit, loadedAt } = body as Schemas['TicketCreate'];
    const knownTicket = this.work.tickets.find((ticket) => ticket.id === id);
    if (knownTicket) return knownTicket;
    const number = this.work.tickets.length + 1;
    const values = { id, number, material, quantity: String(quantity), unit, loadedAt };
    const ticket = createDriverTicket({ ...values, state: 'open', dumpedAt: null });
    this.work.tickets.unshift(ticket);
    this.serveTicket(ticket);
    return ticket;
  }

  getPostedRoutes() {
    return this.requests.map(({ route }) => route).filter((route) => route.startsWith('POST'));
  }

  getPings() {
    return this.getBodies('POST /pings').flatMap((body) => (body as Schemas['PingUpload']).pings);
  }

  getStatusEvents() {
    return this.getBodies('POST /status-events') as Schemas['StatusEventCreate'][];
  }

  private serveTicket(ticket: Schemas['DriverTicketOut']) {
    const submitTicket = ({ body }: RecordedRequest) =>
      Object.assign(ticket, body, { state: 'submitted' });
    this.reply(`POST /tickets/${ticket.id}/dump`, submitTicket);
    this.reply(`POST /tickets/${ticket.id}/not-dumped`, submitTicket);
    this.reply(`POST /tickets/${ticket.id}/photo`, ticket);
  }
}
