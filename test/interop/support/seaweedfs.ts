import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findFreePort, LOOPBACK_ADDRESS } from '@/dev/stack/network';
import { startProcess } from '@/dev/stack/processes';
import { S3_SETTINGS } from '@/dev/stack/s3';

/** Starts SeaweedFS on loopback, without telemetry, with the bucket and login of `S3_SETTINGS`. */
export async function startSeaweedFs(directory: string) {
  const credentials = {
    accessKey: S3_SETTINGS.YARDLIGHT_S3_ACCESS_KEY_ID,
    secretKey: S3_SETTINGS.YARDLIGHT_S3_SECRET_ACCESS_KEY,
  };
  const identity = { name: 'server', credentials: [credentials], actions: ['Read', 'Write'] };
  const configPath = path.join(directory, 's3.json');
  await mkdir(directory, { recursive: true });
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  // Each part also listens on its port plus 10,000.
  const [filerPort, s3Port] = [await findFreePort(), await findFreePort()];
  const process = await startProcess({
    command: 'weed',
    args: [
      ...['server', `-dir=${directory}`, `-ip=${LOOPBACK_ADDRESS}`, `-ip.bind=${LOOPBACK_ADDRESS}`],
      ...[`-master.port=${await findFreePort()}`, '-master.telemetry=false'],
      ...['-master.volumeSizeLimitMB=64'],
      ...[`-volume.port=${await findFreePort()}`, '-volume.max=0', `-filer.port=${filerPort}`],
      ...['-s3', `-s3.port=${s3Port}`, '-s3.port.iceberg=0', `-s3.config=${configPath}`],
      ...['filer', 's3'].map((part) => `-${part}.localSocket=${directory}/${part}.sock`),
    ],
    logPath: path.join(directory, 'seaweedfs.log'),
    port: s3Port,
  });

  // A bucket is a directory of the filer.
  const bucketUrl = `http://${LOOPBACK_ADDRESS}:${filerPort}/buckets/${S3_SETTINGS.YARDLIGHT_S3_BUCKET}/`;
  await process.waitWhileRunning(
    'the bucket',
    async () => (await fetch(bucketUrl, { method: 'POST' })).ok,
  );
  return { url: `http://${LOOPBACK_ADDRESS}:${s3Port}`, stop: () => process.stop('SIGKILL') };
}
