import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A worker loads the modules and openapi.json once, which takes longer than most test files do.
    isolate: false,
    setupFiles: 'test/support/setup.ts',
    // Each worker opens ten of PostgreSQL's default 100 connections, and a production process 20.
    maxWorkers: 4,
    restoreMocks: true,
    // Many tests use real sockets, processes and timers. setup.ts prints the first failure.
    retry: 1,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
