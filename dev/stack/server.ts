import path from 'node:path';

import { LOOPBACK_ADDRESS } from './network';
import { type CargoProfile, getBinaryPath, MODEL_PATH, ONNX_RUNTIME_PATH } from './paths';
import { type Environment, runCommand, startProcess } from './processes';

interface ServerOptions {
  directory: string;
  port: number;
  profile: CargoProfile;
  settings: Environment;
}

/** Starts the real yardlight-server. */
export async function startServer({ directory, port, profile, settings }: ServerOptions) {
  const command = getBinaryPath('server', profile);
  const databasePath = path.join(directory, 'yardlight.sqlite');
  const environment = {
    YARDLIGHT_LISTEN_ADDRESS: `${LOOPBACK_ADDRESS}:${port}`,
    YARDLIGHT_DATABASE_PATH: databasePath,
    YARDLIGHT_LOG_FORMAT: 'text',
    YARDLIGHT_MAIL_FROM: 'Yardlight <alerts@example.com>',
    YARDLIGHT_MODEL_PATH: MODEL_PATH,
    YARDLIGHT_ONNX_RUNTIME_PATH: ONNX_RUNTIME_PATH,
    YARDLIGHT_TRUSTED_PROXY_COUNT: '1',
    ...settings,
  };
  const logPath = path.join(directory, 'logs/server.log');
  const process = await startProcess({ command, args: ['serve'], environment, logPath, port });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  // The port opens before the migrations run; the first response comes after them.
  await process.waitWhileRunning('the first response', () => fetch(url).catch(() => undefined));
  return {
    port,
    /** Bypasses the API proxy. */
    url,
    databasePath,
    process,
    /** Runs a subcommand, such as `org create`, with the server's settings. */
    runSubcommand: (...args: string[]) => runCommand(command, args, environment),
    stop: () => process.stop(),
  };
}
