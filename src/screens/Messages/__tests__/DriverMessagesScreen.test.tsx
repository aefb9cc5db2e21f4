import { focusManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { UrgentMessageCard } from '@/components/UrgentMessageCard';

import { createBroadcast } from '../../../../test/factories/messages';
import { createUser } from '../../../../test/factories/users';
import { FakeApi } from '../../../../test/fakes/api';
import { createFakeServices } from '../../../../test/fakes/services';
import { renderScreen } from '../../../../test/renderScreen';
import { DriverMessagesScreen } from '../DriverMessagesScreen';

const MARK_READ = 'POST /broadcasts/read';
const READ_BODIES = [{ broadcastIds: ['broadcast-1'] }];
const broadcast = createBroadcast({ urgent: true });

/** Returns the options of a phone whose storage lasts across launches. */
function createPhone() {
  const server = new FakeApi().setRecords('/broadcasts', [broadcast]).reply(MARK_READ, {});
  return { server, services: createFakeServices(server), user: createUser('driver') };
}

async function loadFeedAndQuit(phone: ReturnType<typeof createPhone>) {
  await renderScreen(UrgentMessageCard, phone);
  await screen.findByText(broadcast.text);
  screen.unmount();
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

test('opening the feed marks a message read, and shows it as new', async () => {
  const { server } = await renderScreen(DriverMessagesScreen, createPhone());
  await waitFor(() => expect(server.getBodies(MARK_READ)).toEqual(READ_BODIES));
  expect(screen.getByText('New')).toBeOnTheScreen();
});

test('a message that arrives on a locked phone is read only after unlocking', async () => {
  focusManager.setFocused(false);
  const { server } = await renderScreen(DriverMessagesScreen, createPhone());
  await screen.findByText(broadcast.text);
  expect(server.getBodies(MARK_READ)).toEqual([]);

  act(() => focusManager.setFocused(true));
  await waitFor(() => expect(server.getBodies(MARK_READ)).toContainEqual(READ_BODIES[0]));
});

test('the feed is readable after an offline launch', async () => {
  const phone = createPhone();
  await loadFeedAndQuit(phone);
  phone.server.isOffline = true;
  await renderScreen(DriverMessagesScreen, phone);
  expect(await screen.findByText(broadcast.text)).toBeOnTheScreen();
});

test('another driver on the phone does not see the stored feed', async () => {
  const phone = createPhone();
  await loadFeedAndQuit(phone);
  phone.server.isOffline = true;
  await renderScreen(DriverMessagesScreen, {
    ...phone,
    user: createUser('driver', { id: 'other' }),
  });
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a read made offline is sent after the next launch', async () => {
  const phone = createPhone();
  await renderScreen(UrgentMessageCard, phone);
  const confirmButton = await screen.findByRole('button', { name: 'Got it' });
  phone.server.isOffline = true;
  await userEvent.press(confirmButton);
  await waitFor(() => expect(screen.queryByText(broadcast.text)).toBeNull());
  screen.unmount();

  phone.server.isOffline = false;
  await renderScreen(UrgentMessageCard, phone);
  await waitFor(() => expect(phone.server.getBodies(MARK_READ)).toEqual(READ_BODIES));
});
