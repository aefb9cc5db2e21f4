import { addCalendarDays, getToday } from '@/domain/dates';

import {
  createProject,
  createRequest,
  createTruck,
  DUMP_SITE,
  getMinutesAgo,
  inviteColleague,
  inviteFleet,
  LOAD_SITE,
  signUp,
  TIME_ZONE,
} from '../support/scenario';

const NAMES = {
  en: {
    manager: 'Morgan Lee',
    contractor: 'Example Civil',
    project: 'Route 9 Widening',
    sites: [LOAD_SITE, DUMP_SITE],
    fleets: ['Example Hauling', 'Sample Trucking'],
    drivers: ['Drew Carter', 'Ana Ruiz', 'Ben Cole'],
    notes: 'Crushed stone, 3/4". Enter by gate 2 and ask for Luis.',
    reason: 'All our triaxles are booked that day',
  },
  es: {
    manager: 'María Guadalupe Fernández de Castro',
    contractor: 'Constructora Internacional del Valle Central',
    project: 'Ampliación de la Carretera Interestatal 294 Norte',
    sites: [
      { ...LOAD_SITE, name: 'Cantera de la Sierra Madre Occidental' },
      { ...DUMP_SITE, name: 'Relleno del Distribuidor Poniente' },
    ],
    fleets: ['Transportes y Acarreos Hermanos Villaseñor', 'Fletes Especializados de la Frontera'],
    drivers: ['Francisco Javier Hernández Montenegro', 'Ana Ruiz', 'Maximiliano Echeverría'],
    notes: 'Piedra triturada de 3/4". Entren por la puerta 2 y pregunten por Luis.',
    reason: 'Ese día tenemos todos los camiones en otra obra',
  },
} as const;

/** A project with two fleets, a request that is under way today, and an open one for tomorrow. */
export async function createDispatchScenario(apiUrl: string, locale: keyof typeof NAMES) {
  const names = NAMES[locale];
  const manager = await signUp(apiUrl, { name: names.manager, companyName: names.contractor });
  const project = await createProject(manager, { name: names.project, sites: names.sites });
  const dispatcher = await inviteFleet(manager, project.id, names.fleets[0]);
  const rival = await inviteFleet(manager, project.id, names.fleets[1]);
  const fleetIds = [dispatcher.user.companyId, rival.user.companyId];
  await manager.post('/rates', {
    projectId: project.id,
    fleetCompanyId: fleetIds[0],
    basis: 'per_load',
    amountCents: 12_000,
    currency: 'USD',
  });

  const request = await createRequest(manager, project, dispatcher, {
    fleetIds,
    quantity: 4,
    notes: names.notes,
  });
  await rival.post(`/truck-requests/${request.id}/decline`, { reason: names.reason });
  const openRequest = await createRequest(manager, project, dispatcher, {
    fleetIds,
    truckType: locale === 'es' ? 'side_dump' : 'triaxle',
    quantity: locale === 'es' ? 12 : 5,
    date: addCalendarDays(getToday(TIME_ZONE), 1),
    startTime: '07:00',
  });

  const drivers = [];
  for (const [index, name] of names.drivers.entries()) {
    const driver = await inviteColleague(dispatcher, 'driver', name);
    const truck = await createTruck(dispatcher, String(214 + index));
    const body = { requestId: request.id, truckId: truck.id, driverId: driver.user.id };
    const { id } = await dispatcher.post('/assignments', body);
    const startedAt = getMinutesAgo(200 - 15 * index);
    if (index < 2) await driver.post(`/assignments/${id}/start`, { startedAt });
    drivers.push(driver);
  }
  await createTruck(dispatcher, '231');

  for (const account of [manager, dispatcher, ...drivers]) {
    account.user = await account.send('PATCH', '/me', { locale });
  }
  return { manager, project, dispatcher, drivers, request, openRequest };
}
