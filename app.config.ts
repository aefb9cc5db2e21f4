import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.loadstamp.app';
const LOCATION_USAGE =
  'Loadstamp shows your truck to the job site and stamps your tickets, only while you are on shift.';

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;

const config: ExpoConfig = {
  name: 'Loadstamp',
  slug: 'loadstamp',
  scheme: 'loadstamp',
  version: '1.0.1',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: `${__dirname}/assets/icon.png`,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // Lets an urgent message through a Focus mode, such as Driving.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: `${__dirname}/assets/adaptive-icon.png`,
      backgroundColor: '#086BA3',
    },
    // WRITE_EXTERNAL_STORAGE stays: below Android 10, the camera does not open without it.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: `${__dirname}/assets/logo.png`, imageWidth: 120, backgroundColor: '#DAE5F3' },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: LOCATION_USAGE,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Loadstamp uses the camera to add a photo to a load ticket.',
        photosPermission: 'Loadstamp uses a photo only when you add it to a load ticket.',
        microphonePermission: false,
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    'expo-notifications',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
  ],
  extra: {
    hasGoogleMapsKey: { android: !!androidGoogleMapsApiKey, ios: !!iosGoogleMapsApiKey },
  },
};

export default config;
