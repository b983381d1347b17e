import { sql } from 'kysely';
import type { Transaction } from '../../database/connection.js';
import { matchAny } from '../../database/expressions.js';
import { selectContracts, type ContractRow } from './contracts.repository.js';

/** Both dates are included. */
type EndDateRange = { firstDate: string; lastDate: string };

const IS_LAST_CONTRACT = sql`not exists (
  select from contracts as later
  where later.billing_account_id = contracts.billing_account_id
    and (later.last_active_date, later.id) > (contracts.last_active_date, contracts.id)
)`;

/**
 * Returns the contracts whose agreed term ends in the range and that have had no reminder of `kind`,
 * and records that reminder. "ended" applies only to an account's last contract.
 */
export async function claimEndReminders(
  transaction: Transaction,
  kind: 'ending' | 'ended',
  { firstDate, lastDate }: EndDateRange,
): Promise<ContractRow[]> {
  const { rows } = await sql<{ contractId: string }>`
    insert into contract_reminders (contract_id, kind, end_date)
    select contracts.id, ${kind}, end_date
    from contracts
    join billing_accounts on billing_accounts.id = contracts.billing_account_id
    where end_date between ${firstDate} and ${lastDate} and termination_date is null
      and not is_archived and ${kind === 'ended' ? IS_LAST_CONTRACT : sql`true`}
    on conflict do nothing
    returning contract_id
  `.execute(transaction);

  return selectContracts(transaction)
    .where('contracts.id', '=', matchAny(rows.map(row => row.contractId)))
    .orderBy('contracts.endDate')
    .orderBy('contracts.number')
    .execute();
}
