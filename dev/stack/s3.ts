import path from 'node:path';

import { findFreePort } from './network';
import { type CargoProfile, getBinaryPath } from './paths';
import { startProcess } from './processes';

/** The values that server/crates/dev-s3 is built with. */
export const S3_SETTINGS = {
  YARDLIGHT_S3_BUCKET: 'yardlight',
  YARDLIGHT_S3_ACCESS_KEY_ID: 'development',
  YARDLIGHT_S3_SECRET_ACCESS_KEY: 'development-secret',
};

export async function startS3(directory: string, listenAddress: string, profile: CargoProfile) {
  const port = await findFreePort();
  const dataDirectory = path.join(directory, 's3');
  const process = await startProcess({
    command: getBinaryPath('dev-s3', profile),
    args: ['--listen-address', `${listenAddress}:${port}`, '--directory', dataDirectory],
    logPath: path.join(directory, 'logs/s3.log'),
    port,
  });
  return {
    port,
    /** An object is the file at its key under this directory. */
    bucketDirectory: path.join(dataDirectory, S3_SETTINGS.YARDLIGHT_S3_BUCKET),
    process,
    stop: () => process.stop(),
  };
}
