import { expect, test } from '@playwright/test';

import { runKills } from './support/faults/kill-run';
import { withTemporaryStack } from './support/temporary-stack';

const KILL_COUNT = 6;
const SEED = 1;

test('kills of the server and the gateway under load lose nothing', async () => {
  const { counts, violations } = await withTemporaryStack({}, (stack) =>
    runKills(stack, KILL_COUNT, SEED),
  );

  expect(violations).toEqual({
    tracksWithoutExactlyOneEvent: [],
    unpushedAlerts: [],
    pendingVerdicts: [],
    missingObjects: [],
    lossesAtKills: [],
    databaseErrors: [],
  });
  expect(Math.min(counts.serverKills, counts.gatewayKills, counts.dueAlerts)).toBeGreaterThan(0);
});
