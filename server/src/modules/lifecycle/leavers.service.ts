import type { AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { getToday } from '../../common/dates.js';
import type { Dependencies } from '../../dependencies.js';
import type {
  ClassPromotion,
  PromoteClassesBody,
} from '../memberships/promotions/promotions.schemas.js';
import type { FeatureServices, LifecycleService } from './lifecycle.service.js';

/** Archives billing accounts. Their members lose the services as in a revocation, but keep the billing. */
export class LeaverService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FeatureServices,
    private readonly lifecycleService: LifecycleService,
  ) {}

  /** With a future `leavingOn`, `archiveLeavers` archives the account after that day. */
  async archiveAccount(
    user: AuthenticatedUser,
    accountId: string,
    leavingOn: string = getToday(this.dependencies),
  ): Promise<void> {
    const { accountArchiveService } = this.services;
    await this.dependencies.db.transaction().execute(async transaction => {
      const members = await accountArchiveService.setLeavingDate(
        transaction,
        user,
        accountId,
        leavingOn,
      );
      await this.lifecycleService.endServices(transaction, members);
    });
  }

  /** Archives the accounts whose last day has passed, each in its own transaction. */
  async archiveLeavers(): Promise<void> {
    let isFinished = false;
    while (!isFinished) {
      isFinished = await this.dependencies.db.transaction().execute(async transaction => {
        const members = await this.services.accountArchiveService.archiveNextLeaver(transaction);
        await this.lifecycleService.endServices(transaction, members ?? []);
        return members === null;
      });
    }
  }

  promoteClasses(
    user: AuthenticatedUser,
    body: PromoteClassesBody,
  ): Promise<Creation<ClassPromotion>> {
    const {
      announcementLifecycleService,
      chatLifecycleService,
      classPromotionService,
      offerLifecycleService,
    } = this.services;
    return classPromotionService.promoteClasses(user, body, {
      lockRecords: transaction => offerLifecycleService.lockOpenOffers(transaction),
      endServices: (transaction, members) =>
        this.lifecycleService.endServices(transaction, members),
      async moveClassRecords(transaction, moves, successions) {
        await offerLifecycleService.applyPromotion(transaction, moves);
        await chatLifecycleService.applyPromotion(transaction, successions);
        await announcementLifecycleService.applyPromotion(transaction, successions);
      },
    });
  }
}
