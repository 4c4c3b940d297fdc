import { existsSync } from 'node:fs';

import semver from 'semver';
import which from 'which';

import { engines } from '../../package.json';
import { isPortOpen } from '../stack/network';
import { MODEL_PATH } from '../stack/paths';

const REQUIRED_COMMANDS = {
  cargo: 'Rust 1.95 or later',
  cc: 'a C compiler',
  ffmpeg: 'ffmpeg 5.1 or later',
};

/** Throws a one-line error that names the first missing prerequisite. */
export function checkPrerequisites() {
  if (!semver.satisfies(process.version, engines.node)) {
    throw new Error(`Node.js ${process.version} is not supported: install ${engines.node}.`);
  }
  for (const [command, product] of Object.entries(REQUIRED_COMMANDS)) {
    if (!which.sync(command, { nothrow: true })) {
      throw new Error(`${command} is not on PATH: install ${product}.`);
    }
  }
  if (!existsSync(MODEL_PATH)) {
    throw new Error('The detector model is missing: run `npm run postinstall`.');
  }
}

export async function checkPortsAreFree(ports: Record<string, number>) {
  for (const [purpose, port] of Object.entries(ports)) {
    if (await isPortOpen(port, 'localhost')) {
      throw new Error(`Port ${port} (${purpose}) is in use: stop the program that listens on it.`);
    }
  }
}
