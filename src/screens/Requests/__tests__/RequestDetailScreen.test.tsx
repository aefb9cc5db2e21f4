import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { User } from '@/store/session';

import {
  createRequestAssignment,
  createRequestFleet,
  createTruckRequest,
} from '../../../../test/factories/dispatch';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { RequestDetailScreen } from '../RequestDetailScreen';

async function renderRequest(role: User['role'], overrides = {}) {
  const server = new FakeApi().setRecords('/truck-requests', [createTruckRequest(overrides)]);
  const params = { requestId: 'request-1' };
  await renderScreen(RequestDetailScreen, { server, params, user: createUser(role) });
  await screen.findByText('2 triaxles');
  return server;
}

test("a contractor reads a fleet's reason for declining", async () => {
  const fleets = [createRequestFleet({ answer: 'declined', declineReason: 'All booked' })];
  await renderRequest('manager', { fleets });
  expect(screen.getByText('Declined · All booked')).toBeOnTheScreen();
});

test('a dispatcher can neither cancel nor repeat a request', async () => {
  await renderRequest('dispatcher');
  expect(screen.queryByRole('button', { name: /Cancel request|Repeat/ })).toBeNull();
});

test('a cancelled request offers no answer', async () => {
  await renderRequest('dispatcher', { state: 'cancelled' });
  expect(screen.queryByRole('button', { name: /assign|Decline/ })).toBeNull();
});

test.each([
  ['active', 'End shift', 'POST /assignments/assignment-1/end'],
  ['assigned', 'Remove from request', 'POST /assignments/assignment-1/cancel'],
])('an %s assignment ends with "%s" after a confirmation', async (state, name, route) => {
  const assignments = [createRequestAssignment({ state })];
  const server = (await renderRequest('dispatcher', { assignments })).reply(route, {});
  await userEvent.press(screen.getByText('Truck 214'));
  await userEvent.press(screen.getByText(name));
  expect(server.getBodies(route)).toHaveLength(0);

  await userEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(screen.queryByText(name)).toBeNull());
  expect(server.getBodies(route)).toHaveLength(1);
});
