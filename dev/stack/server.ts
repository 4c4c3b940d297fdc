import path from 'node:path';

import { findFreePort, LOOPBACK_ADDRESS } from './network';
import { type CargoProfile, getBinaryPath, MODEL_PATH, ONNX_RUNTIME_PATH } from './paths';
import { type Environment, runCommand, startProcess } from './processes';

interface ServerOptions {
  commandPrefix?: string[];
  directory: string;
  port: number;
  profile: CargoProfile;
  settings: Environment;
}

/** Starts the real yardlight-server. */
export async function startServer({
  commandPrefix,
  directory,
  port,
  profile,
  settings,
}: ServerOptions) {
  const command = getBinaryPath('server', profile);
  const databasePath = path.join(directory, 'yardlight.sqlite');
  const metricsAddress = `${LOOPBACK_ADDRESS}:${await findFreePort()}`;
  const environment: Environment = {
    YARDLIGHT_LISTEN_ADDRESS: `${LOOPBACK_ADDRESS}:${port}`,
    YARDLIGHT_DATABASE_PATH: databasePath,
    YARDLIGHT_LOG_FORMAT: 'text',
    YARDLIGHT_MAIL_FROM: 'Yardlight <alerts@example.com>',
    YARDLIGHT_METRICS_LISTEN_ADDRESS: metricsAddress,
    YARDLIGHT_MODEL_PATH: MODEL_PATH,
    YARDLIGHT_ONNX_RUNTIME_PATH: ONNX_RUNTIME_PATH,
    YARDLIGHT_TRUSTED_PROXY_COUNT: '1',
    ...settings,
  };
  const logPath = path.join(directory, 'logs/server.log');
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const readinessUrl = `${url}/ready`;
  const process = await startProcess({
    command,
    args: ['serve'],
    commandPrefix,
    environment,
    logPath,
    readinessUrl,
  });
  return {
    port,
    /** Bypasses the API proxy. */
    url,
    metricsUrl: `http://${metricsAddress}/metrics`,
    databasePath,
    environment,
    process,
    /** Restarts the server. `overrides` also apply to later starts. */
    async changeSettings(overrides: Environment) {
      await process.stop();
      Object.assign(environment, overrides);
      await process.start();
    },
    /** Runs a subcommand, such as `org create`, with the server's settings. */
    runSubcommand: (...args: string[]) => runCommand(command, args, environment),
    stop: () => process.stop(),
  };
}
