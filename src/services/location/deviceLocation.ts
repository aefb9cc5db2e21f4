import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { Fix } from '@/domain/fixFilter';
import { i18n } from '@/i18n/i18n';
import { tones } from '@/theme/theme';
import { awaitWithTimeout } from '@/utils/awaitWithTimeout';

import type { FixHandler, LocationAccess, LocationIssue, LocationService } from './types';

/** The system stores this name with a running task, so it must not change between releases. */
const TASK_NAME = 'loadstamp.shiftTracking';
const FIX_INTERVAL_MS = 5000;
const POSITION_TIMEOUT_MS = 10_000;
// Below FIX_INTERVAL_MS: once task runs have overlapped for 10 minutes, Android stops the timers.
const TASK_TIMEOUT_MS = 4000;

let handleFixes: FixHandler | undefined;

function convertLocation({ coords, timestamp, mocked }: Location.LocationObject): Fix {
  return {
    at: Math.round(timestamp),
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports a negative accuracy for an invalid position.
    accuracyM: coords.accuracy !== null && coords.accuracy < 0 ? Infinity : coords.accuracy,
    mocked,
  };
}

// Defined as the entry loads: an event for an undefined task would unregister it.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK_NAME, async ({ data }) => {
  const fixes = data?.locations?.map(convertLocation) ?? [];
  await awaitWithTimeout(Promise.resolve(handleFixes?.(fixes)), TASK_TIMEOUT_MS);
});

async function getAccess(): Promise<LocationAccess> {
  // With location off, iOS reports every permission as denied.
  if (!(await Location.hasServicesEnabledAsync())) return { issue: 'turned_off', canPrompt: false };
  const foreground = await Location.getForegroundPermissionsAsync();
  if (!foreground.granted) return { issue: 'denied', canPrompt: foreground.canAskAgain };
  if (foreground.ios?.accuracy === 'reduced' || foreground.android?.accuracy === 'coarse') {
    return { issue: 'approximate', canPrompt: false };
  }
  const background = await Location.getBackgroundPermissionsAsync();
  if (!background.granted) return { issue: 'background_denied', canPrompt: background.canAskAgain };
  return { issue: null, canPrompt: false };
}

async function getCurrentPosition() {
  if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
  const location = await awaitWithTimeout(
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
    POSITION_TIMEOUT_MS,
  ).catch(() => null);
  return location && { lat: location.coords.latitude, lng: location.coords.longitude };
}

function startTracking(): Promise<void> {
  return Location.startLocationUpdatesAsync(TASK_NAME, {
    accuracy: Location.Accuracy.High,
    activityType: Location.ActivityType.OtherNavigation,
    timeInterval: FIX_INTERVAL_MS,
    // A waiting truck must keep reporting.
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('driver.tracking.serviceTitle'),
      notificationBody: i18n.t('driver.tracking.serviceBody'),
      notificationColor: tones.accent.color,
      killServiceOnDestroy: false,
    },
  });
}

async function stopTracking(): Promise<void> {
  if (await Location.hasStartedLocationUpdatesAsync(TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(TASK_NAME);
  }
}

function openSettings(issue: LocationIssue): Promise<void> {
  return issue === 'turned_off' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export function createDeviceLocation(): LocationService {
  return {
    getCurrentPosition,
    getAccess,
    requestForegroundPermission: async () =>
      void (await Location.requestForegroundPermissionsAsync()),
    requestBackgroundPermission: async () =>
      void (await Location.requestBackgroundPermissionsAsync()),
    openSettings,
    setFixHandler: (handler) => void (handleFixes = handler),
    startTracking,
    stopTracking,
  };
}
