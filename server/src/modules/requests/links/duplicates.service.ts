import type { AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import { lockRequestForAction } from '../actions/requestLock.js';
import { deletePositions } from '../assignees/assignees.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import {
  findRequest,
  listRequestsById,
  updateRequests,
  type RequestRow,
} from '../records/requests.repository.js';
import { OPEN_STATUSES } from '../records/requests.schemas.js';
import { lockOpenDuplicates, lockWithDuplicates } from './requestLinks.repository.js';

/** An original is never a duplicate itself, so the links form no chain or cycle. */
async function getOriginal(
  transaction: Transaction,
  duplicate: RequestRow,
  originalId: string,
): Promise<RequestRow> {
  const original = await findRequest(transaction, originalId);
  if (original?.section !== duplicate.section) {
    throw new NotFoundError('Request', originalId);
  }
  const isOtherReport =
    original.id !== duplicate.id && original.content.type === duplicate.content.type;
  if (!isOtherReport || original.isDuplicate || !OPEN_STATUSES.includes(original.status)) {
    throw new ConflictError(
      'invalid_original',
      `Expected originalId ${originalId} to be another open report that is not a duplicate`,
    );
  }
  return original;
}

export class DuplicateService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly eventService: RequestEventService,
  ) {}

  /** The original takes over the request's urgency and its own duplicates. */
  markDuplicate(user: AuthenticatedUser, requestId: string, originalId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await lockWithDuplicates(transaction, [requestId, originalId]);
      const request = await lockRequestForAction(transaction, user, requestId, 'mark_duplicate');
      const original = await getOriginal(transaction, request, originalId);
      if ((await lockOpenDuplicates(transaction, [originalId])).includes(requestId)) {
        return;
      }

      const ownDuplicateIds = await lockOpenDuplicates(transaction, [requestId]);
      await updateRequests(transaction, ownDuplicateIds, { duplicateOfId: originalId });
      if (request.isUrgent) {
        await updateRequests(transaction, [originalId], { isUrgent: true });
      }
      await this.linkToOriginal(transaction, user, request, originalId);
      await this.eventService.publishTeamChange(transaction, original.section);
    });
  }

  unmarkDuplicate(user: AuthenticatedUser, requestId: string): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const request = await lockRequestForAction(transaction, user, requestId, 'mark_duplicate');
      await this.unlinkRequests(transaction, request.isDuplicate ? [requestId] : [], user.id);
    });
  }

  /** The events have no actor, because the user who completed the original may be its author. */
  async completeDuplicates(transaction: Transaction, originalId: string): Promise<void> {
    const duplicateIds = await lockOpenDuplicates(transaction, [originalId]);
    if (duplicateIds.length === 0) {
      return;
    }
    const duplicates = await listRequestsById(transaction, duplicateIds);
    await this.eventService.advanceToInProgress(transaction, duplicates, null);
    const event = { kind: 'completed', actorId: null } as const;
    await this.eventService.recordEvent(transaction, duplicateIds, event, { status: 'done' });
  }

  /** Returns the duplicates of `originalIds`, which close without being done, to the queue. */
  async releaseDuplicates(transaction: Transaction, originalIds: string[]): Promise<void> {
    const duplicateIds = await lockOpenDuplicates(transaction, originalIds);
    await this.unlinkRequests(transaction, duplicateIds, null);
  }

  private async linkToOriginal(
    transaction: Transaction,
    user: AuthenticatedUser,
    request: RequestRow,
    originalId: string,
  ): Promise<void> {
    const requestIds = [request.id];
    if (request.status === 'new') {
      const event = { kind: 'accepted', actorId: user.id } as const;
      await this.eventService.appendEvent(transaction, requestIds, event, { status: 'accepted' });
    }
    await deletePositions(transaction, requestIds);
    await this.eventService.recordEvent(
      transaction,
      requestIds,
      { kind: 'marked_duplicate', actorId: user.id },
      { duplicateOfId: originalId, assigneeId: null },
    );
    await this.eventService.notifyAssignee(transaction, request, 'job_unassigned', user.id);
  }

  private unlinkRequests(
    transaction: Transaction,
    requestIds: string[],
    actorId: string | null,
  ): Promise<void> {
    const event = { kind: 'unmarked_duplicate', actorId } as const;
    return this.eventService.recordEvent(transaction, requestIds, event, { duplicateOfId: null });
  }
}
