import { sql, type SelectQueryBuilder } from 'kysely';
import type { TimeRange } from '../../../common/dates.js';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import { matchAny } from '../../../database/expressions.js';
import type { DB } from '../../../database/schema.generated.js';
import type { PassRow } from './passes.repository.js';
import type { GateCursor, GatePass } from './passes.schemas.js';

export type GatePassRow = PassRow & Pick<GatePass, 'section' | 'authorName' | 'billingAccountName'>;

type DayFilter = {
  sections: Section[];
  day: TimeRange;
  now: Date;
  search: string | undefined;
  cursor: GateCursor | undefined;
  limit: number;
};

function selectGatePasses(
  db: Database,
): SelectQueryBuilder<DB, 'passes' | 'requests', GatePassRow> {
  return db
    .selectFrom('passes')
    .innerJoin('requests', 'requests.id', 'passes.requestId')
    .innerJoin('users', 'users.id', 'requests.userId')
    .leftJoin('memberships', 'memberships.id', 'requests.membershipId')
    .leftJoin('billingAccounts', 'billingAccounts.id', 'memberships.billingAccountId')
    .selectAll('passes')
    .select([
      'requests.section',
      'users.displayName as authorName',
      'billingAccounts.name as billingAccountName',
    ]);
}

export function findGatePass(db: Database, passId: string): Promise<GatePassRow | undefined> {
  return selectGatePasses(db).where('passes.id', '=', passId).executeTakeFirst();
}

/**
 * A plate can have many passes. This prefers a usable one, earliest first, and otherwise returns
 * the revoked or expired one that ends last.
 */
export function findRelevantPass(
  db: Database,
  { codeOrPlate, sections, now }: { codeOrPlate: string; sections: Section[]; now: Date },
): Promise<GatePassRow | undefined> {
  return selectGatePasses(db)
    .where(eb => eb.or({ code: codeOrPlate, plate: codeOrPlate }))
    .where('requests.section', '=', matchAny(sections))
    .orderBy(sql`case when not is_revoked and valid_to > ${now} then valid_from end`)
    .orderBy('validTo', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Only a search returns the day's passes that were revoked or ended before a check-in. */
export function listDayPassPage(
  db: Database,
  { sections, day, now, search, cursor, limit }: DayFilter,
): Promise<GatePassRow[]> {
  const sortColumns = sql`
    checked_in_at is not null, valid_from, coalesce(guest_name, plate) collate natural_order, passes.id
  `;
  const matchesSearch = sql<boolean>`
    create_name_vector(concat_ws(' ', guest_name, plate, code, display_name, billing_accounts.name))
      @@ create_search_query(${search})
  `;
  const isExpected = sql<boolean>`(checked_in_at is not null or (not is_revoked and valid_to > ${now}))`;

  let query = selectGatePasses(db)
    .where('validTo', '>', day.start)
    .where('validFrom', '<', day.end)
    .where('requests.section', '=', matchAny(sections))
    .where(search ? matchesSearch : isExpected);
  if (cursor) {
    const { isCheckedIn, validFrom, visitor, id } = cursor;
    query = query.where(
      sql<boolean>`(${sortColumns}) > (${isCheckedIn}, ${new Date(validFrom)}, ${visitor}, ${id})`,
    );
  }
  return query.orderBy(sortColumns).limit(limit).execute();
}

export async function markCheckedIn(
  transaction: Transaction,
  passId: string,
  checkedInAt: Date,
): Promise<void> {
  await transaction.updateTable('passes').set({ checkedInAt }).where('id', '=', passId).execute();
}
