import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { AccountName, OpenInvoice, PaymentSettings } from './receivables.schemas.js';

export function listAccountNames(db: Database, accountIds: string[]): Promise<AccountName[]> {
  return db
    .selectFrom('billingAccounts as accounts')
    .leftJoin('classes', 'classes.id', 'accounts.classId')
    .select(['accounts.id', 'accounts.name', 'classes.name as className'])
    .where('accounts.id', '=', matchAny(accountIds))
    .orderBy('accounts.name')
    .execute();
}

/** The order is the ledger's, so that a preview agrees with what credit then pays. */
export function listOpenInvoices(db: Database, accountIds: string[]): Promise<OpenInvoice[]> {
  return db
    .selectFrom('invoices')
    .select(['id', 'billingAccountId', 'number', 'title', 'amountDue', 'issueDate', 'dueDate'])
    .select(sql<boolean>`status = 'pending'`.as('hasOpenCheckout'))
    .where('billingAccountId', '=', matchAny(accountIds))
    .where('closedAt', 'is', null)
    .orderBy(sql`due_date, issue_date, length(number), number`)
    .execute();
}

export async function findFirstOpenDate(db: Database, section: Section): Promise<string | null> {
  const { firstOpenDate } = await db
    .selectFrom('closedMonths')
    .select(sql<string | null>`(max(month) + interval '1 month')::date`.as('firstOpenDate'))
    .where('section', '=', section)
    .executeTakeFirstOrThrow();
  return firstOpenDate;
}

export async function savePaymentSettings(
  transaction: Transaction,
  accountId: string,
  settings: PaymentSettings,
): Promise<void> {
  await transaction
    .updateTable('billingAccounts')
    .set(settings)
    .where('id', '=', accountId)
    .execute();
}
