import { spawnSync } from 'node:child_process';
import path from 'node:path';

const [outputDirectory, ...playwrightArgs] = process.argv.slice(2);
if (!outputDirectory) {
  console.error('Usage: npm run capture:screenshots -- DIRECTORY [TEST_FILE_FILTER]');
  process.exit(2);
}

const { status } = spawnSync('playwright', ['test', '--project=screenshots', ...playwrightArgs], {
  stdio: 'inherit',
  env: {
    ...process.env,
    SCREENSHOT_DIRECTORY: path.resolve(process.env.INIT_CWD ?? '.', outputDirectory),
  },
});
process.exit(status ?? 1);
