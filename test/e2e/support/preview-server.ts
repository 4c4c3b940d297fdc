import { existsSync } from 'node:fs';
import path from 'node:path';

import { createAdaptorServer } from '@hono/node-server';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

import { startListener } from '@/dev/stack/network';
import { PROJECT_DIRECTORY } from '@/dev/stack/paths';

const EXPORT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');

/** Serves the web export of the dev entry point. */
export function startPreviewServer(port: number) {
  if (!existsSync(EXPORT_DIRECTORY))
    throw new Error('dev/dist is missing: run `npm run export:preview`.');
  const app = new Hono().use(serveStatic({ root: EXPORT_DIRECTORY }));
  return startListener(
    createAdaptorServer({ fetch: app.fetch, overrideGlobalObjects: false }),
    port,
  );
}
