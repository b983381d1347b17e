import { sql } from 'kysely';
import { matchActiveAccount } from '../../common/activeAccounts.js';
import type { Database } from '../../database/connection.js';
import type { DiscountTerms } from './discounts/discountLines.js';
import type { BillingSchedule } from './schedules.schemas.js';

export type RecipientSelection = Pick<
  BillingSchedule,
  'section' | 'isSectionWide' | 'classIds' | 'billingAccountIds'
>;

export type RecipientRow = {
  billingAccountId: string;
  billingAccountName: string;
  className: string | null;
  /** Null when none applies. */
  discounts: DiscountTerms[] | null;
};

/** Lists the selected accounts that do not leave before `dueDate`, by name, with that date's discounts. */
export async function listRecipients(
  db: Database,
  { section, isSectionWide, classIds, billingAccountIds }: RecipientSelection,
  dueDate: string,
): Promise<RecipientRow[]> {
  const { rows } = await sql<RecipientRow>`
    select accounts.id as billing_account_id, accounts.name as billing_account_name,
      classes.name as class_name, account_discounts.discounts
    from billing_accounts as accounts
    left join classes on classes.id = accounts.class_id
    left join (
      select billing_account_id, json_agg(
        json_build_object('title', title, 'percent', trim_scale(percent)::text, 'amount', amount::text)
        order by sequence_number
      ) as discounts
      from discounts
      where daterange(start_date, end_date, '[]') @> ${dueDate}::date
      group by billing_account_id
    ) as account_discounts on account_discounts.billing_account_id = accounts.id
    where accounts.section = ${section} and ${matchActiveAccount('accounts', dueDate)}
      and (${isSectionWide} or class_id = any(${classIds}) or accounts.id = any(${billingAccountIds}))
    order by accounts.name collate natural_order, accounts.id
  `.execute(db);
  return rows;
}

/** Counts the selected classes and accounts that exist in the section. */
export function countKnownRecipients(
  db: Database,
  { section, classIds, billingAccountIds }: RecipientSelection,
): Promise<{ classCount: number; accountCount: number }> {
  return db
    .selectNoFrom([
      sql<number>`(
        select count(*)::integer from classes where ${section === 'school'} and id = any(${classIds})
      )`.as('classCount'),
      sql<number>`(
        select count(*)::integer from billing_accounts
        where section = ${section} and id = any(${billingAccountIds})
      )`.as('accountCount'),
    ])
    .executeTakeFirstOrThrow();
}
