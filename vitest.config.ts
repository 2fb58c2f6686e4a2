import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,relay,dev}/tests/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
