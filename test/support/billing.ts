/** Builds past work, rates and invoices through the public API. */
import { randomUUID } from 'node:crypto';

import { addCalendarDays, getToday, toInstant } from '@/domain/dates';

import { addMinutes, createRequest, TIME_ZONE, type Job } from './scenario';

export interface LoadPlan {
  /** The wall-clock time of arrival at the load site. */
  arrival: string;
  waitMinutes?: number;
  haulMinutes?: number;
  material?: string;
  quantity?: number;
  unit?: 't' | 'yd3';
}

export function getDaysAgo(dayCount: number) {
  return addCalendarDays(getToday(TIME_ZONE), -dayCount);
}

export function setRate({ manager, project, dispatcher }: Job, basis: string, amountCents: number) {
  return manager.post('/rates', {
    projectId: project.id,
    fleetCompanyId: dispatcher.user.companyId,
    basis,
    amountCents,
    effectiveDate: project.startDate,
  });
}

/** Assigns the job's truck and driver on a past `date`, and files a submitted ticket per load. */
export async function haulLoads(job: Job, date: string, loads: LoadPlan[]) {
  const { manager, project, dispatcher, driver, truck } = job;
  const request = await createRequest(manager, project, dispatcher, { date });
  const assignment = await dispatcher.post('/assignments', {
    requestId: request.id,
    truckId: truck.id,
    driverId: driver.user.id,
  });
  const tickets = [];
  for (const { arrival, waitMinutes = 10, haulMinutes = 30, ...cargo } of loads) {
    const id = randomUUID();
    const arrivedLoadAt = toInstant({ date, time: arrival }, TIME_ZONE);
    await driver.post('/tickets', {
      id,
      assignmentId: assignment.id,
      material: 'Crushed stone',
      quantity: 18.2,
      unit: 't',
      ...cargo,
      arrivedLoadAt,
      loadedAt: addMinutes(arrivedLoadAt, waitMinutes),
    });
    tickets.push(
      await driver.post(`/tickets/${id}/dump`, {
        arrivedDumpAt: addMinutes(arrivedLoadAt, waitMinutes + haulMinutes),
        dumpedAt: addMinutes(arrivedLoadAt, waitMinutes + haulMinutes + 4),
      }),
    );
  }
  return tickets;
}

export async function haulApprovedLoads(job: Job, date: string, loads: LoadPlan[]) {
  const tickets = await haulLoads(job, date, loads);
  for (const { id } of tickets) await job.manager.post(`/tickets/${id}/approve`);
  return tickets;
}

export function getInvoiceScope(job: Job, periodStart: string, periodEnd = periodStart) {
  const fleetCompanyId = job.dispatcher.user.companyId;
  return { projectId: job.project.id, fleetCompanyId, periodStart, periodEnd };
}

export function getPreviewPath(job: Job, periodStart: string, periodEnd = periodStart) {
  return `/invoice-preview?${new URLSearchParams(getInvoiceScope(job, periodStart, periodEnd))}`;
}

export async function createIssuedInvoice(job: Job, periodStart: string, periodEnd = periodStart) {
  const draft = await job.manager.post('/invoices', getInvoiceScope(job, periodStart, periodEnd));
  return job.manager.post(`/invoices/${draft.id}/issue`, {
    expectedTotalCents: draft.totalCents,
    expectedTicketIds: draft.lines.flatMap(({ ticketId }: { ticketId?: string }) => ticketId ?? []),
  });
}
