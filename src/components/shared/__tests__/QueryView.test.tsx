import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { useApi } from '@/hooks/useRuntime';
import { getData } from '@/services/api/client';

import { FakeApi } from '../../../../test/fakes/api';
import { renderScreen } from '../../../../test/renderScreen';
import { AppText } from '../AppText';
import { QueryView } from '../QueryView';

function ProfileName() {
  const api = useApi();
  const query = useQuery({ queryKey: ['me'], queryFn: () => getData(api.GET('/me')) });
  return <QueryView query={query}>{(user) => <AppText>{user.name}</AppText>}</QueryView>;
}

async function renderLoadedName() {
  const server = new FakeApi().reply('GET /me', { name: 'Ada' });
  const { runtime } = await renderScreen(ProfileName, { server });
  await screen.findByText('Ada');
  return { server, refetch: () => act(() => runtime.queryClient.invalidateQueries()) };
}

test('shows a skeleton while loading', async () => {
  const server = new FakeApi();
  server.delay('GET /me');
  await renderScreen(ProfileName, { server });
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('"Try again" loads the content after a connection failure', async () => {
  const server = new FakeApi().fail('GET /me');
  await renderScreen(ProfileName, { server });
  await screen.findByText('No connection');
  server.reply('GET /me', { name: 'Ada' });
  fireEvent.press(screen.getByText('Try again'));
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
});

test('loaded content stays when the connection is lost', async () => {
  const { server, refetch } = await renderLoadedName();
  server.isOffline = true;
  await refetch();
  await screen.findByText(/Can’t update right now/);
  expect(screen.getByText('Ada')).toBeOnTheScreen();
});

test('loaded content goes when access is lost', async () => {
  const { server, refetch } = await renderLoadedName();
  server.refuse('GET /me', 403, 'forbidden');
  await refetch();
  await screen.findByText('Access denied');
  expect(screen.queryByText('Ada')).toBeNull();
});
