import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { pressButton } from '../e2e/steps/controls';
import { createJob, getMinutesAgo, startShift, type Job } from '../support/scenario';
import { fileTrackedTicket } from '../support/verifiedTickets';
import {
  captureQueryStates,
  captureScreen,
  captureSheet,
  SMALL_SPANISH_PHONE,
  test,
} from './capture';

async function uploadPhoto({ driver }: Job, ticketId: string) {
  const body = new FormData();
  body.set('photo', new Blob([await readFile('assets/hero.png')]), 'photo.png');
  const headers = { Authorization: `Bearer ${driver.token}` };
  await fetch(`${driver.apiUrl}/tickets/${ticketId}/photo`, { method: 'POST', headers, body });
}

async function createDayOfTickets(apiUrl: string, material = 'Crushed stone') {
  const job = await createJob(apiUrl);
  await startShift(job, getMinutesAgo(400));
  const tickets = [];
  for (const [index, quantity] of [18.2, 17.6, 18.9, 18.3, 20.2, 17.8, 19, 18.1].entries()) {
    const load = { material, quantity, ...(index === 4 && { loadLat: null, loadLng: null }) };
    const dump = index === 6 ? { dumpLat: 41.8251 } : {};
    tickets.push(await fileTrackedTicket(job, getMinutesAgo(330 - index * 40), { load, dump }));
  }
  await uploadPhoto(job, tickets[7].id);
  await job.manager.post(`/tickets/${tickets[0].id}/dispute`, {
    note: 'The scale slip says 16.2 tons.',
  });
  return { job, tickets, listPath: `/tickets?projectId=${job.project.id}` };
}

test('ticket list', async ({ apiUrl, openApp }) => {
  const { job, listPath } = await createDayOfTickets(apiUrl);
  const page = await openApp(job.manager, listPath);
  await page.getByText(/7 loads/).waitFor();
  await captureScreen(page, 'tickets');
  await captureSheet(page, /^Approve 5/, 'tickets-bulk-approval');
  await captureSheet(page, 'Filters', 'tickets-filters');
  await pressButton(page, 'Search');
  await page.getByRole('textbox').fill('9999');
  await page.getByText('No tickets here').waitFor();
  await captureScreen(page, 'tickets-no-match');
  await pressButton(page, 'Enter a ticket');
  await pressButton(page, 'Save ticket');
  await captureScreen(page, 'office-entry');
  await page.goto(new URL(listPath, page.url()).href);
  await captureQueryStates(page, 'tickets', /^\/tickets/, { canBeDenied: true });
});

test('ticket detail', async ({ apiUrl, openApp }) => {
  const { job, tickets } = await createDayOfTickets(apiUrl);
  const page = await openApp(job.manager, `/tickets/${tickets[7].id}`);
  await page.getByText('Ridge Quarry', { exact: true }).waitFor();
  await captureScreen(page, 'ticket');
  await captureSheet(page, 'Dispute', 'ticket-dispute');
  for (const [buttonName, name] of [
    ['Open the photo', 'ticket-photo'],
    ['Open the GPS trail', 'ticket-trail'],
    [/^Correct ticket/, 'ticket-correction'],
  ] as const) {
    await pressButton(page, buttonName);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
  await pressButton(page, 'Approve');
  await page.getByRole('button', { name: 'Next to review' }).waitFor();
  await captureScreen(page, 'ticket-approved');
  await pressButton(page, 'Next to review');
  await page.getByText('1 thing to check').waitFor();
  await captureScreen(page, 'ticket-flagged');
  await captureQueryStates(page, 'ticket', /^\/tickets/, { canBeDenied: true });
});

test('overlapping and open tickets', async ({ apiUrl, openApp }) => {
  const job = await createJob(apiUrl);
  await startShift(job);
  const page = await openApp(job.manager, `/tickets?projectId=${job.project.id}`);
  await page.getByText('No tickets yet').waitFor();
  await captureScreen(page, 'tickets-empty');

  const first = await fileTrackedTicket(job, getMinutesAgo(90));
  await job.manager.post(`/tickets/${first.id}/approve`);
  await fileTrackedTicket(job, getMinutesAgo(88));
  const { assignmentId, material, quantity, unit } = first;
  const times = { arrivedLoadAt: getMinutesAgo(40), loadedAt: getMinutesAgo(35) };
  await job.driver.post('/tickets', {
    id: randomUUID(),
    assignmentId,
    material,
    quantity,
    unit,
    ...times,
  });

  await page.getByRole('radio', { name: 'All' }).click();
  await pressButton(page, /^#0002/);
  await captureSheet(page, 'Approve', 'ticket-overlap');
  await pressButton(page, 'Back');
  await pressButton(page, /^#0003/);
  await page.getByRole('button', { name: 'Close ticket' }).waitFor();
  await captureScreen(page, 'ticket-open');
  await captureSheet(page, 'Close ticket', 'ticket-close');
});

test('the fleet’s tickets', async ({ apiUrl, openApp }) => {
  const { job } = await createDayOfTickets(apiUrl);
  const page = await openApp(job.dispatcher, '/fleet/tickets');
  await page.getByText(/8 loads/).waitFor();
  await captureScreen(page, 'fleet-tickets');
  await page.getByRole('radio', { name: 'Disputed 1' }).click();
  await pressButton(page, /^#0001/);
  await page.getByText('Why it’s disputed').waitFor();
  await captureScreen(page, 'ticket-disputed');
  await captureSheet(page, 'Reply', 'ticket-reply');
});

test('tickets in Spanish', async ({ apiUrl, openApp }) => {
  const { job, listPath } = await createDayOfTickets(
    apiUrl,
    'Piedra triturada de 3/4" lavada para subbase',
  );
  const user = await job.manager.send('PATCH', '/me', { locale: 'es' });
  const page = await openApp({ ...job.manager, user }, listPath, SMALL_SPANISH_PHONE);
  await page.getByText(/7 cargas/).waitFor();
  await captureScreen(page, 'tickets-es');
  await pressButton(page, /^#0007/);
  await page.getByText('1 aviso por revisar').waitFor();
  await captureScreen(page, 'ticket-es');
  await page.getByText('Historial', { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'ticket-times-es');
  await pressButton(page, /^Corregir boleta/);
  await page.getByLabel('Motivo de la corrección').scrollIntoViewIfNeeded();
  await captureScreen(page, 'ticket-correction-es');
});
