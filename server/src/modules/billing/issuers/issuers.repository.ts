import { sql, type Insertable, type SelectQueryBuilder } from 'kysely';
import type { Section } from '../../../common/schemas.js';
import type { Database, Transaction } from '../../../database/connection.js';
import type { DB, Issuers } from '../../../database/schema.generated.js';
import type { Issuer } from './issuers.schemas.js';

function selectVersions(db: Database, section: Section): SelectQueryBuilder<DB, 'issuers', Issuer> {
  return db
    .selectFrom('issuers')
    .select(['name', 'address', 'taxId', 'iban', 'bic', 'footer', 'version'])
    .where('section', '=', section);
}

export function findLatestIssuer(db: Database, section: Section): Promise<Issuer | undefined> {
  return selectVersions(db, section).orderBy('version', 'desc').limit(1).executeTakeFirst();
}

export function findIssuerByVersion(
  db: Database,
  section: Section,
  version: number,
): Promise<Issuer | undefined> {
  return selectVersions(db, section).where('version', '=', version).executeTakeFirst();
}

export async function isIssuerEdited(db: Database, section: Section): Promise<boolean> {
  const issuer = await selectVersions(db, section)
    .where('editedBy', 'is not', null)
    .limit(1)
    .executeTakeFirst();
  return issuer !== undefined;
}

/** An advisory lock, because a change inserts a row instead of updating one. */
export async function lockIssuer(transaction: Transaction, section: Section): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext(${`issuer:${section}`}))`.execute(transaction);
}

export async function insertIssuer(
  transaction: Transaction,
  issuer: Insertable<Issuers>,
): Promise<void> {
  await transaction.insertInto('issuers').values(issuer).execute();
}
