import type { AuthenticatedUser } from '../../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import { deletePositions } from '../assignees/assignees.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { toPass } from '../records/requests.mapper.js';
import { listRequestsById, updateRequests } from '../records/requests.repository.js';
import {
  insertStepEvents,
  listUsablePassPage,
  lockDueRequests,
  type PassStep,
} from './passes.repository.js';
import { passCursorSchema, type ListPassesQuery, type Pass } from './passes.schemas.js';

const BATCH_SIZE = 500;

const PASS_STEPS: PassStep[] = [
  {
    timeColumn: 'validFrom',
    fromStatus: 'accepted',
    toStatus: 'in_progress',
    eventKind: 'started',
  },
  { timeColumn: 'validTo', fromStatus: 'in_progress', toStatus: 'done', eventKind: 'completed' },
];

export class PassService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly eventService: RequestEventService,
  ) {}

  async listUsablePasses(user: AuthenticatedUser, query: ListPassesQuery): Promise<Page<Pass>> {
    const { db, clock } = this.dependencies;
    const rows = await listUsablePassPage(db, {
      userId: user.id,
      now: clock.now(),
      cursor: decodeCursor(query.cursor, passCursorSchema),
      limit: query.limit + 1,
    });
    return createPage(rows.map(toPass), query.limit, ({ validTo, id }) => ({ validTo, id }));
  }

  /** Starts and completes the requests whose passes have begun or ended. Nobody is notified. */
  async advancePassRequests(): Promise<void> {
    for (const step of PASS_STEPS) {
      let requestCount: number;
      do {
        requestCount = await this.advanceBatch(step);
      } while (requestCount === BATCH_SIZE);
    }
  }

  private advanceBatch(step: PassStep): Promise<number> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async transaction => {
      const now = clock.now();
      const requestIds = await lockDueRequests(transaction, step, { now, limit: BATCH_SIZE });
      if (requestIds.length === 0) {
        return 0;
      }
      await insertStepEvents(transaction, requestIds, step);
      await updateRequests(transaction, requestIds, { status: step.toStatus, updatedAt: now });
      await deletePositions(transaction, requestIds);
      const requests = await listRequestsById(transaction, requestIds);
      await this.eventService.publishChange(transaction, requests);
      return requestIds.length;
    });
  }
}
