import { randomUUID } from 'node:crypto';

import { addMinutes, DUMP_SITE, LOAD_SITE, type Job } from './scenario';

const PING_INTERVAL_MIN = 0.5;
const MINUTES = { arrivedLoad: -6, arrivedDump: 9, dumped: 14 };

/** Drives east, then north. `fraction` is the share of the haul that is done. */
function getPosition(fraction: number) {
  const getShare = (value: number) => Math.min(1, Math.max(0, value));
  return {
    lng: LOAD_SITE.lng + (DUMP_SITE.lng - LOAD_SITE.lng) * getShare(fraction * 2),
    lat: LOAD_SITE.lat + (DUMP_SITE.lat - LOAD_SITE.lat) * getShare(fraction * 2 - 1),
  };
}

/** Files a 20-minute haul with its GPS trail. Without overrides, the ticket ends verified. */
export async function fileTrackedTicket(
  { driver, assignment }: Job,
  loadedAt: string,
  overrides: { load?: object; dump?: object } = {},
) {
  const id = randomUUID();
  const pings = [];
  for (let minute = MINUTES.arrivedLoad; minute <= MINUTES.dumped; minute += PING_INTERVAL_MIN) {
    pings.push({
      recordedAt: addMinutes(loadedAt, minute),
      accuracyM: 8,
      ...getPosition(minute / MINUTES.arrivedDump),
    });
  }
  await driver.post('/pings', { assignmentId: assignment.id, pings });
  await driver.post('/tickets', {
    id,
    assignmentId: assignment.id,
    material: 'Crushed stone',
    quantity: 18.1,
    unit: 't',
    arrivedLoadAt: addMinutes(loadedAt, MINUTES.arrivedLoad),
    loadedAt,
    loadLat: LOAD_SITE.lat,
    loadLng: LOAD_SITE.lng,
    ...overrides.load,
  });
  return driver.post(`/tickets/${id}/dump`, {
    arrivedDumpAt: addMinutes(loadedAt, MINUTES.arrivedDump),
    dumpedAt: addMinutes(loadedAt, MINUTES.dumped),
    dumpLat: DUMP_SITE.lat,
    dumpLng: DUMP_SITE.lng,
    ...overrides.dump,
  });
}
