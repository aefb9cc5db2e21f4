import { createSession } from '@/store/session';

import { createNotification } from '../../../test/factories/messages';
import { createUser } from '../../../test/factories/users';
import { FakeApi } from '../../../test/fakes/api';
import { createFakeServices } from '../../../test/fakes/services';
import { createNotificationInbox } from '../notificationInbox';

const ACKNOWLEDGE = 'POST /notifications/acknowledge';
const notification = createNotification();

async function createInbox() {
  const server = new FakeApi().reply(ACKNOWLEDGE, {});
  const services = createFakeServices(server);
  const session = createSession(services);
  await session.startSession('token-1', createUser('driver'));
  const getShownIds = () => services.push.shownNotifications.map(({ id }) => id);
  return { server, services, session, getShownIds, ...createNotificationInbox(services, session) };
}

test('a notification that arrives twice at once is displayed once', async () => {
  const { deliverNotifications, getShownIds } = await createInbox();
  await Promise.all([deliverNotifications([notification]), deliverNotifications([notification])]);
  expect(getShownIds()).toEqual([notification.id]);
});

test('after a lost acknowledgement, a new process acknowledges without displaying again', async () => {
  const { server, services, session, deliverNotifications, getShownIds } = await createInbox();
  server.isOffline = true;
  await deliverNotifications([notification]);
  server.isOffline = false;

  await createNotificationInbox(services, session).deliverNotifications([notification]);
  expect(getShownIds()).toEqual([notification.id]);
  expect(server.getBodies(ACKNOWLEDGE)).toEqual([{ notificationIds: [notification.id] }]);
});

test('a notification that failed to display is not acknowledged, and displays later', async () => {
  const { server, services, deliverNotifications, getShownIds } = await createInbox();
  jest.spyOn(services.push, 'showNotification').mockRejectedValueOnce(new Error('Native failure'));
  await deliverNotifications([notification]);
  expect(server.getBodies(ACKNOWLEDGE)).toEqual([]);

  await deliverNotifications([notification]);
  expect(getShownIds()).toEqual([notification.id]);
});

test('fetched notifications are displayed oldest first', async () => {
  const { server, fetchNotifications, getShownIds } = await createInbox();
  const later = createNotification({ id: 'later', createdAt: '2026-03-11T16:00:00Z' });
  server.setRecords('/notifications', [later, notification]);
  await fetchNotifications();
  expect(getShownIds()).toEqual([notification.id, 'later']);
});

test('a fetch that ends after a change of user displays nothing', async () => {
  const { server, session, fetchNotifications, getShownIds } = await createInbox();
  const releaseReply = server
    .setRecords('/notifications', [notification])
    .delay('GET /notifications');
  const fetching = fetchNotifications();
  await session.startSession('token-2', createUser('dispatcher'));
  releaseReply();
  await fetching;
  expect(getShownIds()).toEqual([]);
});
