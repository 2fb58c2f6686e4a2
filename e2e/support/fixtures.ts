import { expect, test as baseTest } from '@playwright/test';

import { createPreviewApp } from './previewApp';
import { startTestRelay } from './testRelay';

export const test = baseTest.extend({
  fontScale: [1, { option: true }],

  relay: async ({}, provide) => {
    const relay = await startTestRelay();
    await provide(relay);
    await relay.stop();
  },

  app: async ({ page, fontScale }, provide) => {
    const app = await createPreviewApp(page, { fontScale });
    await provide(app);
    expect(app.pageErrors).toEqual([]);
  },
});
