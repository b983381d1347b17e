import { readFile } from 'node:fs/promises';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { listLedgerViolations } from '../../dev/ledgerChecks.js';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { getSnapshot } from '../../src/modules/billing/documents/snapshots.repository.js';
import { findBalance } from '../../src/modules/billing/ledger/balances.repository.js';
import { migrateToRelease } from '../support/releasedMigrations.js';

const INVOICE_STATE_QUERY = `
  select number, status, amount, due_date, payment_reference, closed_at,
    (select json_agg(events order by id) from invoice_events as events where invoice_id = invoices.id) as history
  from invoices order by number`;

const databaseUrl = await createTemporaryDatabase();
const { pool, db } = connectDatabase(databaseUrl, pino({ level: 'silent' }));
let releasedInvoices;

async function getAccountId(name) {
  const account = await db
    .selectFrom('billingAccounts')
    .select('id')
    .where('name', '=', name)
    .executeTakeFirstOrThrow();
  return account.id;
}

beforeAll(async () => {
  await migrateToRelease(databaseUrl, '0.1.1');
  await pool.query(
    await readFile(new URL('../fixtures/billing.0019.sql', import.meta.url), 'utf8'),
  );
  releasedInvoices = (await pool.query(INVOICE_STATE_QUERY)).rows;
  await migrateDatabase(databaseUrl, { timeZone: 'Europe/Berlin' });
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseUrl);
});

it("keeps every invoice's status, amount, due date, reference and history", async () => {
  expect((await pool.query(INVOICE_STATE_QUERY)).rows).toEqual(releasedInvoices);
});

it('satisfies the rules of the ledger', async () => {
  expect(await listLedgerViolations(db)).toEqual([]);
});

it.each([
  ['Unpaid', '85.00', '0.00'],
  ['Pending', '85.00', '0.00'],
  ['Reversed', '85.00', '0.00'],
  ['Backdated', '0.00', '0.00'],
  ['First sibling', '0.00', '0.00'],
  ['Second sibling', '0.00', '0.00'],
  ['Replaced', '0.00', '0.00'],
  ['Refunded', '0.00', '0.00'],
  ['Refund due', '-85.00', '85.00'],
  ['Void', '-85.00', '85.00'],
])(
  'gives the account "%s" a balance of %s, with %s refund due',
  async (name, balance, refundDueAmount) => {
    expect(await findBalance(db, await getAccountId(name))).toMatchObject({
      balance,
      refundDueAmount,
      creditAmount: '0.00',
    });
  },
);

it.each([
  ['PAY-BACKDATED', { paidOn: '2026-11-20', payerName: null }],
  ['PAY-SIBLINGS', { paidOn: '2026-12-01', payerName: 'Elena Novak' }],
])(
  'dates %s by the local day on which it settled its invoice',
  async (reference, expectedColumns) => {
    const payment = await db
      .selectFrom('payments')
      .selectAll()
      .where('reference', '=', reference)
      .executeTakeFirstOrThrow();

    expect(payment).toMatchObject(expectedColumns);
  },
);

it("gives an open checkout its payer's name, for the receipt", async () => {
  const { payerName } = await db
    .selectFrom('payments')
    .select('payerName')
    .where('reference', '=', 'PAY-OPEN')
    .executeTakeFirstOrThrow();

  expect(payerName).toBe('Elena Novak');
});

it('keeps an open checkout', async () => {
  const items = await db
    .selectFrom('checkoutItems')
    .select(['amount', 'remainingAmount'])
    .where('paymentStatus', '=', 'open')
    .execute();

  expect(items).toEqual([{ amount: '85.00', remainingAmount: '0.00' }]);
});

it("gives a released invoice its account's values as of the upgrade", async () => {
  const accountId = await getAccountId('Unpaid');
  const { id: invoiceId } = await db
    .selectFrom('invoices')
    .select('id')
    .where('billingAccountId', '=', accountId)
    .executeTakeFirstOrThrow();
  await db.updateTable('billingAccounts').set({ billingAddress: '9 Elm Way' }).execute();

  const snapshot = await getSnapshot(db, accountId, { kind: 'invoice', invoiceId });

  expect(snapshot).toMatchObject({
    issuerVersion: 1,
    recipient: { name: 'Unpaid', billingAddress: null },
  });
});
