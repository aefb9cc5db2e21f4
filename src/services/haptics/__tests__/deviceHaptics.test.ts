import { impactAsync, notificationAsync } from 'expo-haptics';

import { deviceHaptics } from '../deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

test('plays a tap as a medium impact', () => {
  deviceHaptics.playTap();
  expect(impactAsync).toHaveBeenLastCalledWith('medium');
});

test.each([
  ['playSuccess', 'success'],
  ['playError', 'error'],
])('%s plays the system notification "%s"', (method, expectedType) => {
  deviceHaptics[method]();
  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});
