import { act, waitFor } from '@testing-library/react-native';

import type { User } from '@/store/session';

import { createNotification } from '../../../test/factories/messages';
import { createUser } from '../../../test/factories/users';
import { FakeApi } from '../../../test/fakes/api';
import { createFakeServices } from '../../../test/fakes/services';
import { renderScreen } from '../../../test/renderScreen';
import { useNotifications } from '../useNotifications';

function Subject() {
  useNotifications();
  return null;
}

function renderAs(role: User['role'], server = new FakeApi()) {
  return renderScreen(Subject, { server, user: createUser(role) });
}

test('launch registers the device and displays what was missed', async () => {
  const server = new FakeApi().setRecords('/notifications', [createNotification()]);
  const { services } = await renderAs('driver', server);
  await waitFor(() => expect(services.push.shownNotifications).toHaveLength(1));
  expect(server.getBodies('POST /device-tokens')).toEqual([{ deviceToken: 'device-token-1' }]);
});

test('nothing is displayed until the permission prompt is answered', async () => {
  const services = createFakeServices();
  let answerPrompt = () => {};
  services.push.enableNotifications = () => new Promise((resolve) => (answerPrompt = resolve));
  await renderScreen(Subject, { services });

  await act(async () => services.realtime.replayEvents(['notification:new', createNotification()]));
  expect(services.push.shownNotifications).toEqual([]);
  answerPrompt();
  await waitFor(() => expect(services.push.shownNotifications).toHaveLength(1));
});

test('signing out dismisses the notifications', async () => {
  const server = new FakeApi().setRecords('/notifications', [createNotification()]);
  const { services, runtime } = await renderAs('driver', server);
  await waitFor(() => expect(services.push.shownNotifications).toHaveLength(1));
  await act(() => runtime.session.endSession());
  expect(services.push.shownNotifications).toEqual([]);
});

test.each([
  ['driver', 'broadcast', 'Tabs', { screen: 'DriverMessages' }],
  ['driver', 'request', 'Tabs', { screen: 'DriverHome' }],
  ['driver', 'ticket', 'TicketDetail', { ticketId: 'id-1' }],
  ['dispatcher', 'request', 'RequestDetail', { requestId: 'id-1' }],
  ['dispatcher', 'invoice', 'InvoiceDetail', { invoiceId: 'id-1' }],
  ['manager', 'fleet_link', 'FleetDetail', { fleetLinkId: 'id-1' }],
] as const)("a %s's tap on a %s opens %s", async (role, type, name, params) => {
  const { services, onNavigate } = await renderAs(role);
  act(() => services.push.tapNotification({ type, id: 'id-1' }));
  expect(onNavigate.mock.calls).toMatchObject([[{ payload: { name, params } }]]);
});

test("a dispatcher's tap on their own assignment opens driver mode", async () => {
  const { services, runtime, onNavigate } = await renderAs('dispatcher');
  await act(async () => services.push.tapNotification({ type: 'assignment', id: 'id-1' }));
  expect(runtime.session.store.getState().isDriverMode).toBe(true);
  expect(onNavigate.mock.calls).toMatchObject([
    [{ payload: { params: { screen: 'DriverHome' } } }],
  ]);
});

test('the tap that launched the app opens its subject after sign-in', async () => {
  const services = createFakeServices();
  services.push.onNotificationTap = (listener) => {
    listener({ type: 'request', id: 'id-1' });
    return () => {};
  };
  const { runtime, onNavigate } = await renderScreen(Subject, { services, user: null });
  expect(onNavigate).not.toHaveBeenCalled();
  await act(() => runtime.session.startSession('token-1', createUser('dispatcher')));
  expect(onNavigate.mock.calls).toMatchObject([[{ payload: { name: 'RequestDetail' } }]]);
});
