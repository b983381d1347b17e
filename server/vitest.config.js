import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A worker loads the libraries once, which takes longer than most test files do.
    isolate: false,
    setupFiles: 'test/support/resetModules.ts',
    // Each worker opens about ten of PostgreSQL's default 100 connections.
    maxWorkers: 4,
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
