import { addCalendarDays, getToday } from '@/domain/dates';

import {
  createJob,
  createRequest,
  fileTicket,
  getMinutesAgo,
  startShift,
  TIME_ZONE,
} from '../support/scenario';
import { fileTrackedTicket } from '../support/verifiedTickets';
import { expect, test } from './fixtures';

async function createStartedJob(apiUrl: string) {
  const job = await createJob(apiUrl);
  await startShift(job);
  return job;
}

test('acceptance 6: a dispute is blocked without a note and saved with one', async ({
  apiUrl,
  openApp,
}) => {
  const job = await createStartedJob(apiUrl);
  const { id } = await fileTicket(job);
  const page = await openApp(job.manager, `/tickets?projectId=${job.project.id}`);

  await page.getByRole('button', { name: /#0001/ }).click();
  await page.getByRole('button', { name: 'Dispute', exact: true }).click();
  await page.getByRole('button', { name: 'Dispute ticket' }).click();
  await expect(page.getByText('Add a note, so the fleet knows what’s wrong.')).toBeVisible();
  expect((await job.manager.get(`/tickets/${id}`)).state).toBe('submitted');

  await page.getByLabel('Note').fill('The scale slip says 16.2 tons.');
  await page.getByRole('button', { name: 'Dispute ticket' }).click();
  await expect(page.getByText('Why it’s disputed')).toBeVisible();
  expect((await job.manager.get(`/tickets/${id}`)).state).toBe('disputed');
});

test('bulk approval leaves the flagged ticket to review', async ({ apiUrl, openApp }) => {
  const job = await createStartedJob(apiUrl);
  await fileTrackedTicket(job, getMinutesAgo(150));
  await fileTrackedTicket(job, getMinutesAgo(110));
  await fileTrackedTicket(job, getMinutesAgo(70), { dump: { dumpLat: 41.826 } });
  const page = await openApp(job.manager, `/tickets?projectId=${job.project.id}`);

  await page.getByRole('button', { name: 'Approve 2 verified tickets' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Approve 2 verified tickets' })
    .click();

  await expect(page.getByRole('radio', { name: 'Approved 2' })).toBeVisible();
  await expect(page.getByRole('button', { name: /#000/ })).toHaveText([/#0003.*Off-site/]);
});

test('a correction shows in the history and stays signed', async ({ apiUrl, openApp }) => {
  const job = await createStartedJob(apiUrl);
  const { id } = await fileTicket(job);
  const page = await openApp(job.manager, `/tickets/${id}`);

  await page.getByRole('button', { name: /Correct ticket/ }).click();
  await page.getByLabel('Quantity').fill('16,2');
  await page.getByLabel('Reason for the correction').fill('Matches the scale slip');
  await page.getByRole('button', { name: 'Save correction' }).click();

  await expect(page.getByText('Quantity: from 18.1 to 16.2')).toBeVisible();
  await expect(page.getByText(/Corrected by a reviewer, unchanged since/)).toBeVisible();
});

test('a dispatcher enters a ticket for a dead phone', async ({ apiUrl, openApp }) => {
  const { manager, project, dispatcher, truck, driver } = await createJob(apiUrl);
  const yesterday = addCalendarDays(getToday(TIME_ZONE), -1);
  const request = await createRequest(manager, project, dispatcher, { date: yesterday });
  await dispatcher.post('/assignments', {
    requestId: request.id,
    truckId: truck.id,
    driverId: driver.user.id,
  });
  const page = await openApp(dispatcher, '/fleet/tickets');

  await page.getByRole('button', { name: 'Enter a ticket' }).click();
  await page.getByRole('button', { name: /^Work date/ }).click();
  if (getToday(TIME_ZONE).endsWith('-01'))
    await page.getByRole('button', { name: 'Previous month' }).click();
  await page
    .getByRole('radio', { name: new RegExp(`^\\w+ ${Number(yesterday.slice(-2))}(,|$)`) })
    .click();
  await page.getByRole('button', { name: /^Truck and driver/ }).click();
  await page.getByRole('radio', { name: /Truck 214/ }).click();
  await page.getByLabel('Material').fill('Select fill');
  await page.getByLabel('Quantity').fill('17.5');
  for (const [label, time] of Object.entries({
    Arrived: '08:00',
    Loaded: '08:10',
    'At dump': '08:40',
    Dumped: '08:45',
  })) {
    await page.getByRole('button', { name: `${label}: Choose` }).click();
    const sheet = page.getByRole('dialog', { name: label });
    await sheet.getByLabel(label).fill(time);
    await sheet.getByRole('button', { name: 'Done' }).click();
  }
  await page.getByLabel('Why the driver didn’t file it').fill('Flat battery');
  await page.getByRole('button', { name: 'Save ticket' }).click();

  await expect(page.getByText('Entered by the office, not on the driver’s phone')).toBeVisible();
  await expect(page.getByText('Haul 30 min')).toBeVisible();
});
