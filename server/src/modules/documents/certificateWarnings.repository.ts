import type { Insertable } from 'kysely';
import type { Transaction } from '../../database/connection.js';
import type { CertificateWarnings } from '../../database/schema.generated.js';

/** Returns the warning's id, or undefined when it has already been sent. */
export async function insertCertificateWarning(
  transaction: Transaction,
  warning: Insertable<CertificateWarnings>,
): Promise<string | undefined> {
  const row = await transaction
    .insertInto('certificateWarnings')
    .values(warning)
    .onConflict(conflict => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}
