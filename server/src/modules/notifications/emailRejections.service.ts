import { addMilliseconds, DAY_MS } from '../../common/dates.js';
import { sectionSchema } from '../../common/schemas.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import {
  deleteRejection,
  deleteRejectionsBefore,
  upsertRejection,
} from './emailRejections.repository.js';
import type { PushService } from './push.service.js';

const RETENTION_DAYS = 365;

/** Records which addresses the mail server rejects, so that staff can correct them. */
export class EmailRejectionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly pushService: PushService,
  ) {}

  recordRejection(email: string): Promise<void> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async transaction => {
      await upsertRejection(transaction, email, clock.now());
      await this.publishChange(transaction);
    });
  }

  /** It never rejects, because a failed job would send its delivered email again. */
  async recordDelivery(email: string): Promise<void> {
    const { db, logger } = this.dependencies;
    try {
      if (await deleteRejection(db, email)) {
        await db.transaction().execute(transaction => this.publishChange(transaction));
      }
    } catch (error) {
      logger.warn({ err: error }, 'Clearing an address rejection failed');
    }
  }

  deleteExpiredRejections(): Promise<void> {
    const { db, clock } = this.dependencies;
    return deleteRejectionsBefore(db, addMilliseconds(clock.now(), -RETENTION_DAYS * DAY_MS));
  }

  /** An email has no section, so the staff of every section refetch. */
  private publishChange(transaction: Transaction): Promise<void> {
    return this.pushService.broadcastChanges(transaction, {
      audiences: sectionSchema.options.map(section => `staff:${section}` as const),
      topic: 'invitations',
    });
  }
}
