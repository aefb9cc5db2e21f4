import { act, screen } from '@testing-library/react-native';

import { createDriverTicket } from '../../../../test/factories/driver';
import {
  createServerOnShift,
  pressControl,
  renderDriverScreen,
} from '../../../../test/renderDriverScreen';
import { DriverTicketsScreen } from '../DriverTicketsScreen';

test('a sent ticket opens its detail', async () => {
  const server = createServerOnShift({ tickets: [createDriverTicket()] });
  const { onNavigate } = await renderDriverScreen(DriverTicketsScreen, server);

  await pressControl(/#0012/);

  expect(onNavigate.mock.calls[0][0].payload).toMatchObject({
    name: 'TicketDetail',
    params: { ticketId: 'ticket-1' },
  });
});

test('a ticket with an unsent dump is readable offline, and marked as on this phone', async () => {
  const server = createServerOnShift({
    tickets: [createDriverTicket({ state: 'open', dumpedAt: null })],
  });
  const { runtime } = await renderDriverScreen(DriverTicketsScreen, server);
  server.isOffline = true;

  await act(() => runtime.driver.completeDump());

  expect(screen.getByRole('button', { name: /#0012/ })).toHaveTextContent(/On this phone/);
});
