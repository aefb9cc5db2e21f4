import { createJob, DUMP_SITE, fileTicket, LOAD_SITE, startShift } from '../support/scenario';
import { addTruckOnShift, sendPings, sendStatus } from '../support/trucks';
import { expect, test } from './fixtures';

test('the open map follows a shift from start to end', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  const page = await openApp(job.manager, `/projects/${job.project.id}/map`);
  await expect(page.getByText('No trucks on shift')).toBeVisible();

  await startShift(job);
  await expect(page.getByText('1 truck has no position yet')).toBeVisible();
  await sendPings(job, [LOAD_SITE]);
  await expect(page.getByRole('button', { name: 'Truck 214, En Route' })).toBeVisible();
  await sendStatus(job, 'on_site');
  await expect(page.getByRole('button', { name: 'Truck 214, On-Site' })).toBeVisible();

  const endedAt = new Date().toISOString();
  await job.dispatcher.post(`/assignments/${job.assignment.id}/end`, { endedAt });
  await expect(page.getByText('No trucks on shift')).toBeVisible();
});

test('a cluster opens to its trucks, and a truck to its tickets', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  await fileTicket(job);
  await sendPings(job, [DUMP_SITE]);
  const secondJob = await addTruckOnShift(job, '305', 'Chris Boyd');
  await sendPings(secondJob, [{ ...DUMP_SITE, lat: DUMP_SITE.lat + 0.0005 }]);
  const page = await openApp(job.manager, `/projects/${job.project.id}/map`);

  await page.getByRole('button', { name: '2 trucks here. Zoom in' }).click();
  await page.getByRole('button', { name: /^Truck 214/ }).click();
  await page.getByRole('button', { name: /#0001/ }).click();
  await expect(page.getByRole('button', { name: 'Approve' })).toBeVisible();
});

test('the fleet map catches up after a lost connection', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  await sendPings(job, [DUMP_SITE]);
  const page = await openApp(job.dispatcher, '/fleet/map');
  await expect(page.getByRole('button', { name: 'Truck 214, En Route' })).toBeVisible();

  await page.context().setOffline(true);
  await sendStatus(job, 'dumping');
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Truck 214, Dumping' })).toBeVisible();
});
