import { sql } from 'kysely';
import { ServiceUnavailableError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';
import { REQUEST_CATALOG } from '../requests/creation/requestCatalog.js';
import { PUBLIC_LIMITS } from './publicLimits.js';
import type { PublicConfig } from './system.schemas.js';

export class SystemService {
  constructor(private readonly dependencies: Dependencies) {}

  getPublicConfig(): PublicConfig {
    const { config, smsSender, paymentProvider } = this.dependencies;
    return {
      timeZone: config.TIME_ZONE,
      currency: config.CURRENCY,
      isPhoneSignInEnabled: smsSender !== null,
      isOnlinePaymentEnabled: paymentProvider !== null,
      bankAccount: config.BANK_IBAN
        ? { holder: config.OPERATOR_NAME, iban: config.BANK_IBAN, bic: config.BANK_BIC ?? null }
        : null,
      privacyPolicyUrl: config.PRIVACY_POLICY_URL ?? null,
      termsUrl: config.TERMS_URL ?? null,
      limits: PUBLIC_LIMITS,
      requests: REQUEST_CATALOG,
    };
  }

  async checkDatabase(): Promise<void> {
    const { db, logger } = this.dependencies;
    try {
      await sql`select 1`.execute(db);
    } catch (error) {
      logger.error({ err: error }, 'Readiness check failed');
      throw new ServiceUnavailableError('database_unavailable', 'PostgreSQL is unreachable');
    }
  }
}
