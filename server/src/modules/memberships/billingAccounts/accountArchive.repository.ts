import { sql } from 'kysely';
import type { Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';

export async function updateLeavingDate(
  transaction: Transaction,
  accountIds: string[],
  leavingOn: string,
): Promise<void> {
  await transaction
    .updateTable('billingAccounts')
    .set({ leavingOn })
    .where('id', '=', matchAny(accountIds))
    .execute();
}

export async function markArchived(transaction: Transaction, accountIds: string[]): Promise<void> {
  await sql`
    update billing_accounts
    set is_archived = true, former_class_id = class_id, class_id = null,
      former_property_id = property_id, property_id = null
    where id = any(${accountIds})
  `.execute(transaction);
}

/** An account does not get back a property that another account now has. */
export async function markRestored(transaction: Transaction, accountIds: string[]): Promise<void> {
  await sql`
    update billing_accounts as account
    set is_archived = false, leaving_on = null, former_class_id = null, former_property_id = null,
      class_id = coalesce(class_id, former_class_id),
      property_id = coalesce(property_id, (
        select former_property_id
        where not exists (select from billing_accounts where property_id = account.former_property_id)
      ))
    where id = any(${accountIds})
  `.execute(transaction);
}

/** Also deletes its invitations and revoked memberships. Any other reference violates a foreign key. */
export async function deleteAccountRows(
  transaction: Transaction,
  accountId: string,
): Promise<void> {
  await transaction
    .deleteFrom('memberships')
    .where('billingAccountId', '=', accountId)
    .where('status', '=', 'revoked')
    .execute();
  await transaction.deleteFrom('invitations').where('billingAccountId', '=', accountId).execute();
  await transaction.deleteFrom('billingAccounts').where('id', '=', accountId).execute();
}
