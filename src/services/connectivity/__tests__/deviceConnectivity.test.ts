import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createDeviceConnectivity } from '../deviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const API_URL = 'https://api.example.com';

test('probes our own server for reachability', () => {
  createDeviceConnectivity(API_URL);
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/health`, reachabilityMethod: 'GET' }),
  );
});

test.each([
  { isConnected: true, isInternetReachable: true, expected: true },
  { isConnected: null, isInternetReachable: null, expected: true },
  { isConnected: true, isInternetReachable: false, expected: false },
  { isConnected: false, isInternetReachable: null, expected: false },
])(
  'reports online $expected for connected $isConnected and reachable $isInternetReachable',
  ({ expected, ...state }) => {
    const listener = jest.fn();
    createDeviceConnectivity(API_URL).onOnlineChange(listener);
    NetInfo.addEventListener.mock.lastCall[0](state);
    expect(listener).toHaveBeenCalledWith(expected);
  },
);

test('counts only the active app state as the foreground', () => {
  const listener = jest.fn();
  createDeviceConnectivity(API_URL).onForegroundChange(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;
  ['inactive', 'background', 'active'].forEach((state) => emitState(state));
  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test('removes the app state subscription on unsubscribe', () => {
  const remove = jest.fn();
  AppState.addEventListener.mockReturnValueOnce({ remove });
  createDeviceConnectivity(API_URL).onForegroundChange(jest.fn())();
  expect(remove).toHaveBeenCalled();
});
