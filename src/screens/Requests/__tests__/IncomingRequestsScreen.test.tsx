import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createBooking,
  createCandidateTruck,
  createTruckRequest,
} from '../../../../test/factories/dispatch';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { IncomingRequestsScreen } from '../IncomingRequestsScreen';

const ASSIGN = 'POST /truck-requests/request-1/assignments';

async function openSheet(buttonName: string, candidates = {}) {
  const server = new FakeApi()
    .setRecords('/truck-requests', [createTruckRequest()])
    .reply(ASSIGN, {})
    .reply('GET /truck-requests/request-1/candidates', {
      trucks: [
        createCandidateTruck('214', { lastDriverId: 'driver-1' }),
        createCandidateTruck('215'),
        createCandidateTruck('216'),
      ],
      drivers: [
        { id: 'driver-1', name: 'Drew Carter' },
        { id: 'dispatcher-1', name: 'Sam Example' },
      ],
      bookings: [],
      ...candidates,
    });
  await renderScreen(IncomingRequestsScreen, { server, user: createUser('dispatcher') });
  await pressButton(buttonName);
  return server;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function chooseTruck(number: string) {
  await userEvent.press(await screen.findByRole('checkbox', { name: new RegExp(number) }));
}

test('a truck is assigned with its last driver', async () => {
  const server = await openSheet('Accept and assign');
  await chooseTruck('214');
  await pressButton('Assign 1 truck');
  await waitFor(() => expect(screen.queryByText('Assign trucks')).toBeNull());
  expect(server.getBodies(ASSIGN)).toEqual([
    { assignments: [{ truckId: 'truck-214', driverId: 'driver-1' }] },
  ]);
});

test('a truck without a driver is not sent', async () => {
  const server = await openSheet('Accept and assign');
  await chooseTruck('215');
  await pressButton('Assign 1 truck');
  expect(screen.getByText('Choose a driver.')).toBeOnTheScreen();
  expect(server.getBodies(ASSIGN)).toEqual([]);
});

test('no more trucks can be chosen than the request needs', async () => {
  await openSheet('Accept and assign');
  await chooseTruck('214');
  await chooseTruck('215');
  expect(screen.getByRole('checkbox', { name: /216/ })).toBeDisabled();
});

test('a double-booked driver gives a warning and can still be assigned', async () => {
  await openSheet('Accept and assign', { bookings: [createBooking({ driverId: 'driver-1' })] });
  await chooseTruck('214');
  expect(screen.getByText(/Also booked at 7:00.AM on Harbor Yard/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Assign 1 truck' })).toBeEnabled();
});

test('a failed save keeps the chosen trucks', async () => {
  (await openSheet('Accept and assign')).fail(ASSIGN);
  await chooseTruck('214');
  await pressButton('Assign 1 truck');
  await screen.findByText('Try again');
  expect(screen.getByRole('checkbox', { name: /214/ })).toBeChecked();
});

test('a fleet without trucks can add one from the sheet', async () => {
  await openSheet('Accept and assign', { trucks: [] });
  await pressButton('Add a truck');
  expect(screen.getByLabelText(/plate/i)).toBeOnTheScreen();
});

test('declining needs a reason', async () => {
  await openSheet('Decline');
  await pressButton('Decline request');
  expect(await screen.findByText('Tell the contractor why.')).toBeOnTheScreen();
});
