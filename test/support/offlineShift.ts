import type { Coordinates } from '@/domain/coordinates';

import type { DriverPhone } from './driverPhone';
import { DUMP_SITE, LOAD_SITE } from './scenario';

// Each leg takes 15 minutes, so that a cycle makes about 120 pings.
const FIXES_PER_LEG = 180;

async function driveBetween(phone: DriverPhone, from: Coordinates, to: Coordinates) {
  for (let fixIndex = 1; fixIndex <= FIXES_PER_LEG; fixIndex++) {
    const fraction = fixIndex / FIXES_PER_LEG;
    const lat = from.lat + (to.lat - from.lat) * fraction;
    await phone.stayAt({ lat, lng: from.lng + (to.lng - from.lng) * fraction }, 5);
  }
}

/** Works a shift of half-hour cycles without a connection. Returns its tickets, oldest first. */
export async function haulOfflineShift(
  phone: DriverPhone,
  assignmentId: string,
  loadCount: number,
) {
  phone.isOffline = true;
  await phone.engine.startShift(assignmentId);
  const tickets = [];
  for (let loadIndex = 0; loadIndex < loadCount; loadIndex++) {
    await driveBetween(phone, DUMP_SITE, LOAD_SITE);
    const draft = phone.createDraft();
    const loadedAt = new Date(phone.now).toISOString();
    await phone.engine.submitLoad(draft);
    await driveBetween(phone, LOAD_SITE, DUMP_SITE);
    await phone.engine.completeDump();
    tickets.push({ id: draft.ticketId, loadedAt, dumpedAt: new Date(phone.now).toISOString() });
  }
  await phone.engine.endShift();
  return tickets;
}
