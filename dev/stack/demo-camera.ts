import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getFootagePath } from './paths';
import { runCommand, startProcess } from './processes';
import type { RtspRelay } from './rtsp-relay';

/** Every clip in dev/footage starts with this much of its empty scene: two keyframe intervals. */
const EMPTY_SCENE = { seconds: 4, frameCount: 60 };

const FFMPEG_ARGS = ['-nostdin', '-v', 'error', '-y'];
const CAMERA_ENCODING_ARGS = [
  ...['-vf', "fps=15,scale='min(1280,2*trunc(iw/2))':-2", '-pix_fmt', 'yuv420p'],
  ...['-c:v', 'libx264', '-preset', 'ultrafast', '-tune', 'zerolatency', '-g', '30'],
];

export type VideoSource =
  /** A file name in dev/footage, with `idleSeconds` of its empty scene after each pass. */
  | { footage: string; idleSeconds?: number }
  /** Any video file. It is encoded as a camera would, unless `isCopied` keeps its stream as it is. */
  | { videoPath: string; isCopied?: boolean };

export type DemoCamera = Awaited<ReturnType<typeof startDemoCamera>>;

/** Loops `source` in real time, as an RTSP stream on `relay` that is named after `directory`. */
export async function startDemoCamera(relay: RtspRelay, directory: string, source: VideoSource) {
  const streamName = path.basename(directory);
  const url = relay.getStreamUrl(streamName);
  const process = await publishVideo(url, directory, source);
  await process.waitWhileRunning('the RTSP stream', () => relay.isPublished(streamName));
  return { url, process, stop: () => process.stop('SIGKILL') };
}

/** Loops `source` in real time to the RTSP server at `url`. */
export async function publishVideo(url: string, directory: string, source: VideoSource) {
  const inputPath =
    'videoPath' in source ? source.videoPath : await appendEmptyScene(directory, source);
  const isEncoded = 'videoPath' in source && !source.isCopied;
  return startProcess({
    command: 'ffmpeg',
    args: [
      ...[...FFMPEG_ARGS, '-re', '-stream_loop', '-1', '-i', inputPath, '-map', '0:v:0'],
      ...(isEncoded ? CAMERA_ENCODING_ARGS : ['-c', 'copy']),
      ...['-f', 'rtsp', '-rtsp_transport', 'tcp', url],
    ],
    logPath: path.join(directory, 'ffmpeg.log'),
  });
}

async function appendEmptyScene(
  directory: string,
  { footage, idleSeconds = 0 }: { footage: string; idleSeconds?: number },
) {
  await mkdir(directory, { recursive: true });
  const copyVideo = (inputArgs: string[], outputName: string) =>
    runCommand('ffmpeg', [
      ...FFMPEG_ARGS,
      ...inputArgs,
      '-c',
      'copy',
      path.join(directory, outputName),
    ]);

  const footageArgs = ['-i', getFootagePath(footage)];
  await Promise.all([
    copyVideo(footageArgs, 'pass.mp4'),
    copyVideo([...footageArgs, '-frames:v', String(EMPTY_SCENE.frameCount)], 'empty.mp4'),
  ]);
  const listPath = path.join(directory, 'parts.txt');
  const repeatCount = Math.ceil(idleSeconds / EMPTY_SCENE.seconds);
  await writeFile(listPath, 'file pass.mp4\n' + 'file empty.mp4\n'.repeat(repeatCount));
  await copyVideo(['-f', 'concat', '-i', listPath], 'loop.mp4');
  return path.join(directory, 'loop.mp4');
}
