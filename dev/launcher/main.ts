import { existsSync } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { armDemoSite } from '../seed/arm-demo-site';
import { startDemoGateways } from '../seed/demo-gateways';
import { seedDemoData } from '../seed/seed';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { startStack } from '../stack/stack';

import { buildBinaries } from './commands';
import { fillBundlerCache, runExpo } from './expo';
import { parseOptions } from './options';
import { checkPortsAreFree, checkPrerequisites } from './prerequisites';
import { formatSummary } from './summary';

const PORTS = { api: 4000, console: 4010, rtsp: 4554, expo: 8081 };
const DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data/dev');
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');

async function runDevelopmentEnvironment() {
  const { publicHost, shouldReset, extraCameras } = parseOptions();
  checkPrerequisites();
  await checkPortsAreFree(PORTS);

  const shouldSeed = shouldReset || !existsSync(SEED_MARKER_PATH);
  console.log(
    'Building the server, the gateway and the app. The first build takes several minutes.',
  );
  // Expo reports a bundling error itself, when the page is loaded.
  await Promise.all([buildBinaries(), shouldSeed && fillBundlerCache().catch(() => {})]);

  if (shouldSeed) await rm(DATA_DIRECTORY, { recursive: true, force: true });
  const stack = await startStack({
    directory: DATA_DIRECTORY,
    apiPort: PORTS.api,
    consolePort: PORTS.console,
    rtspPort: PORTS.rtsp,
    publicHost,
    serverSettings: { YARDLIGHT_PASSKEY_ORIGIN: `http://localhost:${PORTS.expo}` },
  });
  const gateways = await startDemoGateways(stack, extraCameras);
  if (shouldSeed) {
    console.log('Creating the demo data.');
    await seedDemoData(stack, gateways);
    await writeFile(SEED_MARKER_PATH, '');
  } else {
    await armDemoSite(stack);
  }

  await gateways.spare.waitForRegistration();
  const appUrls = {
    // The preview needs a secure context, which plain HTTP has only on localhost.
    browser: `http://localhost:${PORTS.expo}`,
    phone: publicHost && `http://${publicHost}:${PORTS.expo}`,
  };
  console.log(formatSummary(stack, appUrls, gateways.spare.findPairingCode()));
  await runExpo(PORTS.expo, publicHost);
}

// Every child process is stopped by an `exit` listener, which a signal's default action skips.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

runDevelopmentEnvironment().then(
  () => process.exit(),
  (error: Error) => {
    console.error(error.message);
    process.exit(1);
  },
);
