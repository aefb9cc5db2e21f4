import { act, screen } from '@testing-library/react-native';

import { createDriverTicket } from '../../../../test/factories/driver';
import {
  createServerOnShift,
  pressControl,
  renderDriverScreen,
} from '../../../../test/renderDriverScreen';
import { SyncQueueScreen } from '../SyncQueueScreen';

async function renderWithFailedDump(status: number, code: string) {
  const server = createServerOnShift({
    tickets: [createDriverTicket({ state: 'open', dumpedAt: null })],
  });
  server.refuse('POST /tickets/ticket-1/dump', status, code);
  const { runtime } = await renderDriverScreen(SyncQueueScreen, server);
  await act(() => runtime.driver.completeDump());
  await act(() => runtime.driver.refresh());
  return server;
}

test('“Send now” sends a waiting item', async () => {
  const server = await renderWithFailedDump(503, 'unavailable');
  expect(screen.getByText('Dump · North Fill')).toBeOnTheScreen();
  server.acceptEverything();

  await pressControl('Send now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('a refused item shows its reason, and can be tried again', async () => {
  const server = await renderWithFailedDump(403, 'forbidden');
  expect(screen.getByText('You don’t have access to do that.')).toBeOnTheScreen();
  server.acceptEverything();

  await pressControl('Try again');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  expect(server.work.tickets).toMatchObject([{ state: 'submitted' }]);
});
