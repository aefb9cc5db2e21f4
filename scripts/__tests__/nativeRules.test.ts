import { findAndroidProblems, findBundleProblems, findIosProblems } from '../nativeRules';

test.each(['/dev/ports.ts', '/test/fakes/api.ts', '/src/domain/__tests__/dates.test.ts'])(
  'refuses a bundle that holds %s',
  (source) => {
    expect(findBundleProblems(1, [source])).toEqual([`The bundle holds ${source}.`]);
  },
);

test("accepts a library's own dev directory", () => {
  expect(findBundleProblems(1, ['/node_modules/library/dev/index.js'])).toEqual([]);
});

test('refuses a bundle of more than 8 MB', () => {
  expect(findBundleProblems(8_000_001, [])).toHaveLength(1);
});

test.each([
  [{}, 'Missing permission ACCESS_BACKGROUND_LOCATION.'],
  [
    { 'uses-permission': [{ $: { 'android:name': 'android.permission.RECORD_AUDIO' } }] },
    'Unexpected permission RECORD_AUDIO.',
  ],
  [
    { application: [{ $: { 'android:usesCleartextTraffic': 'true' } }] },
    'usesCleartextTraffic is true.',
  ],
])('finds the problem of the Android manifest %j', (manifest, expectedProblem) => {
  expect(findAndroidProblems({ manifest })).toContain(expectedProblem);
});

test.each([
  [{ UIBackgroundModes: ['fetch'] }, 'Missing background mode location.'],
  [
    { NSCameraUsageDescription: 'Allow $(PRODUCT_NAME) to access your camera' },
    "NSCameraUsageDescription is the library's default text.",
  ],
  [
    { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
    'NSAppTransportSecurity allows cleartext traffic.',
  ],
])('finds the problem of the Info.plist %j', (infoPlist, expectedProblem) => {
  expect(findIosProblems(infoPlist)).toContain(expectedProblem);
});
