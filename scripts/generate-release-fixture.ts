/**
 * Has the real binaries write a database and a gateway data directory with rows in every table, and
 * copies them to server/tests/releases/VERSION, where the tests of every later release open them.
 */
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { withDatabaseFile } from '@/dev/stack/database';
import { getFootagePath, SERVER_DIRECTORY } from '@/dev/stack/paths';
import { runCommand } from '@/dev/stack/processes';
import type { Stack } from '@/dev/stack/stack';
import { addObservedSite } from '@/test/e2e/support/faults/observed-site';
import { withTemporaryStack } from '@/test/e2e/support/temporary-stack';
import { createTestOrg } from '@/test/e2e/support/test-org';

import { killWithQueuedWork } from './release-fixture/queued-work';
import { addRecords } from './release-fixture/records';

/** Keeps the recording small. */
async function encodeLowBitrateVideo(directory: string) {
  const videoPath = path.join(directory, 'low-bitrate.mp4');
  await runCommand('ffmpeg', [
    ...['-v', 'error', '-i', getFootagePath('loading-dock-person.mp4')],
    ...['-vf', 'fps=5,scale=640:-2', '-c:v', 'libx264', '-crf', '33', '-g', '10', '-bf', '0'],
    videoPath,
  ]);
  return videoPath;
}

/** Also merges the write-ahead log into the file. */
function requireRowsInEveryTable(databasePath: string) {
  withDatabaseFile(databasePath, (database) => {
    for (const { name } of database.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      if (!database.get(`SELECT 1 FROM "${name}"`)) throw new Error(`Table ${name} has no row`);
    }
  });
}

function describeGateway(databasePath: string) {
  return withDatabaseFile(databasePath, (database) =>
    database.get(
      `SELECT token AS gatewayToken, (SELECT count(*) FROM queued_reports) AS queuedReportCount
       FROM identity`,
    ),
  );
}

async function writeFixture(stack: Stack) {
  const { server } = stack;
  const org = await createTestOrg(stack);
  const phone = await stack.push.registerPhone(org.owner);
  const videoPath = await encodeLowBitrateVideo(stack.directory);
  const camera = { name: 'Loading Dock', videoPath, isCopied: true };
  const site = await addObservedSite(stack, org, [camera]);
  try {
    const responses = await addRecords(stack, org, site, phone);
    const pendingEventId = await killWithQueuedWork(stack, site, phone);
    [server.databasePath, site.gateway.databasePath].forEach(requireRowsInEveryTable);
    const manifest = {
      writtenAt: new Date(),
      cameraId: site.cameraId,
      ...describeGateway(site.gateway.databasePath),
      sessionToken: org.owner.token,
      pendingEventId,
      responses,
    };

    const [, version = ''] = (await server.runSubcommand('--version')).split(' ');
    const directory = path.join(SERVER_DIRECTORY, 'tests/releases', version);
    // Fails if the directory exists: a release's fixture never changes.
    await mkdir(directory);
    await cp(server.databasePath, path.join(directory, 'yardlight.sqlite'));
    await cp(site.gateway.dataDirectory, path.join(directory, 'gateway'), {
      recursive: true,
      filter: (source) => !source.endsWith('-shm'),
    });
    await writeFile(path.join(directory, 'manifest.json'), JSON.stringify(manifest, null, 2));
  } finally {
    await site.stop();
  }
}

void withTemporaryStack(
  { serverSettings: { YARDLIGHT_PASSKEY_ORIGIN: 'https://yardlight.example' } },
  writeFixture,
);
