import { getToday } from '../../common/dates.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { ClassMove } from '../memberships/promotions/promotionRules.js';
import { lockOpenOfferRows, moveOfferClasses } from './offerClasses.repository.js';
import type { OfferNotifier } from './offerNotifier.js';

/** The steps that the lifecycle module runs inside a class promotion's transaction. */
export class OfferLifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly notifier: OfferNotifier,
  ) {}

  lockOpenOffers(transaction: Transaction): Promise<void> {
    return lockOpenOfferRows(transaction, getToday(this.dependencies));
  }

  /** An open offer follows its students, so that the families who were asked can still respond. */
  async applyPromotion(transaction: Transaction, moves: ClassMove[]): Promise<void> {
    await moveOfferClasses(transaction, moves, getToday(this.dependencies));
    await this.notifier.publishOfferChange(transaction);
  }
}
