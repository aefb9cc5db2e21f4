import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFleetLink, createProject } from '../../../../test/factories/projects';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { ProjectFleetsScreen } from '../ProjectFleetsScreen';

function renderFleets(link = createFleetLink(), user = createUser('manager')) {
  const server = new FakeApi()
    .setRecords('/fleet-links', [link])
    .setRecords('/projects', [createProject()]);
  return renderScreen(ProjectFleetsScreen, { server, user, params: { projectId: 'project-1' } });
}

test('an invite names the project and shows its code', async () => {
  const { server } = await renderFleets();
  const invite = { id: 'invite-1', email: 'dana@example.com', expiresAt: '2099-01-01T00:00:00Z' };
  server.reply('POST /fleet-links', createFleetLink({ invite, inviteCode: 'ABCD2345' }));
  fireEvent.press(await screen.findByLabelText('Invite fleet'));
  fireEvent.changeText(await screen.findByLabelText('Company name'), 'Demo Dirt');
  fireEvent.changeText(screen.getByLabelText('Dispatcher’s email'), ' Dana@Example.com');
  fireEvent.press(screen.getByText('Send invite'));
  expect(await screen.findByText('ABCD-2345')).toBeOnTheScreen();
  expect(server.getBodies('POST /fleet-links')).toMatchObject([
    { dispatcherEmail: 'dana@example.com', projectIds: ['project-1'] },
  ]);
});

test('a fleet that is added keeps its other projects', async () => {
  const link = createFleetLink({ projectIds: ['project-2'] });
  const { server } = await renderFleets(link);
  const route = 'PUT /fleet-links/link-1/projects';
  server.reply(route, link);
  fireEvent.press(await screen.findByText('Add'));
  await waitFor(() =>
    expect(server.getBodies(route)).toEqual([{ projectIds: ['project-2', 'project-1'] }]),
  );
});

test('a superintendent cannot invite a fleet', async () => {
  await renderFleets(createFleetLink(), createUser('superintendent'));
  await screen.findByText('Example Hauling');
  expect(screen.queryByLabelText('Invite fleet')).toBeNull();
});
