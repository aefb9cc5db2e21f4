import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { createDeviceLocation } from '../deviceLocation';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  ActivityType: jest.requireActual('expo-location').ActivityType,
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const library = Location as unknown as Record<keyof typeof Location, jest.Mock>;
// Read before any test runs, because importing the module must define the task.
const [taskName, runTask] = (defineTask as jest.Mock).mock.calls[0];
const location = createDeviceLocation();
const GRANTED = { granted: true, canAskAgain: true };

afterEach(() => jest.useRealTimers());

test('the task hands its locations to the handler as fixes', async () => {
  const handleFixes = jest.fn();
  location.setFixHandler(handleFixes);
  const coords = { latitude: 41.8, longitude: -88, accuracy: 7 };

  await runTask({ data: { locations: [{ coords, timestamp: 1000.4, mocked: true }] } });

  expect(handleFixes).toHaveBeenCalledWith([
    { at: 1000, lat: 41.8, lng: -88, accuracyM: 7, mocked: true },
  ]);
});

test('a task run that reports an error still runs the handler, without fixes', async () => {
  const handleFixes = jest.fn();
  location.setFixHandler(handleFixes);

  await runTask({ data: null, error: { message: 'Location unknown' } });

  expect(handleFixes).toHaveBeenCalledWith([]);
});

test('a task run ends before the next fix, even while its upload continues', async () => {
  jest.useFakeTimers();
  location.setFixHandler(() => new Promise(() => {}));
  const onFinish = jest.fn();

  runTask({ data: null }).then(onFinish);
  await jest.advanceTimersByTimeAsync(4999);

  expect(onFinish).toHaveBeenCalled();
});

test('tracking asks for fixes that continue while the truck waits and the phone is locked', async () => {
  await location.startTracking();

  expect(library.startLocationUpdatesAsync).toHaveBeenCalledWith(
    taskName,
    expect.objectContaining({
      accuracy: Location.Accuracy.High,
      timeInterval: 5000,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: expect.objectContaining({ notificationTitle: 'You’re on shift' }),
    }),
  );
});

test.each([true, false])(
  'stopping unregisters the task only if it has started: %s',
  async (hasStarted) => {
    library.stopLocationUpdatesAsync.mockClear();
    library.hasStartedLocationUpdatesAsync.mockResolvedValue(hasStarted);

    await location.stopTracking();

    expect(library.stopLocationUpdatesAsync).toHaveBeenCalledTimes(hasStarted ? 1 : 0);
  },
);

test.each([
  { issue: null, canPrompt: false },
  { issue: 'turned_off', canPrompt: false, isEnabled: false },
  { issue: 'denied', canPrompt: true, foreground: { granted: false, canAskAgain: true } },
  { issue: 'denied', canPrompt: false, foreground: { granted: false, canAskAgain: false } },
  {
    issue: 'approximate',
    canPrompt: false,
    foreground: { ...GRANTED, ios: { accuracy: 'reduced' } },
  },
  {
    issue: 'approximate',
    canPrompt: false,
    foreground: { ...GRANTED, android: { accuracy: 'coarse' } },
  },
  {
    issue: 'background_denied',
    canPrompt: true,
    background: { granted: false, canAskAgain: true },
  },
])('access reports $issue, with canPrompt $canPrompt', async ({ issue, canPrompt, ...system }) => {
  library.hasServicesEnabledAsync.mockResolvedValue(system.isEnabled ?? true);
  library.getForegroundPermissionsAsync.mockResolvedValue(system.foreground ?? GRANTED);
  library.getBackgroundPermissionsAsync.mockResolvedValue(system.background ?? GRANTED);

  expect(await location.getAccess()).toEqual({ issue, canPrompt });
});

test('a position that never arrives times out', async () => {
  jest.useFakeTimers();
  library.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const position = location.getCurrentPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await position).toBeNull();
});
