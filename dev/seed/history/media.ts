import { createHash } from 'node:crypto';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { getFootagePath } from '../../stack/paths';
import { runCommand } from '../../stack/processes';

import type { Keyframe, Scene } from './scenes';

export type SceneMedia = Awaited<ReturnType<typeof extractSceneMedia>>;

/** An ffmpeg filter that cuts a 4:3 picture around the box. `crop` keeps it inside the frame. */
function buildThumbnailFilter([, x, y, width, height]: Keyframe) {
  const cropHeight = Math.min(1, Math.max(2 * height, 1.8 * width));
  const position = `iw*${x + width / 2}-ow/2:ih*${y + height / 2}-oh/2`;
  return `crop=ih*${cropHeight}*4/3:ih*${cropHeight}:${position},scale=320:240`;
}

/** Writes the scene's clip, and a snapshot and a thumbnail for each keyframe, under `directory`. */
export async function extractSceneMedia(scene: Scene, directory: string) {
  await mkdir(directory, { recursive: true });
  const clip = await readFile(getFootagePath(scene.footage));
  const clipPath = path.join(directory, scene.footage);
  await writeFile(clipPath, clip);

  async function extractView(keyframe: Keyframe) {
    const [second] = keyframe;
    const snapshotPath = `${clipPath}.${second}.snapshot.jpg`;
    const thumbnailPath = `${clipPath}.${second}.thumbnail.jpg`;
    await runCommand('ffmpeg', [
      ...['-y', '-loglevel', 'error', '-ss', String(second), '-i', clipPath],
      ...['-frames:v', '1', '-q:v', '4', snapshotPath],
      ...['-frames:v', '1', '-q:v', '3', '-vf', buildThumbnailFilter(keyframe), thumbnailPath],
    ]);
    return { keyframe, snapshotPath, thumbnailPath };
  }

  return {
    clipPath,
    byteCount: clip.length,
    sha256: createHash('sha256').update(clip).digest('hex'),
    views: await Promise.all(scene.tracks[0].keyframes.map(extractView)),
  };
}
