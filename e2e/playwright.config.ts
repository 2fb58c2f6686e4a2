import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

// A toast lasts seconds, which a busy CI machine can exceed. A retried test is reported as flaky.
export default defineConfig(baseConfig, { testDir: 'tests', retries: process.env.CI ? 1 : 0 });
