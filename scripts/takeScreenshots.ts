/** Usage: npm run screenshots -- DIRECTORY [Playwright filters] */
import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...filters] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run screenshots -- DIRECTORY');
  process.exit(2);
}

const { status } = spawnSync('playwright', ['test', '--project=screenshots', ...filters], {
  stdio: 'inherit',
  env: { ...process.env, SCREENSHOT_DIRECTORY: path.resolve(outputDirectory) },
});
process.exit(status ?? 1);
