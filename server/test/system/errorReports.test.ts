import { beforeEach, expect, it } from 'vitest';
import { SAMPLE_ERROR_REPORT } from '../../dev/sampleErrorReport.js';
import {
  ERROR_REPORTS_IN_TOTAL,
  ERROR_REPORTS_PER_IP,
} from '../../src/modules/system/system.limits.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { api, db, logEntries } from '../support/testServer.js';

beforeEach(async () => {
  await db.deleteFrom('rateLimits').execute();
});

function postReport(overrides = {}) {
  return api.post('/error-reports').send({ ...SAMPLE_ERROR_REPORT, ...overrides });
}

function listLoggedErrors() {
  return logEntries.flatMap(entry => entry.appError ?? []);
}

it('logs a report with its stack', async () => {
  await postReport().expect(204);

  expect(listLoggedErrors()).toMatchObject([
    {
      errorName: 'TypeError',
      appVersion: '1.2.0',
      stack: 'InvoiceCard@1:48211\nrenderWithHooks@1:9130',
    },
  ]);
});

it('logs neither an unknown field nor the IP address', async () => {
  await postReport({ message: 'Elena Novak' }).expect(204);

  expect(JSON.stringify(logEntries)).not.toMatch(/Elena|127\.0\.0\.1/);
});

it.each([
  ['free text', { errorName: 'No invoice for elena@example.org' }],
  ['a long name', { errorName: 'E'.repeat(81) }],
  ['31 frames', { frames: Array(31).fill(SAMPLE_ERROR_REPORT.frames[0]) }],
])('rejects a report with %s', async (_description, overrides) => {
  await postReport(overrides).expect(422);

  expect(listLoggedErrors()).toEqual([]);
});

it.each([
  ['one address', ERROR_REPORTS_PER_IP, '127.0.0.1'],
  ['all addresses', ERROR_REPORTS_IN_TOTAL, 'all'],
])('returns 429 past the limit for %s', async (_description, limit, key) => {
  await setRateLimitUsage(`${limit.name}:${key}`, limit.requestCount);

  await postReport().expect(429);

  expect(listLoggedErrors()).toEqual([]);
});
