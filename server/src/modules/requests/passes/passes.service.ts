import type { AuthenticatedUser } from '../../../common/access.js';
import { createPage, decodeCursor, type Page } from '../../../common/pagination.js';
import type { Dependencies } from '../../../dependencies.js';
import { deletePositions } from '../assignees/assignees.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { toPass } from '../records/requests.mapper.js';
import { listRequestsById, lockRequests, updateRequests } from '../records/requests.repository.js';
import {
  insertStepEvents,
  listNewPassRequests,
  listUsablePassPage,
  lockDueRequests,
  type PassStep,
} from './passes.repository.js';
import { passCursorSchema, type ListPassesQuery, type Pass } from './passes.schemas.js';
import { hasPassPeriodEnded } from './passIssuing.js';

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

const EXPIRY_EVENT = {
  kind: 'rejected',
  actorId: null,
  text: 'The time of this pass was over before we could issue it. Please request a new one if you still need it.',
} as const;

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

  /** Rejects the new requests whose passes can no longer be issued. */
  async rejectExpiredRequests(): Promise<void> {
    const { db, clock, config } = this.dependencies;
    for (const { id, content } of await listNewPassRequests(db)) {
      if (hasPassPeriodEnded(content, clock.now(), config.TIME_ZONE)) {
        await this.rejectExpiredRequest(id);
      }
    }
  }

  private rejectExpiredRequest(requestId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const lockedIds = await lockRequests(transaction, { id: requestId }, ['new']);
      const [request] = await listRequestsById(transaction, lockedIds);
      if (!request) {
        return;
      }
      const change = { status: 'rejected' } as const;
      await this.eventService.appendEvent(transaction, lockedIds, EXPIRY_EVENT, change);
      await this.eventService.notifyAuthor(transaction, request, 'request_expired');
      await this.eventService.publishChange(transaction, [request]);
    });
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
