import { isDeepStrictEqual } from 'node:util';
import { listLedgerViolations } from '../../dev/ledgerChecks.js';
import { checkEqual } from '../../dev/checks.js';
import { countRows } from '../../dev/databases.js';
import type { Deployment } from '../support/deployment.js';
import type { Payer } from '../support/payers.js';

function listMissingItems(expectedItems: string[], actualItems: string[]): string[] {
  return expectedItems.filter(item => !actualItems.includes(item));
}

export async function checkPayments(
  { db, pool, devTools }: Deployment,
  invoiceCount: number,
): Promise<void> {
  const charges = devTools.simulator
    .listCharges()
    .map(({ paymentId, amount }) => `${paymentId} ${amount}`);
  const rows = await db
    .selectFrom('payments')
    .select(['id', 'amount'])
    .where('status', '=', 'succeeded')
    .execute();
  const payments = rows.map(({ id, amount }) => `${id} ${amount}`);

  checkEqual("Charges in the simulator's ledger", charges.length, invoiceCount);
  checkEqual('Charges without a payment', listMissingItems(charges, payments), []);
  checkEqual('Payments without a charge', listMissingItems(payments, charges), []);
  checkEqual(
    'Paid invoices with one payment, one history entry and one notification',
    await countRows(
      pool,
      `invoices WHERE status = 'paid'
       AND 1 = (SELECT count(*) FROM checkout_items WHERE invoice_id = invoices.id AND payment_status = 'succeeded')
       AND 1 = (SELECT count(*) FROM invoice_events WHERE invoice_id = invoices.id AND kind = 'payment_succeeded')
       AND 1 = (SELECT count(*) FROM notifications WHERE ref_id = invoices.id AND kind = 'invoice_paid')`,
    ),
    invoiceCount,
  );
  checkEqual('Ledger violations', await listLedgerViolations(db), []);
  checkEqual('Open payments', await countRows(pool, `payments WHERE status = 'open'`), 0);
}

/** Each of `payers` has sent `expectedTexts`, in that order. */
export async function checkMessages(
  { db }: Deployment,
  payers: Payer[],
  expectedTexts: string[],
): Promise<void> {
  const messages = await db
    .selectFrom('messages')
    .select(['senderId', 'text'])
    .orderBy('sequenceNumber')
    .execute();
  const mismatchedSenderIds = payers
    .map(payer => payer.userId)
    .filter(userId => {
      const texts = messages.filter(({ senderId }) => senderId === userId).map(({ text }) => text);
      return !isDeepStrictEqual(texts, expectedTexts);
    });

  checkEqual('Stored messages', messages.length, payers.length * expectedTexts.length);
  checkEqual('Senders with a lost, duplicated or reordered message', mismatchedSenderIds, []);
}

export async function checkReceipts({ db, emails }: Deployment): Promise<void> {
  const invoices = await db.selectFrom('invoices').select('title').execute();
  const invoiceTitles = invoices.map(invoice => invoice.title);
  const receiptTitles = emails.flatMap(
    source => /^Subject: Receipt: (.+) for /m.exec(source)?.[1] ?? [],
  );

  checkEqual(
    'Invoices without a receipt email',
    listMissingItems(invoiceTitles, receiptTitles),
    [],
  );
  // Email delivery is at least once, so a repeated receipt is not a violation.
  console.log(`  Repeated receipt emails: ${receiptTitles.length - new Set(receiptTitles).size}`);
}
