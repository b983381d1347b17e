import type { Section } from '../../../common/schemas.js';
import type { Config } from '../../../config.js';
import type { Database } from '../../../database/connection.js';
import { findLatestIssuer } from './issuers.repository.js';
import { formatIban, type Issuer } from './issuers.schemas.js';

/** Returns the first version of every section's issuer. */
export function getEnvironmentIssuer(config: Config): Issuer {
  return {
    name: config.OPERATOR_NAME,
    address: config.OPERATOR_ADDRESS,
    taxId: null,
    iban: config.BANK_IBAN ? formatIban(config.BANK_IBAN) : null,
    bic: config.BANK_BIC ?? null,
    footer: null,
    version: 1,
  };
}

/** Payment instructions use this issuer, whichever version their invoice has. */
export async function getCurrentIssuer(
  db: Database,
  config: Config,
  section: Section,
): Promise<Issuer> {
  return (await findLatestIssuer(db, section)) ?? getEnvironmentIssuer(config);
}
