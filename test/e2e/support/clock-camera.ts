// A camera with a burned-in clock: each frame shows the time at which it was made, in tenths of a
// second, as 16 black or white bars.
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { startProcess } from '@/dev/stack/processes';
import type { Stack } from '@/dev/stack/stack';

const BAR_COUNT = 16;
const TICK_MS = 100;
const PERIOD_MS = 2 ** BAR_COUNT * TICK_MS;

const CLOCK_FILTERS = [
  'realtime',
  'settb=1/1000',
  'setpts=RTCTIME/1000',
  `geq=lum='255*mod(floor(T*${1000 / TICK_MS}/pow(2,X)),2)':cb=128:cr=128`,
  'setpts=N*100',
  'scale=320:180:flags=neighbor',
  'setsar=1',
];

export async function startClockCamera(stack: Stack) {
  const streamName = `clock-${randomUUID()}`;
  const url = stack.relay.getStreamUrl(streamName);
  const process = await startProcess({
    command: 'ffmpeg',
    args: [
      ...['-nostdin', '-v', 'error', '-f', 'lavfi', '-i', `color=s=${BAR_COUNT}x2:r=10`],
      ...['-vf', CLOCK_FILTERS.join(','), '-r', '10', '-threads', '1'],
      ...['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-g', '20'],
      ...['-f', 'rtsp', '-rtsp_transport', 'tcp', url],
    ],
    logPath: path.join(stack.directory, `logs/${streamName}.log`),
  });
  await process.waitWhileRunning('the RTSP stream', () => stack.relay.isPublished(streamName));
  return { url, process };
}

/** Decodes the first frame of a file or URL, `offsetMs` in, and returns its clock's epoch time. */
export async function readBurnedInTime(input: string, offsetMs = 0): Promise<number> {
  const { stdout: bars } = await promisify(execFile)(
    'ffmpeg',
    [
      ...['-nostdin', '-v', 'error', '-i', input, '-ss', `${offsetMs}ms`, '-frames:v', '1'],
      // The app draws nothing over this row of the picture.
      ...['-vf', `crop=iw:2:0:ih/3,scale=${BAR_COUNT}:1:flags=area,format=gray`],
      ...['-f', 'rawvideo', 'pipe:1'],
    ],
    { encoding: 'buffer', timeout: 60_000 },
  );
  if (bars.length !== BAR_COUNT) throw new Error('ffmpeg decoded no frame');
  const ticks = bars.reduceRight((value, luma) => value * 2 + Number(luma > 127), 0);
  const now = Date.now();
  return now - ((now - ticks * TICK_MS) % PERIOD_MS);
}
