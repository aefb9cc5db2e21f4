import { act, fireEvent, screen } from '@testing-library/react-native';

import { createProject } from '../../../../test/factories/projects';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { ProjectsScreen } from '../ProjectsScreen';

function createServer(...projects: ReturnType<typeof createProject>[]) {
  return new FakeApi().setRecords('/projects', projects);
}

test('a closed project is listed only under Closed', async () => {
  await renderScreen(ProjectsScreen, { server: createServer(createProject({ status: 'closed' })) });
  expect(await screen.findByText('No active projects')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Closed 1'));
  expect(screen.getByText('Route 9 Widening')).toBeOnTheScreen();
});

test('a superintendent without projects is not offered to create one', async () => {
  await renderScreen(ProjectsScreen, {
    server: createServer(),
    user: createUser('superintendent'),
  });
  expect(await screen.findByText('No projects yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a changed ticket updates the counts', async () => {
  const server = createServer(createProject());
  const { services } = await renderScreen(ProjectsScreen, { server });
  await screen.findByText('Route 9 Widening');
  server.setRecords('/projects', [createProject({ todayLoadCount: 86 })]);
  act(() => services.realtime.replayEvents(['ticket:changed', {}]));
  expect(await screen.findByText('86')).toBeOnTheScreen();
});

test('a long list is searched by job number', async () => {
  const projects = [...'12345678'].map((id) =>
    createProject({ id, name: `Pad ${id}`, jobNumber: `J${id}` }),
  );
  await renderScreen(ProjectsScreen, { server: createServer(...projects) });
  fireEvent.changeText(await screen.findByLabelText('Search by name or job number'), 'j3');
  expect(screen.getByText(/^Pad/)).toHaveTextContent('Pad 3');
});
