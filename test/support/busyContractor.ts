/** Builds a contractor in the middle of a working day, through the public API. */
import { addCalendarDays, getToday } from '@/domain/dates';

import {
  createEmail,
  createProject,
  createRequest,
  fileTicket,
  getMinutesAgo,
  inviteColleague,
  inviteFleet,
  LOAD_SITE,
  signUp,
  TIME_ZONE,
  type Job,
} from './scenario';
import { addTruckOnShift, sendLocationIssue, sendPings, sendStatus } from './trucks';
import { fileTrackedTicket } from './verifiedTickets';

const SHORT_NAMES = {
  contractor: 'Example Civil',
  project: 'Route 9 Widening',
  fleet: 'Example Hauling',
};
export const LONG_NAMES = {
  contractor: 'Constructora Hermanos Villanueva del Noroeste',
  project: 'Ampliación del Periférico Poniente, tramo Santa Catarina',
  fleet: 'Transportes y Acarreos Especializados Montemayor',
};

const TRUCKS = [
  { number: '118', driver: 'Sam Whitaker', status: 'on_site', loadMinutesAgo: [225, 150, 110, 70] },
  { number: '122', driver: 'Lena Park', status: 'loaded', loadMinutesAgo: [160, 120, 80, 40] },
  { number: '207', driver: 'Ana Duarte', status: 'en_route', loadMinutesAgo: [100, 62, 25] },
  { number: '214', driver: 'Drew Carter', status: 'en_route', loadMinutesAgo: [90, 50] },
  { number: '305', driver: 'Chris Boyd', status: 'dumping', loadMinutesAgo: [] },
];

async function addTrucks(job: Job) {
  for (const { number, driver, status, loadMinutesAgo } of TRUCKS) {
    const truckJob = await addTruckOnShift(job, number, driver);
    for (const minutes of loadMinutesAgo) await fileTrackedTicket(truckJob, getMinutesAgo(minutes));
    await sendPings(truckJob, [LOAD_SITE]);
    await sendStatus(truckJob, status);
  }
  const silentJob = await addTruckOnShift(job, '309', 'Pat Novak');
  await fileTicket(silentJob);
  await sendLocationIssue(silentJob, 'turned_off');
}

export async function createBusyContractor(apiUrl: string, names = SHORT_NAMES) {
  const manager = await signUp(apiUrl, { name: 'Morgan Lee', companyName: names.contractor });
  const superintendent = await inviteColleague(manager, 'superintendent', 'Riley Chen');
  const today = getToday(TIME_ZONE);
  const project = await createProject(manager, {
    name: names.project,
    endDate: addCalendarDays(today, 110),
    memberIds: [superintendent.user.id],
  });
  const newProject = await createProject(manager, { name: 'Shoreline Levee', jobNumber: '2390' });

  const dispatcher = await inviteFleet(manager, project.id, names.fleet);
  await inviteFleet(manager, project.id, 'Sample Trucking');
  await manager.post('/fleet-links', {
    companyName: 'Valley Dirt',
    dispatcherEmail: createEmail(),
    projectIds: [project.id],
  });
  const rate = { projectId: project.id, fleetCompanyId: dispatcher.user.companyId };
  await manager.post('/rates', { ...rate, basis: 'per_load', amountCents: 11_500 });
  await manager.post('/rates', { ...rate, basis: 'per_load', amountCents: 12_000 });

  const request = await createRequest(manager, project, dispatcher, { quantity: 8 });
  await addTrucks({ manager, project, dispatcher, request } as Job);
  return { manager, superintendent, dispatcher, project, newProject };
}
