// Gives each test file its own database, API and checkout simulator.
import { afterAll, afterEach, beforeEach, expect } from 'vitest';
import { contractViolations } from './responseValidator.js';
import { clock, logEntries, startTestServer } from './testServer.js';

// This is not in `beforeAll`, so that a test file can use the server in its top-level code.
const stopTestServer = await startTestServer();

beforeEach(({ onTestFailed }) => {
  // Vitest does not report an attempt that is followed by a successful one.
  onTestFailed(({ task }) => console.error('Failed attempt:', task.result.errors.at(-1).stack));
  clock.setTime('2027-01-08T09:00:00Z');
  logEntries.length = 0;
});

afterEach(() => {
  expect(contractViolations.splice(0)).toEqual([]);
});

afterAll(() => stopTestServer());
