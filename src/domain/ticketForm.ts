import * as z from 'zod/mini';

import { toInstant, toWallClock, type CalendarDate } from './dates';
import { formatHundredths } from './decimals';
import { createHundredthsSchema, nameSchema, noteSchema } from './fieldSchemas';
import { UNITS } from './ticketRules';
import type { Schemas } from '@/services/api/client';

const TIME_FIELDS = ['arrivedLoadAt', 'loadedAt', 'arrivedDumpAt', 'dumpedAt', 'closedAt'] as const;

export type TimeField = (typeof TIME_FIELDS)[number];

const wallClockSchema = z.object({ date: z.string(), time: z.string() });
const filledWallClockSchema = wallClockSchema.check(
  z.refine(({ time }) => time !== '', 'common.field.required'),
);

/** The fields of a correction and of an office entry. A time that is absent is not shown. */
export const ticketFormSchema = z.object({
  assignmentId: z.string().check(z.minLength(1, 'common.field.required')),
  material: nameSchema,
  quantity: z.pipe(
    createHundredthsSchema('tickets.form.invalidQuantity'),
    z.transform(formatHundredths),
  ),
  unit: z.enum(UNITS),
  scaleTicketNumber: z.string().check(z.trim()),
  loadSiteId: z.optional(z.string()),
  dumpSiteId: z.optional(z.string()),
  // A paper slip seldom has arrival times, so those may stay empty.
  times: z.partial(
    z.object({
      arrivedLoadAt: wallClockSchema,
      loadedAt: filledWallClockSchema,
      arrivedDumpAt: wallClockSchema,
      dumpedAt: filledWallClockSchema,
      closedAt: filledWallClockSchema,
    }),
  ),
  reason: noteSchema,
});

export type TicketFormValues = z.output<typeof ticketFormSchema>;

export function getCorrectionDefaults(ticket: Schemas['TicketOut']): TicketFormValues {
  const times = TIME_FIELDS.flatMap((field) =>
    ticket[field] ? [[field, toWallClock(ticket[field], ticket.timeZone)]] : [],
  );
  return {
    assignmentId: ticket.assignmentId,
    material: ticket.material,
    quantity: ticket.quantity,
    unit: ticket.unit,
    scaleTicketNumber: ticket.scaleTicketNumber ?? '',
    loadSiteId: ticket.loadSiteId,
    dumpSiteId: ticket.dumpSiteId,
    times: Object.fromEntries(times),
    reason: '',
  };
}

export function getOfficeEntryDefaults(workDate: CalendarDate): TicketFormValues {
  const unsetTime = { date: workDate, time: '' };
  return {
    assignmentId: '',
    material: '',
    quantity: '',
    unit: 't',
    scaleTicketNumber: '',
    times: {
      arrivedLoadAt: unsetTime,
      loadedAt: unsetTime,
      arrivedDumpAt: unsetTime,
      dumpedAt: unsetTime,
    },
    reason: '',
  };
}

export function listTimeFields(times: TicketFormValues['times']): TimeField[] {
  return TIME_FIELDS.filter((field) => times[field]);
}

/**
 * Returns only what differs from `originalValues`. An untouched time keeps its seconds, and an
 * untouched field keeps a value that another reviewer has set since.
 */
export function buildCorrection(
  values: TicketFormValues,
  originalValues: TicketFormValues,
  timeZone: string,
): Schemas['CorrectionCreate'] {
  const originalFields: Record<string, unknown> = flattenValues(originalValues, timeZone);
  const changedFields = Object.entries(flattenValues(values, timeZone)).filter(
    ([field, value]) => value !== originalFields[field],
  );
  return { ...Object.fromEntries(changedFields), reason: values.reason };
}

export function buildOfficeEntry(
  values: TicketFormValues,
  timeZone: string,
): Schemas['OfficeEntryCreate'] {
  const { loadedAt = '', dumpedAt = '', ...fields } = flattenValues(values, timeZone);
  return { ...fields, loadedAt, dumpedAt };
}

function flattenValues({ times, ...fields }: TicketFormValues, timeZone: string) {
  const instants: Partial<Record<TimeField, string>> = Object.fromEntries(
    TIME_FIELDS.flatMap((field) =>
      times[field]?.time ? [[field, toInstant(times[field], timeZone)]] : [],
    ),
  );
  return { ...fields, ...instants };
}
