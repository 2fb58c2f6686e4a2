import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  globalSetup: [baseConfig.globalSetup, './support/serveNationalRelay.ts'],
  projects: [
    { name: 'fr', use: { locale: 'fr-FR' } },
    { name: 'en', use: { locale: 'en-GB' } },
    { name: 'fr-large-text', grep: /@main/, use: { locale: 'fr-FR', fontScale: 2 } },
  ],
});
