import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { RequestFormScreen } from '../RequestFormScreen';

const CREATE = 'POST /truck-requests';
const PROJECT = {
  id: 'project-1',
  name: 'Route 9 Widening',
  status: 'active',
  timeZone: 'America/Chicago',
  sites: [
    { id: 'load-1', name: 'Ridge Quarry', type: 'load' },
    { id: 'dump-1', name: 'North Fill', type: 'dump' },
  ],
};

async function renderForm(linkStatus = 'active') {
  const link = {
    id: 'link-1',
    fleetCompanyId: 'fleet-1',
    companyName: 'Example Hauling',
    status: linkStatus,
    projectIds: [PROJECT.id],
    projects: [],
  };
  const server = new FakeApi()
    .setRecords('/projects', [PROJECT])
    .setRecords('/fleet-links', [link]);
  return renderScreen(RequestFormScreen, { server, params: { projectId: PROJECT.id } });
}

async function sendRequest(quantityText: string) {
  fireEvent.changeText(await screen.findByLabelText('Number of trucks'), quantityText);
  await userEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

test('a request that is sent again after a failure keeps its id and values', async () => {
  const { server, onNavigate } = await renderForm();
  server.fail(CREATE);
  await sendRequest('12');
  await screen.findByText('Try again');

  server.reply(CREATE, {});
  await userEvent.press(screen.getByRole('button', { name: 'Send request' }));
  await waitFor(() => expect(onNavigate).toHaveBeenCalled());
  const [first, second] = server.getBodies(CREATE);
  expect(first).toMatchObject({ id: expect.any(String), quantity: 12, fleetIds: ['fleet-1'] });
  expect(second).toEqual(first);
});

test('51 trucks are refused beside the field', async () => {
  const { server } = await renderForm();
  await sendRequest('51');
  expect(await screen.findByRole('alert', { name: 'Ask for 1 to 50 trucks.' })).toBeOnTheScreen();
  expect(server.getBodies(CREATE)).toEqual([]);
});

test('a project whose only fleet was removed leads to its fleets', async () => {
  await renderForm('removed');
  expect(await screen.findByRole('button', { name: 'Open fleets' })).toBeOnTheScreen();
});
