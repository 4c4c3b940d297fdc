import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { findFreePort, LOOPBACK_ADDRESS } from '@/dev/stack/network';
import { startProcess } from '@/dev/stack/processes';

/** Starts MediaMTX with RTSP on a loopback port. `settings` overrides keys of its configuration. */
export async function startMediaMtx(directory: string, settings: Record<string, unknown> = {}) {
  const port = await findFreePort();
  const rtspAddress = `${LOOPBACK_ADDRESS}:${port}`;
  const configPath = path.join(directory, 'mediamtx.yml');
  await mkdir(directory, { recursive: true });
  await writeFile(
    configPath,
    JSON.stringify({
      rtspAddress,
      rtspTransports: ['tcp'],
      hls: false,
      rtmp: false,
      srt: false,
      webrtc: false,
      paths: { all_others: {} },
      ...settings,
    }),
  );
  const logPath = path.join(directory, 'mediamtx.log');
  const process = await startProcess({ command: 'mediamtx', args: [configPath], logPath, port });
  return {
    getStreamUrl: (streamName: string) => `rtsp://${rtspAddress}/${streamName}`,
    stop: () => process.stop(),
  };
}
