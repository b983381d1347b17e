import { sql } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';

export type RunNoticeKind = 'upcoming' | 'failed';

/** Returns false while another transaction is running the section. */
export async function tryLockSectionRun(
  transaction: Transaction,
  section: Section,
): Promise<boolean> {
  const { rows } = await sql`
    select where pg_try_advisory_xact_lock(hashtext('billing_run'), hashtext(${section}))
  `.execute(transaction);
  return rows.length === 1;
}

/** Returns false when the notice has already been sent. */
export async function claimRunNotice(
  transaction: Transaction,
  notice: { sourceKey: string; kind: RunNoticeKind; sentOn: string },
): Promise<boolean> {
  const row = await transaction
    .insertInto('billingRunNotices')
    .values(notice)
    .onConflict(conflict => conflict.doNothing())
    .returning('kind')
    .executeTakeFirst();
  return row !== undefined;
}
