import { setTimeout } from 'node:timers/promises';
import type pg from 'pg';
import { seedFamilies } from '../../bench/seeds/families.js';
import { seedLedger } from '../../bench/seeds/ledger.js';
import type { ServerProcess } from '../../dev/serverProcess.js';
import { callApi, createPollRequest, parseJsonBody, type ApiResponse } from './apiClient.js';

const POLL_OPEN_DELAY_MS = 500;

export type Payer = {
  userId: string;
  accessToken: string;
  classThreadId: string;
  invoiceIds: string[];
};

/** Inserts parents with `invoiceCount` unpaid invoices each. No two have the same title or amount. */
export async function seedPayers(
  pool: pg.Pool,
  payerCount: number,
  invoiceCount: number,
): Promise<Payer[]> {
  const parents = await seedFamilies(pool, payerCount, payerCount);
  await pool.query(
    `INSERT INTO invoices (billing_account_id, section, number, title, lines, amount, currency, issue_date, due_date, status, amount_due)
     SELECT id, 'school', 'SCH-' || n, 'Fee ' || n,
       jsonb_build_array(jsonb_build_object('title', 'Tuition', 'qty', 1, 'price', n || '.50', 'total', n || '.50')),
       n + 0.5, 'EUR', current_date, current_date + 30, 'unpaid', n + 0.5
     FROM (SELECT id, row_number() OVER () AS n FROM billing_accounts, generate_series(1, $1)) AS fees`,
    [invoiceCount],
  );
  await seedLedger(pool);
  const { rows } = await pool.query<Payer>(
    `SELECT parent.*, threads.id AS "classThreadId",
       ARRAY(SELECT id FROM invoices WHERE billing_account_id = "billingAccountId") AS "invoiceIds"
     FROM json_to_recordset($1) AS parent ("userId" uuid, "accessToken" text, "billingAccountId" uuid)
     JOIN billing_accounts ON billing_accounts.id = "billingAccountId"
     JOIN threads USING (class_id)`,
    [JSON.stringify(parents)],
  );
  return rows;
}

/** Inserts two unrelated parents with one unpaid invoice each. */
export async function seedPayerPair(pool: pg.Pool): Promise<[Payer, Payer]> {
  return (await seedPayers(pool, 2, 1)) as [Payer, Payer];
}

export function startPayment(
  { url }: ServerProcess,
  { accessToken, invoiceIds }: Payer,
): Promise<ApiResponse> {
  return callApi(url, { path: `/invoices/${invoiceIds[0]}/pay`, accessToken, body: {} });
}

/** Returns the topics that wake a waiting poll when `payer` starts a payment. */
export async function pollDuringPayment(
  server: ServerProcess,
  payer: Payer,
): Promise<string[] | undefined> {
  const poll = callApi(server.url, await createPollRequest(server.url, payer.accessToken));
  await setTimeout(POLL_OPEN_DELAY_MS);
  await startPayment(server, payer);
  return parseJsonBody<{ message?: { topics: string[] } }>(await poll).message?.topics;
}
