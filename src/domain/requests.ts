import * as z from 'zod/mini';

import type { Schemas } from '@/services/api/client';

import { addCalendarDays, type CalendarDate } from './dates';
import { MAX_NOTE_LENGTH } from './fieldSchemas';
import { TRUCK_TYPES } from './fleets';

export type TruckRequest = Schemas['TruckRequestOut'];

export const MAX_REQUEST_QUANTITY = 50;

const DEFAULT_START_TIME = '07:00';
const INVALID_QUANTITY = 'dispatch.form.invalidQuantity';

const siteIdSchema = z.string().check(z.minLength(1, 'dispatch.form.chooseSite'));

export const requestSchema = z.object({
  truckType: z.enum(TRUCK_TYPES),
  quantity: z
    .int()
    .check(z.gte(1, INVALID_QUANTITY), z.lte(MAX_REQUEST_QUANTITY, INVALID_QUANTITY)),
  date: z.string(),
  startTime: z.string(),
  loadSiteId: siteIdSchema,
  dumpSiteId: siteIdSchema,
  notes: z.string().check(z.trim(), z.maxLength(MAX_NOTE_LENGTH, 'common.field.tooLong')),
  fleetIds: z.array(z.string()).check(z.minLength(1, 'dispatch.form.chooseFleet')),
});

export type RequestValues = z.infer<typeof requestSchema>;

interface RequestChoices {
  today: CalendarDate;
  loadSiteIds: string[];
  dumpSiteIds: string[];
  fleetIds: string[];
}

/** Returns `preferredId` while it is a choice, else the only choice, else an empty string. */
function chooseSiteId(siteIds: string[], preferredId: string | undefined): string {
  if (preferredId) return siteIds.includes(preferredId) ? preferredId : '';
  return siteIds.length === 1 ? (siteIds[0] ?? '') : '';
}

/** Returns the values that the form starts with: for tomorrow, or the day after `repeated`. */
export function createRequestValues(
  { today, loadSiteIds, dumpSiteIds, fleetIds }: RequestChoices,
  repeated?: TruckRequest,
): RequestValues {
  const defaultFleetIds = fleetIds.length === 1 ? fleetIds : [];
  return {
    truckType: repeated?.truckType ?? 'triaxle',
    quantity: repeated?.quantity ?? 1,
    date: addCalendarDays(repeated && repeated.date > today ? repeated.date : today, 1),
    startTime: repeated?.startTime ?? DEFAULT_START_TIME,
    loadSiteId: chooseSiteId(loadSiteIds, repeated?.loadSiteId),
    dumpSiteId: chooseSiteId(dumpSiteIds, repeated?.dumpSiteId),
    notes: repeated?.notes ?? '',
    fleetIds: repeated?.fleetIds.filter((id) => fleetIds.includes(id)) ?? defaultFleetIds,
  };
}

/** Whether the request's trucks and drivers can still change. */
export function isRequestLive({ state, isProjectClosed }: TruckRequest): boolean {
  return state !== 'cancelled' && !isProjectClosed;
}

/** Returns how many more trucks the request takes. */
export function countMissingTrucks(request: TruckRequest): number {
  return isRequestLive(request) ? request.quantity - request.assignedCount : 0;
}

/** Whether every fleet that the user can see has declined. A dispatcher sees only their own. */
export function isDeclined({ state, fleets }: TruckRequest): boolean {
  return state !== 'cancelled' && fleets.every(({ answer }) => answer === 'declined');
}
