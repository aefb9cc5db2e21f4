import * as z from 'zod/mini';

import type { Schemas } from '@/services/api/client';

import type { CalendarDate } from './dates';
import { formatHundredths } from './decimals';
import { createHundredthsSchema, createTextSchema, emailSchema, nameSchema } from './fieldSchemas';

export const TRUCK_TYPES = ['tandem', 'triaxle', 'semi_end', 'side_dump'] as const;
export const RATE_BASES = ['per_load', 'per_ton', 'per_hour'] as const;
export const MAX_TRUCK_LABEL_LENGTH = 20;

const MAX_CAPACITY_HUNDREDTHS = 400 * 100;
const MAX_RATE_CENTS = 10_000_000;

/** Whether the fleet can be sent requests for the project. */
export function isHaulingOn(link: Schemas['FleetLinkOut'], projectId: string): boolean {
  return link.status === 'active' && link.projectIds.includes(projectId);
}

/** `rates` must be ordered as the API lists them: by effective date, the last saved first. */
export function addRateStates<Rate extends { effectiveDate: CalendarDate }>(
  rates: Rate[],
  today: CalendarDate,
) {
  const currentRate = rates.find(({ effectiveDate }) => effectiveDate <= today);

  function getState(rate: Rate, index: number) {
    if (rate.effectiveDate === rates[index - 1]?.effectiveDate) return 'replaced';
    if (rate.effectiveDate > today) return 'scheduled';
    return rate === currentRate ? 'current' : 'past';
  }

  return rates.map((rate, index) => ({ ...rate, state: getState(rate, index) }) as const);
}

export const truckSchema = z.object({
  number: createTextSchema(MAX_TRUCK_LABEL_LENGTH),
  plate: createTextSchema(MAX_TRUCK_LABEL_LENGTH),
  type: z.enum(TRUCK_TYPES),
  capacityTons: z.pipe(
    createHundredthsSchema('fleets.truck.invalidCapacity', MAX_CAPACITY_HUNDREDTHS),
    z.transform(formatHundredths),
  ),
});

export const rateSchema = z.object({
  basis: z.enum(RATE_BASES),
  amountCents: createHundredthsSchema('fleets.rate.invalidAmount', MAX_RATE_CENTS),
  effectiveDate: z.nullable(z.string()),
});

export const fleetInviteSchema = z.object({
  companyName: nameSchema,
  dispatcherEmail: emailSchema,
});
