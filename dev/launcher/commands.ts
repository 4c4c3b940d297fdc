import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import { type CargoProfile, SERVER_DIRECTORY } from '../stack/paths';

/** Runs a command with its output on this terminal, and fails unless it exits with status 0. */
export async function runInForeground(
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
