/** Puts trucks on the live map through the public API. */
import type { Coordinates } from '@/domain/coordinates';

import { createTruck, getMinutesAgo, inviteColleague, startShift, type Job } from './scenario';

/** Returns `job` with another driver and truck, on shift. */
export async function addTruckOnShift(job: Job, number: string, driverName: string): Promise<Job> {
  const driver = await inviteColleague(job.dispatcher, 'driver', driverName);
  const truck = await createTruck(job.dispatcher, number);
  const assignment = await job.dispatcher.post('/assignments', {
    requestId: job.request.id,
    truckId: truck.id,
    driverId: driver.user.id,
  });
  const truckJob = { ...job, driver, truck, assignment };
  await startShift(truckJob);
  return truckJob;
}

/** Sends one ping a minute, the last of them `minutesAgo`. */
export function sendPings({ driver, assignment }: Job, positions: Coordinates[], minutesAgo = 0) {
  const pings = positions.map(({ lat, lng }, index) => ({
    lat,
    lng,
    recordedAt: getMinutesAgo(minutesAgo + positions.length - 1 - index),
  }));
  return driver.post('/pings', { assignmentId: assignment.id, pings });
}

export function sendStatus({ driver, assignment }: Job, status: string, minutesAgo = 0) {
  const at = getMinutesAgo(minutesAgo);
  return driver.post('/status-events', {
    assignmentId: assignment.id,
    status,
    at,
    source: 'geofence',
  });
}

export function sendLocationIssue({ driver, assignment }: Job, locationIssue: string) {
  return driver.post('/pings', { assignmentId: assignment.id, pings: [], locationIssue });
}
