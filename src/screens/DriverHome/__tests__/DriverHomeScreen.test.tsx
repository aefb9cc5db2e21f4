import { act, screen, waitFor } from '@testing-library/react-native';

import { createDriverTicket, createFix, QUARRY } from '../../../../test/factories/driver';
import { FakeDriverApi } from '../../../../test/fakes/driverApi';
import { createFakeServices } from '../../../../test/fakes/services';
import {
  createServerOnShift,
  pressControl,
  renderDriverScreen,
} from '../../../../test/renderDriverScreen';
import { DriverHomeScreen } from '../DriverHomeScreen';

const createServerWithOpenTicket = () =>
  createServerOnShift({ tickets: [createDriverTicket({ state: 'open', dumpedAt: null })] });

test('without an assignment, it says what happens next', async () => {
  await renderDriverScreen(DriverHomeScreen, new FakeDriverApi({ assignments: [] }));

  expect(screen.getByText('No job today')).toBeOnTheScreen();
});

test('starting a shift asks for location, starts tracking, and explains background access', async () => {
  const server = new FakeDriverApi();
  const services = createFakeServices(server);
  services.location.access = { issue: 'denied', canPrompt: true };
  services.location.accessAfterPrompt = { issue: 'background_denied', canPrompt: true };
  await renderDriverScreen(DriverHomeScreen, server, services);

  await pressControl('Start shift');

  expect(await screen.findByText(/Allow all the time/)).toBeOnTheScreen();
  expect(services.location.isTracking).toBe(true);
});

test.each(['denied', 'approximate', 'turned_off'] as const)(
  'location that is %s is shown, and leads to the system settings',
  async (issue) => {
    const server = createServerOnShift();
    const services = createFakeServices(server);
    services.location.access = { issue, canPrompt: false };
    await renderDriverScreen(DriverHomeScreen, server, services);
    expect(screen.getByText('Not sharing your location')).toBeOnTheScreen();

    await pressControl(/Tap to fix it/);
    await pressControl('Open settings');

    expect(services.location.openedSettings).toEqual([issue]);
  },
);

test('a status set offline shows at once, and the banner counts it', async () => {
  const server = createServerOnShift();
  const { services } = await renderDriverScreen(DriverHomeScreen, server);
  server.isOffline = true;

  await pressControl('On-Site', 'radio');

  expect(screen.getByRole('radio', { name: 'On-Site' })).toBeChecked();
  expect(await screen.findByText('No connection. 1 item on this phone.')).toBeOnTheScreen();
  expect(services.haptics.playSuccess).toHaveBeenCalled();
});

test('a dump away from the dump site asks first', async () => {
  const server = createServerWithOpenTicket();
  const { services } = await renderDriverScreen(DriverHomeScreen, server);
  await act(() => services.location.deliverFixes(createFix(QUARRY, Date.now())));

  await pressControl('Complete dump');

  expect(screen.getByText('You’re not at a dump site')).toBeOnTheScreen();
  expect(server.work.tickets).toMatchObject([{ state: 'open' }]);
});

test('“Couldn’t dump” closes the ticket with its reason', async () => {
  const server = createServerWithOpenTicket();
  await renderDriverScreen(DriverHomeScreen, server);

  await pressControl('Couldn’t dump');
  await pressControl('The truck broke down', 'radio');
  await pressControl('Close ticket');

  await waitFor(() => expect(server.work.tickets).toMatchObject([{ reason: 'breakdown' }]));
});

test('a shift that was ended offline can start again', async () => {
  const server = createServerOnShift();
  await renderDriverScreen(DriverHomeScreen, server);
  server.isOffline = true;

  await pressControl('End shift');
  await pressControl('End shift');
  await pressControl('Start shift again');

  expect(await screen.findByRole('button', { name: 'Start load ticket' })).toBeOnTheScreen();
});
