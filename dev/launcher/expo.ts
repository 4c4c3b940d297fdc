import path from 'node:path';

import { findFreePort } from '../stack/network';
import { PROJECT_DIRECTORY } from '../stack/paths';
import { startProcess } from '../stack/processes';

import { runInForeground } from './commands';

const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  // Turns off Bonjour advertising and the download of the DevTools shell.
  EXPO_UNSTABLE_HEADLESS: '1',
};

function listExpoArgs(port: number, hostFlag: '--lan' | '--localhost') {
  return [require.resolve('expo/bin/cli'), 'start', '--port', String(port), hostFlag, 'dev'];
}

/** Bundles the app once, so that the first page load finds its modules in Metro's cache. */
export async function fillBundlerCache() {
  const port = await findFreePort();
  const origin = `http://localhost:${port}`;
  const expo = await startProcess({
    command: process.execPath,
    args: listExpoArgs(port, '--localhost'),
    environment: EXPO_ENVIRONMENT,
    logPath: path.join(PROJECT_DIRECTORY, '.data/bundler.log'),
  });
  try {
    const page = await expo.waitWhileRunning('the page', () => fetch(origin).catch(() => null));
    const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1];
    await (await fetch(`${origin}${bundlePath}`)).arrayBuffer();
  } finally {
    await expo.stop();
  }
}

/** Serves the app through the dev entry point until Expo is stopped. */
export function runExpo(port: number, publicHost?: string) {
  const args = listExpoArgs(port, publicHost ? '--lan' : '--localhost');
  return runInForeground('Expo', process.execPath, args, {
    env: { ...process.env, ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: publicHost },
  });
}
