import { sql } from 'kysely';
import { splitIntoBatches } from '../../../common/collections.js';
import type { BillingSection } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { PaymentTarget } from '../../billing/accounts/paymentShares.js';
import type { FileTransfer } from '../readers/statementContent.js';
import type { BankTransfer, TransferFlag, TransferStatus } from './transfers.schemas.js';

const INSERT_BATCH_SIZE = 1000;

export const DUPLICATE_FLAGS: TransferFlag[] = ['similar_payment', 'similar_transfer'];

/** True when only one statement has the transfer of `own`, a row of `bank_statement_transfers`. */
export const IS_UNSHARED = sql`(select count(*) from bank_statement_transfers where transfer_id = own.transfer_id) = 1`;

export type NewTransfer = Omit<FileTransfer, 'flag'> & {
  status: TransferStatus;
  flag?: TransferFlag;
  targets: PaymentTarget[];
  similarTransferId?: string;
  similarPaymentIds?: string[];
};

export type LockedTransfer = Pick<
  BankTransfer,
  'id' | 'section' | 'status' | 'bookedOn' | 'amount' | 'payerName'
> & { key: string; targets: PaymentTarget[] };

export type TransferPayment = { id: string; paymentId: string; targets: PaymentTarget[] };

export async function insertTransfers(
  transaction: Transaction,
  section: BillingSection,
  transfers: NewTransfer[],
): Promise<void> {
  for (const batch of splitIntoBatches(transfers, INSERT_BATCH_SIZE)) {
    await sql`
      insert into bank_transfers (section, key, format, booked_on, amount, payer_name, payer_iban, text,
        status, flag, targets, similar_transfer_id, similar_payment_ids)
      select ${section}::section, * from json_to_recordset(${JSON.stringify(batch)}) as transfer (
        key text, format text, "bookedOn" date, amount numeric, "payerName" text, "payerIban" text, text text,
        status bank_transfer_status, flag bank_transfer_flag, targets jsonb,
        "similarTransferId" uuid, "similarPaymentIds" uuid[]
      )
    `.execute(transaction);
  }
}

/** Returns the statement's incoming transfers. */
export async function linkTransfers(
  transaction: Transaction,
  statement: { id: string; section: BillingSection },
  keys: string[],
): Promise<Pick<LockedTransfer, 'key' | 'status'>[]> {
  const { rows } = await sql<Pick<LockedTransfer, 'key' | 'status'>>`
    with transfers as (
      select id, key, status, amount from bank_transfers
      where section = ${statement.section} and key = ${matchAny(keys)}
    ), links as (
      insert into bank_statement_transfers (statement_id, transfer_id)
      select ${statement.id}::uuid, id from transfers
    )
    select key, status from transfers where amount > 0
  `.execute(transaction);
  return rows;
}

export async function listTransferIds(
  transaction: Transaction,
  filter: { statementId: string; status: TransferStatus },
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('bankStatementTransfers')
    .innerJoin('bankTransfers', 'id', 'transferId')
    .select('transferId')
    .where(eb => eb.and(filter))
    .execute();
  return rows.map(row => row.transferId);
}

/**
 * Locks the transfers with their copies in other sections, in one order, and returns those of `ids`
 * that no section has recorded.
 */
export async function lockUnrecordedTransfers(
  transaction: Transaction,
  ids: string[],
): Promise<LockedTransfer[]> {
  const keys = transaction
    .selectFrom('bankTransfers')
    .select('key')
    .where('id', '=', matchAny(ids));
  const rows = await transaction
    .selectFrom('bankTransfers')
    .select(['id', 'section', 'key', 'status', 'bookedOn', 'amount', 'payerName', 'targets'])
    .where('key', '=', sql<string>`any(array${keys})`)
    .orderBy('key')
    .orderBy('section')
    .forNoKeyUpdate()
    .$castTo<LockedTransfer>()
    .execute();
  const requestedIds = new Set(ids);
  const recordedKeys = new Set(rows.filter(row => row.status === 'recorded').map(row => row.key));
  return rows.filter(row => requestedIds.has(row.id) && !recordedKeys.has(row.key));
}

/** Also skips the transfers' copies in other sections, and stores their payers' IBANs. */
export async function markTransfersRecorded(
  transaction: Transaction,
  payments: TransferPayment[],
): Promise<void> {
  await sql`
    with recorded as (
      update bank_transfers
      set status = 'recorded', payment_id = "paymentId", targets = payment.targets,
        flag = null, similar_transfer_id = null, similar_payment_ids = null
      from json_to_recordset(${JSON.stringify(payments)}) as payment (id uuid, "paymentId" uuid, targets jsonb)
      where bank_transfers.id = payment.id
      returning key, section, payer_iban, payment_id
    ), copies as (
      update bank_transfers
      set status = 'skipped', flag = 'other_section', similar_transfer_id = null, similar_payment_ids = null
      where key = any(array(select key from recorded)) and section not in (select section from recorded)
    )
    insert into payer_ibans (iban, billing_account_id)
    select payer_iban, billing_account_id from recorded join account_entries using (payment_id)
    where payer_iban is not null
    on conflict do nothing
  `.execute(transaction);
}

/** Call it before a likely duplicate is recorded, so that a commit does not record its original too. */
export async function flagOriginalTransfer(transaction: Transaction, id: string): Promise<void> {
  const originalId = transaction
    .selectFrom('bankTransfers')
    .select('similarTransferId')
    .where('id', '=', id);
  await transaction
    .updateTable('bankTransfers')
    .set({ status: 'review', flag: 'similar_transfer', similarTransferId: id })
    .where('id', '=', originalId)
    .where('status', 'in', ['matched', 'review'])
    .execute();
}

export async function flagSimilarPayments(
  transaction: Transaction,
  id: string,
  similarPaymentIds: string[],
): Promise<void> {
  await transaction
    .updateTable('bankTransfers')
    .set({ status: 'review', flag: 'similar_payment', similarPaymentIds })
    .where('id', '=', id)
    .execute();
}

/** Returns false, and changes nothing, when the transfer is recorded. */
export async function updateTransferStatus(
  transaction: Transaction,
  id: string,
  status: 'review' | 'skipped',
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('bankTransfers')
    .set({ status })
    .where('id', '=', id)
    .where('status', '<>', 'recorded')
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0n;
}

export async function skipLikelyDuplicates(transaction: Transaction, ids: string[]): Promise<void> {
  await transaction
    .updateTable('bankTransfers')
    .set({ status: 'skipped' })
    .where('id', '=', matchAny(ids))
    .where('status', '=', 'review')
    .where('flag', 'in', DUPLICATE_FLAGS)
    .execute();
}

/**
 * Deletes the transfers that no other statement contains, and returns their statuses. A transfer
 * that resembled one of them gets the status that it would have had without it.
 */
export async function deleteUnsharedTransfers(
  transaction: Transaction,
  statementId: string,
): Promise<TransferStatus[]> {
  const unsharedIds = sql`array(
    select transfer_id from bank_statement_transfers as own
    where statement_id = ${statementId} and ${IS_UNSHARED}
  )`;
  await sql`
    update bank_transfers
    set status = case when targets = '[]' then 'review' else 'matched' end::bank_transfer_status,
      flag = null, similar_transfer_id = null
    where similar_transfer_id = any(${unsharedIds})
  `.execute(transaction);
  const { rows } = await sql<{ status: TransferStatus }>`
    delete from bank_transfers where id = any(${unsharedIds}) returning status
  `.execute(transaction);
  return rows.map(row => row.status);
}
