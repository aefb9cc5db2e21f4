/** Checks the Android and iOS production bundles and the native projects that Expo generates. */
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, statSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { findAndroidProblems, findBundleProblems, findIosProblems } from './nativeRules';

const REPOSITORY_ROOT = path.resolve(__dirname, '..');
const PLATFORMS = ['android', 'ios'];
const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets'];

function runExpo(projectDirectory: string, expoArguments: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: projectDirectory,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://loadstamp.example.com',
    },
  });
}

/** `exportArguments` are further arguments of `expo export`, such as `--max-workers 2`. */
function checkBundles(outputDirectory: string, exportArguments: string[]): string[] {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(REPOSITORY_ROOT, [
    ...['export', '--source-maps', '--output-dir', outputDirectory],
    ...platformArguments,
    ...exportArguments,
  ]);
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));

  return PLATFORMS.flatMap((platform) => {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const sizeBytes = statSync(bundlePath).size;
    const { sources } = readJson(`${bundlePath}.map`);
    // With another path format, the search for tooling would pass on any bundle.
    if (!sources.includes('/App.tsx'))
      throw new Error(`The ${platform} source map lacks /App.tsx.`);
    console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${sources.length} modules`);
    return findBundleProblems(sizeBytes, sources).map((problem) => `${platform}: ${problem}`);
  });
}

/** Prebuild rewrites package.json, so it runs on a copy of the project. */
async function checkNativeProjects(projectDirectory: string): Promise<string[]> {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(REPOSITORY_ROOT, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);

  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(projectDirectory),
  );
  const infoPlist = readFileSync(path.join(projectDirectory, 'ios/Loadstamp/Info.plist'), 'utf8');
  return [
    ...findAndroidProblems(manifest).map((problem) => `android: ${problem}`),
    ...findIosProblems(plist.parse(infoPlist)).map((problem) => `ios: ${problem}`),
  ];
}

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function checkNative(): Promise<void> {
  const directory = mkdtempSync(path.join(tmpdir(), 'loadstamp-native-'));
  try {
    const problems = [
      ...(await checkNativeProjects(path.join(directory, 'project'))),
      ...checkBundles(path.join(directory, 'export'), process.argv.slice(2)),
    ];
    console.log(problems.join('\n') || 'The bundles and the native configuration pass.');
    process.exitCode = problems.length > 0 ? 1 : 0;
  } finally {
    rmSync(directory, { recursive: true });
  }
}

void checkNative();
