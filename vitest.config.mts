import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{engine,server,cli,bench}/test/**/*.test.ts', 'test/*.test.ts'],
    setupFiles: ['test/seed-properties.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
