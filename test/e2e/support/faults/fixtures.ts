import { test as base } from '../fixtures';

import { addObservedSite, type ObservedSite } from './observed-site';

export const test = base.extend<{ site: ObservedSite }>({
  async site({ stack, org }, provide) {
    const site = await addObservedSite(stack, org);
    await provide(site);
    await site.stop();
  },
});

export { expect } from '@playwright/test';
