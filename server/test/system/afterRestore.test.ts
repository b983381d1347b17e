import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { beforeEach, expect, it } from 'vitest';
import { reserveNumbers } from '../../src/modules/billing/issuing/invoiceCreation.repository.js';
import { api, db, dependencies, factories, requestAs } from '../support/testServer.js';

beforeEach(() => db.deleteFrom('invoiceCounters').execute());

function runAfterRestore(...commandArguments) {
  return promisify(execFile)(process.execPath, ['dist/cli/afterRestore.js', ...commandArguments], {
    env: { DATABASE_URL: dependencies.config.DATABASE_URL, TIME_ZONE: 'UTC' },
  });
}

function reserveInvoiceNumbers(section, count = 1) {
  return reserveNumbers(db, 'invoiceCounters', {
    section,
    year: new Date().getUTCFullYear(),
    count,
  });
}

it('ends every session', async () => {
  const user = await factories.createUser();

  await runAfterRestore();

  expect((await requestAs(user).get('/me')).status).toBe(401);
});

it('deletes the sign-in codes of the backup', async () => {
  await api.post('/auth/code/request').send({ email: 'ada@example.org' });

  await runAfterRestore();

  expect(await db.selectFrom('signInCodes').selectAll().execute()).toEqual([]);
});

it('skips 100,000 invoice numbers', async () => {
  await reserveInvoiceNumbers('school', 142);

  await runAfterRestore();

  expect(await reserveInvoiceNumbers('school')).toBe(100_143);
});

it('skips invoice numbers in a section that had issued none this year', async () => {
  await runAfterRestore('500');

  expect(await reserveInvoiceNumbers('office')).toBe(501);
});

it('skips request numbers', async () => {
  const { request: earlierRequest } = await factories.createRequest();

  await runAfterRestore('500');

  const { request } = await factories.createRequest();
  expect(request.number).toBe(earlierRequest.number + 501);
});

it('skips 100,000 account numbers', async () => {
  const earlierAccount = await factories.createBillingAccount();

  await runAfterRestore('500');

  const account = await factories.createBillingAccount();
  expect(account.accountNumber).toBe(earlierAccount.accountNumber + 100_001);
});

it.each(['0', 'many', '1.5'])('prints the usage for the count "%s"', async count => {
  await expect(runAfterRestore(count)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('npm run after-restore -- [COUNT]'),
  });
});
