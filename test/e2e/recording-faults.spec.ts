import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createSite } from '@/dev/stack/sites';

import { expect, test } from './support/fixtures';

test('alerts continue and the owner is told when the recording directory disappears', async ({
  org,
  stack,
}) => {
  const phone = await stack.push.registerPhone(org.owner, 'ios');
  const gateway = await org.addGateway([{ name: 'Dock', footage: 'loading-dock-person.mp4' }]);
  await gateway.waitForRegistration();
  await rm(path.join(gateway.dataDirectory, 'recordings'), { recursive: true });

  await createSite(org.owner, {}, gateway);

  await expect
    .poll(() => phone.listPushes().map(({ title }) => title), { timeout: 180_000 })
    .toEqual(
      expect.arrayContaining([expect.stringMatching(/intrusion/i), 'Recording has stopped']),
    );
});
