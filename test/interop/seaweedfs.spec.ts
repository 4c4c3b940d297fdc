import path from 'node:path';

import { test as base } from '@/test/e2e/support/faults/fixtures';
import { defineStorageTests } from '@/test/e2e/support/faults/storage-tests';

import { startSeaweedFs } from './support/seaweedfs';

const test = base.extend({
  stack: [
    async ({ stack }, provide) => {
      const seaweedFs = await startSeaweedFs(path.join(stack.directory, 'seaweedfs'));
      await stack.server.changeSettings({
        YARDLIGHT_S3_ENDPOINT: seaweedFs.url,
        YARDLIGHT_S3_PUBLIC_ENDPOINT: undefined,
      });
      await provide(stack);
      await seaweedFs.stop();
    },
    { scope: 'worker' },
  ],
});

test.describe('on SeaweedFS', () => defineStorageTests(test));
