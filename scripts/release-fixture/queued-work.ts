import { readFile } from 'node:fs/promises';

import type { Phone } from '@/dev/push/phone';
import { editDatabase, withDatabaseFile } from '@/dev/stack/database';
import type { Stack } from '@/dev/stack/stack';
import { waitFor } from '@/dev/stack/wait';
import type { ObservedSite } from '@/test/e2e/support/faults/observed-site';

const STALL_VERIFIER = `
  CREATE TRIGGER stall_verifier AFTER INSERT ON Jobs WHEN new.job_type = 'verify_track'
  BEGIN UPDATE Jobs SET run_at = run_at + 10 WHERE id = new.id; END`;

/** Kills both programs with unfinished work, and returns the id of an event without a verdict. */
export async function killWithQueuedWork(stack: Stack, site: ObservedSite, phone: Phone) {
  phone.setFailure({ kind: 'unavailable' });
  await stack.center.setCondition('down');
  await stack.s3.stop();
  const unsentEventId = await site.raiseAlert();
  await waitFor('the verdict', async () => (await site.getEvent(unsentEventId)).isUnread);

  await editDatabase(stack, (database) => database.exec(STALL_VERIFIER));
  const pendingEventId = await site.raiseAlert();
  await stack.server.process.stop('SIGKILL');
  withDatabaseFile(stack.server.databasePath, (database) =>
    database.exec('DROP TRIGGER stall_verifier'),
  );

  const readGatewayLog = () => readFile(`${site.gateway.databasePath}-wal`);
  const { length: initialLength } = await readGatewayLog();
  await waitFor('a new track in the gateway’s queue', async () =>
    (await readGatewayLog()).includes('"sequence":0', initialLength),
  );
  await site.gateway.process.stop('SIGKILL');
  return pendingEventId;
}
