import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TruckStatus } from '@/domain/truckStatus';

import { createDashboard } from '../../../../test/factories/projects';
import { createTruckStatus } from '../../../../test/factories/trucks';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { ProjectDashboardScreen } from '../ProjectDashboardScreen';

async function renderDashboard({
  dashboard = createDashboard(),
  trucks = [] as TruckStatus[],
  user = createUser('manager'),
} = {}) {
  const server = new FakeApi()
    .reply('GET /projects/project-1/dashboard', dashboard)
    .reply('GET /projects/project-1/truck-statuses', { items: trucks });
  const params = { projectId: 'project-1' };
  const result = await renderScreen(ProjectDashboardScreen, { server, user, params });
  await screen.findByText('Reports');
  await waitFor(() => expect(result.runtime.queryClient.isFetching()).toBe(0));
  return result;
}

test('a status count opens the map filtered to that status', async () => {
  const trucks = [createTruckStatus('214'), createTruckStatus('207')];
  const { onNavigate } = await renderDashboard({ trucks });
  fireEvent.press(await screen.findByText('2'));
  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'LiveMap',
    params: { projectId: 'project-1', status: 'en_route' },
  });
});

test('a truck whose location is denied raises a warning with the reason', async () => {
  await renderDashboard({ trucks: [createTruckStatus('309', { locationIssue: 'denied' })] });
  expect(await screen.findByText('Truck 309: no signal')).toBeOnTheScreen();
  expect(screen.getByText('Location permission is denied')).toBeOnTheScreen();
});

test('warnings after the third are counted in one row', async () => {
  const trucks = [...'12345'].map((number) => createTruckStatus(number, { updatedAt: null }));
  await renderDashboard({ trucks });
  expect(await screen.findByText('2 more location warnings')).toBeOnTheScreen();
});

test('a day hauled only by volume shows cubic yards in place of tons', async () => {
  const totals = { loadCount: 10, tons: '0.00', cubicYards: '140.00' };
  await renderDashboard({ dashboard: createDashboard({ totals }) });
  expect(await screen.findByText('140')).toBeOnTheScreen();
  expect(screen.queryByText('Tons')).toBeNull();
});

test('a superintendent has no link to invoices or the project form', async () => {
  await renderDashboard({ user: createUser('superintendent') });
  expect(screen.queryByText(/^(Invoices|Edit)$/)).toBeNull();
});
