import { defineConfig } from 'vitest/config';
import { SlowFilesFirstSequencer } from './test/support/sequencer.js';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // A worker loads the modules and openapi.json once, which takes longer than most test files do.
    isolate: false,
    setupFiles: 'test/support/setup.ts',
    // A worker often waits for a timer or a query. Each opens up to ten of PostgreSQL's default 100
    // connections, and a production process 20.
    maxWorkers: 5,
    sequence: { sequencer: SlowFilesFirstSequencer },
    // A larger semi-space than V8's default of 16 MB makes garbage collections less frequent.
    execArgv: ['--max-semi-space-size=64'],
    restoreMocks: true,
    // Many tests use real sockets, processes and timers. setup.ts prints the first failure.
    retry: 1,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
