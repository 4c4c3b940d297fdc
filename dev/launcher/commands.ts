import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { type CargoProfile, PROJECT_DIRECTORY, SERVER_DIRECTORY } from '../stack/paths';

/** Runs a command with its output on this terminal, and fails unless it exits with status 0. */
async function runInForeground(
  name: string,
  command: string,
  args: string[],
  options: SpawnOptions,
) {
  const child = spawn(command, args, { stdio: 'inherit', ...options });
  process.on('exit', () => child.kill());
  const [exitCode, signal] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${name} ended with ${signal ?? `status ${exitCode}`}.`);
}

export function buildBinaries(profile: CargoProfile = 'debug') {
  // --examples resolves the same features as `cargo test`, so that both share one build.
  const args = [
    'build',
    '--workspace',
    '--bins',
    profile === 'release' ? '--release' : '--examples',
  ];
  return runInForeground('cargo build', 'cargo', args, { cwd: SERVER_DIRECTORY });
}

/** Serves the app through the dev entry point until Expo is stopped. */
export function runExpo(port: number, publicHost?: string) {
  const args = ['start', '--port', String(port), publicHost ? '--lan' : '--localhost', 'dev'];
  return runInForeground('Expo', process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: PROJECT_DIRECTORY,
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      // Turns off Bonjour advertising and the download of the DevTools shell.
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
    },
  });
}
