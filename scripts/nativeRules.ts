import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

const MAX_BUNDLE_BYTES = 8_000_000;
// Source maps name each module by its path from the repository root.
const TOOLING_SOURCE = /^\/?(dev|test)\/|^\/?src\/.*\/__tests__\//;

// The camera and notification permissions are merged from their libraries at build time.
const ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'INTERNET',
  'VIBRATE',
  // The camera needs it below Android 10.
  'WRITE_EXTERNAL_STORAGE',
];
const BLOCKED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
];
const IOS_BACKGROUND_MODES = ['fetch', 'location'];
const IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];
// expo-dev-client adds this key, and its build phase removes it from a release build.
const DEV_CLIENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function compareLists(label: string, actual: string[], expected: string[]): string[] {
  return [
    ...expected.filter((name) => !actual.includes(name)).map((name) => `Missing ${label} ${name}.`),
    ...actual
      .filter((name) => !expected.includes(name))
      .map((name) => `Unexpected ${label} ${name}.`),
  ];
}

export function findBundleProblems(sizeBytes: number, sources: string[]): string[] {
  const problems = sources
    .filter((source) => TOOLING_SOURCE.test(source))
    .map((source) => `The bundle holds ${source}.`);
  if (sizeBytes > MAX_BUNDLE_BYTES) {
    problems.push(`The bundle has ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_BYTES}.`);
  }
  return problems;
}

export function findAndroidProblems({
  manifest,
}: AndroidConfig.Manifest.AndroidManifest): string[] {
  const listPermissions = (isBlocked: boolean) =>
    (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isBlocked)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  const problems = [
    ...compareLists('permission', listPermissions(false), ANDROID_PERMISSIONS),
    ...compareLists('blocked permission', listPermissions(true), BLOCKED_ANDROID_PERMISSIONS),
  ];
  if (manifest.application?.[0]?.$['android:usesCleartextTraffic'] === 'true') {
    problems.push('usesCleartextTraffic is true.');
  }
  return problems;
}

export function findIosProblems(infoPlist: InfoPlist): string[] {
  const usageKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_USAGE_KEY,
  );
  const problems = [
    ...compareLists('background mode', infoPlist.UIBackgroundModes ?? [], IOS_BACKGROUND_MODES),
    ...compareLists('usage text', usageKeys, IOS_USAGE_KEYS),
    ...usageKeys
      .filter((key) => String(infoPlist[key]).includes('$(PRODUCT_NAME)'))
      .map((key) => `${key} is the library's default text.`),
  ];
  const transportSecurity = infoPlist.NSAppTransportSecurity as Record<string, unknown> | undefined;
  if (transportSecurity?.NSAllowsArbitraryLoads || transportSecurity?.NSExceptionDomains) {
    problems.push('NSAppTransportSecurity allows cleartext traffic.');
  }
  return problems;
}
