import * as Notifications from 'expo-notifications';

import { createDevicePush } from '../devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const CHANNEL_NAMES = { normal: 'Updates', urgent: 'Urgent messages' };
const SUBJECT = { type: 'request', id: 'request-1' } as const;

function createResponse(data: object) {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  library.getPermissionsAsync.mockResolvedValue(permission as never);
}

beforeEach(() => jest.clearAllMocks());

test('both channels exist before permission is requested', async () => {
  setPermission({ granted: false, canAskAgain: true });
  let channelIds: string[] = [];
  library.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelIds = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return {} as never;
  });
  await createDevicePush().enableNotifications(CHANNEL_NAMES);
  expect(channelIds).toEqual(['updates', 'urgent']);
});

test.each([
  { granted: true, canAskAgain: true },
  { granted: false, canAskAgain: false },
])('permission %j is not requested again', async (permission) => {
  setPermission(permission);
  await createDevicePush().enableNotifications(CHANNEL_NAMES);
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the native token is returned', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'apns-token' });
  expect(await createDevicePush().getDeviceToken()).toBe('apns-token');
});

test('a platform without a token gives null', async () => {
  library.getDevicePushTokenAsync.mockRejectedValue(new Error('FirebaseApp is not initialized'));
  expect(await createDevicePush().getDeviceToken()).toBeNull();
});

test('a notification shows while the app is in the foreground', async () => {
  createDevicePush();
  const handler = library.setNotificationHandler.mock.lastCall?.[0];
  expect(await handler?.handleNotification({} as never)).toMatchObject({ shouldShowBanner: true });
});

test.each([
  [true, 'urgent', 'timeSensitive'],
  [false, 'updates', 'active'],
])('urgent %s uses channel %s and level %s', async (urgent, channelId, interruptionLevel) => {
  const text = { title: 'Route 9', body: 'Stop' };
  await createDevicePush().showNotification({ id: 'id-1', ...text, urgent, subject: SUBJECT });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: { ...text, data: { subject: SUBJECT }, sound: true, interruptionLevel },
    trigger: { channelId },
  });
});

test('the tap that launched the app is reported and cleared', () => {
  library.getLastNotificationResponse.mockReturnValueOnce(createResponse({ subject: SUBJECT }));
  const listener = jest.fn();
  createDevicePush().onNotificationTap(listener);
  expect(listener.mock.calls).toEqual([[SUBJECT]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

test('a later tap is reported only when it has a subject', () => {
  const listener = jest.fn();
  createDevicePush().onNotificationTap(listener);
  const reportTap = library.addNotificationResponseReceivedListener.mock.lastCall?.[0];
  reportTap?.(createResponse({}));
  reportTap?.(createResponse({ subject: SUBJECT }));
  expect(listener.mock.calls).toEqual([[SUBJECT]]);
});
