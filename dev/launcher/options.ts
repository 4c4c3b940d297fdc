import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { GatewayCamera } from '../stack/gateway';

const MAX_CAMERA_NAME_LENGTH = 60;

/** Reads the arguments of `npm run dev`, which docs/development.md describes. */
export function parseOptions() {
  const { values } = parseArgs({
    options: {
      host: { type: 'string' },
      reset: { type: 'boolean', default: false },
      video: { type: 'string', multiple: true, default: [] },
    },
  });
  return {
    publicHost: values.host,
    shouldReset: values.reset,
    extraCameras: values.video.map(createVideoCamera),
  };
}

function createVideoCamera(argument: string): GatewayCamera {
  // npm runs scripts in the project directory; INIT_CWD is where the command was typed.
  const videoPath = path.resolve(process.env.INIT_CWD ?? '.', argument);
  if (!existsSync(videoPath)) throw new Error(`--video: ${videoPath} does not exist.`);
  return { name: path.parse(videoPath).name.slice(0, MAX_CAMERA_NAME_LENGTH), videoPath };
}
