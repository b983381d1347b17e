import type { Section } from '../../../common/schemas.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { lockSection } from '../ledger/ledger.repository.js';
import type { CheckoutService } from '../payments/checkouts.service.js';

/** `invoiceIds` are the invoices whose amount due the action has changed. */
type ManagerAction<Result> = (
  transaction: Transaction,
) => Promise<Result & { invoiceIds?: string[] }>;

export class ManagerActionRunner {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly checkoutService: CheckoutService,
  ) {}

  /** Runs `action` in a transaction with the section's lock, and then cancels the checkouts that it has outdated. */
  async runAction<Result extends object>(
    section: Section,
    action: ManagerAction<Result>,
  ): Promise<Result> {
    const result = await this.dependencies.db.transaction().execute(async transaction => {
      await lockSection(transaction, section, 'shared');
      return action(transaction);
    });
    await this.checkoutService.cancelOutdatedCheckouts(result.invoiceIds ?? []);
    return result;
  }
}
