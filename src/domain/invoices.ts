import * as z from 'zod/mini';

import type { Schemas } from '@/services/api/client';

import type { DateRange } from './dates';
import { createHundredthsSchema, createTextSchema, MAX_NAME_LENGTH } from './fieldSchemas';

export type InvoiceScope = Schemas['InvoiceScope'];
export type Invoice = Schemas['InvoiceOut'];
export type InvoiceDetail = Schemas['InvoiceDetailOut'];
export type InvoicePreview = Schemas['InvoicePreviewOut'];
export type InvoiceLine = Schemas['InvoiceLineOut'];
export type HourlyDay = Schemas['HourlyDayOut'];
export type VolumeTicket = Schemas['VolumeTicketOut'];

const MAX_TONS_PER_YARD = 3;

export function getScope(invoice: InvoiceScope): InvoiceScope {
  const { projectId, fleetCompanyId, periodStart, periodEnd } = invoice;
  return { projectId, fleetCompanyId, periodStart, periodEnd };
}

export function getPeriod({ periodStart, periodEnd }: InvoiceScope): DateRange {
  return { start: periodStart, end: periodEnd };
}

/** Returns what the server compares with the current lines before it issues. */
export function getConfirmation({ totalCents, lines }: InvoicePreview): Schemas['InvoiceIssue'] {
  return {
    expectedTotalCents: totalCents,
    expectedTicketIds: lines.flatMap(({ ticketId }) => ticketId ?? []),
  };
}

export function getDistinctRates(lines: InvoiceLine[]) {
  const rates = new Map(
    lines.map(({ basis, unitCents }) => [
      `${basis}/${unitCents}`,
      { basis, amountCents: unitCents },
    ]),
  );
  return [...rates.values()];
}

export function hasTimeToCheck({ gaps, earlyMinutes }: HourlyDay): boolean {
  return gaps.length > 0 || earlyMinutes > 0;
}

export interface MaterialGroup {
  material: string;
  /** The tickets that a factor converts: those without tons, or all when each has them. */
  tickets: VolumeTicket[];
  isConverted: boolean;
}

export function groupByMaterial(tickets: VolumeTicket[]): MaterialGroup[] {
  const groups = new Map<string, [VolumeTicket, ...VolumeTicket[]]>();
  for (const ticket of tickets) {
    const group = groups.get(ticket.material.toLowerCase());
    if (group) group.push(ticket);
    else groups.set(ticket.material.toLowerCase(), [ticket]);
  }
  return [...groups.values()].map((group) => {
    const unconverted = group.filter(({ billableTons }) => billableTons === null);
    const isConverted = unconverted.length === 0;
    return { material: group[0].material, tickets: isConverted ? group : unconverted, isConverted };
  });
}

/** Parses the tons of `cubicYards` into hundredths. A factor is the tons of one cubic yard. */
export function createTonsSchema(cubicYards: number) {
  const maxHundredths = Math.round(cubicYards * 100) * MAX_TONS_PER_YARD;
  return z.object({
    tons: createHundredthsSchema('invoices.tons.invalid', maxHundredths, 'invoices.tons.tooHeavy'),
  });
}

export function createDeductionSchema(deductibleMinutes: number) {
  return z.object({
    minutes: z.pipe(
      z.pipe(z.string(), z.transform(Number)),
      z
        .int('invoices.hours.invalidMinutes')
        .check(
          z.positive('invoices.hours.invalidMinutes'),
          z.maximum(deductibleMinutes, 'invoices.hours.tooManyMinutes'),
        ),
    ),
    reason: createTextSchema(MAX_NAME_LENGTH, 'invoices.hours.reasonRequired'),
  });
}
