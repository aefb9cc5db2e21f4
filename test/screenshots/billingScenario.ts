import { getDaysAgo, haulApprovedLoads, setRate, type LoadPlan } from '../support/billing';
import {
  createManager,
  createProject,
  createTruck,
  inviteColleague,
  inviteFleet,
  type Job,
} from '../support/scenario';

const NAMES = {
  en: {
    project: 'Route 9 Widening',
    fleets: ['Example Hauling', 'Sample Trucking', 'Demo Dirt'],
    materials: ['Crushed stone', 'Fill dirt'],
  },
  es: {
    project: 'Ampliación de la Carretera Interestatal Norte, Tramo 4',
    fleets: [
      'Transportes y Acarreos Hermanos Villaseñor',
      'Materiales del Noroeste',
      'Volteos Peña',
    ],
    materials: ['Piedra caliza triturada y lavada de 3/4"', 'Tierra de relleno'],
  },
};
const ARRIVALS = ['06:10', '07:05', '08:00', '08:50', '09:40', '10:30', '12:40', '13:30'];
const WAIT_MINUTES = [9, 17, 11, 7, 6, 5, 10, 6];

function planLoads(loadCount: number, offsetMinutes: number, cargo: Partial<LoadPlan>) {
  return ARRIVALS.slice(0, loadCount).map((arrival, index) => ({
    arrival,
    waitMinutes: (WAIT_MINUTES[index] ?? 0) + offsetMinutes,
    haulMinutes: 19,
    quantity: (179 + (index % 3) * 4) / 10,
    ...cargo,
  }));
}

/** A project with yesterday's approved loads of three fleets, each on another kind of rate. */
export async function createBillingScenario(apiUrl: string, locale: 'en' | 'es') {
  const { fleets, materials, ...names } = NAMES[locale];
  const manager = await createManager(apiUrl);
  const project = await createProject(manager, { name: names.project });

  async function addTruck(job: Pick<Job, 'dispatcher'>, number: string, loads: LoadPlan[]) {
    const driver = await inviteColleague(job.dispatcher, 'driver', 'Drew Carter');
    const truck = await createTruck(job.dispatcher, number);
    const truckJob = { ...job, manager, project, driver, truck } as Job;
    await haulApprovedLoads(truckJob, getDaysAgo(1), loads);
    return truckJob;
  }

  async function addFleet(index: number, basis: string, amountCents: number, loads: LoadPlan[]) {
    const dispatcher = await inviteFleet(manager, project.id, fleets[index]);
    const job = await addTruck({ dispatcher }, String(214 + index * 100), loads);
    await setRate(job, basis, amountCents);
    return job;
  }

  const stone = { material: materials[0] };
  const dirt = { material: materials[1], quantity: 14, unit: 'yd3' } as const;
  const perLoad = await addFleet(0, 'per_load', 12_000, planLoads(6, 0, stone));
  await addTruck(perLoad, '207', planLoads(5, 2, stone));
  const perHour = await addFleet(1, 'per_hour', 11_000, planLoads(8, 3, stone));
  const perTon = await addFleet(2, 'per_ton', 875, planLoads(4, 1, dirt));
  manager.user = await manager.send('PATCH', '/me', { locale });
  return { manager, project, perLoad, perHour, perTon };
}
