import { assertStaff, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, NotFoundError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import type { RequestEventKind } from '../../../database/schema.generated.js';
import type { Dependencies } from '../../../dependencies.js';
import type { FileServices } from '../../files/files.module.js';
import { deletePositions } from '../assignees/assignees.repository.js';
import { PASS_TYPES, type RequestType } from '../creation/requestCatalog.js';
import {
  deleteAttachmentEvent,
  listRequestEvents,
  type RequestEventRow,
} from '../history/requestEvents.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import type { DuplicateService } from '../links/duplicates.service.js';
import { revokePasses } from '../passes/passes.repository.js';
import { issuePass } from '../passes/passIssuing.js';
import { assertActionAllowed } from '../records/requests.access.js';
import { updateRequests, type RequestRow } from '../records/requests.repository.js';
import type { RequestAction } from '../records/requests.schemas.js';
import { REQUEST_LIMITS } from '../requests.limits.js';
import type { AddCommentBody } from './requestActions.schemas.js';
import { lockRequestForAction, lockVisibleRequest } from './requestLock.js';

const TRANSITIONS = {
  accept: { status: 'accepted', kind: 'accepted' },
  start: { status: 'in_progress', kind: 'started' },
  complete: { status: 'done', kind: 'completed' },
  reject: { status: 'rejected', kind: 'rejected' },
  cancel: { status: 'cancelled', kind: 'cancelled' },
} as const;

type RequestTransition = keyof typeof TRANSITIONS;

/** Returns the transition that a request's due time applies to. */
function getFulfillingTransition(type: RequestType): RequestTransition {
  if (PASS_TYPES.includes(type)) {
    return 'accept';
  }
  return type === 'taxi' ? 'start' : 'complete';
}

function assertBelowLimit(events: RequestEventRow[], kind: RequestEventKind, limit: number): void {
  if (events.filter(event => event.kind === kind).length >= limit) {
    throw new ConflictError(
      kind === 'attached' ? 'too_many_attachments' : 'too_many_comments',
      `The request already has ${limit} events of kind "${kind}"`,
      { params: { limit } },
    );
  }
}

export class RequestActionService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices,
    private readonly eventService: RequestEventService,
    private readonly duplicateService: DuplicateService,
  ) {}

  changeStatus(
    user: AuthenticatedUser,
    requestId: string,
    transition: RequestTransition,
    reason?: string,
  ): Promise<void> {
    const { clock, config } = this.dependencies;
    return this.applyAction(user, requestId, transition, async (transaction, request) => {
      if (transition === 'accept') {
        await issuePass(transaction, request, clock.now(), config.TIME_ZONE);
      } else if (transition === 'reject') {
        await revokePasses(transaction, [requestId]);
      } else if (transition === 'complete') {
        await deletePositions(transaction, [requestId]);
        await this.duplicateService.completeDuplicates(transaction, requestId);
      }
      if (transition === 'reject' || transition === 'cancel') {
        await this.deleteCityReportPhotos(transaction, request);
        await this.duplicateService.releaseDuplicates(transaction, [requestId]);
      }
      const { kind, status } = TRANSITIONS[transition];
      const event = { kind, actorId: user.id, text: reason };
      const isFulfilling = transition === getFulfillingTransition(request.content.type);
      const change = isFulfilling ? { status, fulfilledAt: clock.now() } : { status };
      await this.eventService.recordEvent(transaction, [requestId], event, change);
    });
  }

  setUrgency(user: AuthenticatedUser, requestId: string, isUrgent: boolean): Promise<void> {
    return this.applyAction(user, requestId, 'set_urgency', async (transaction, request) => {
      const updatedAt = this.dependencies.clock.now();
      await updateRequests(transaction, [requestId], { isUrgent, updatedAt });
      if (isUrgent && !request.isUrgent) {
        await this.eventService.notifyAssignee(transaction, request, 'job_urgent', user.id);
      }
      await this.eventService.publishChange(transaction, [request]);
    });
  }

  revokePass(user: AuthenticatedUser, requestId: string): Promise<void> {
    return this.applyAction(user, requestId, 'revoke_pass', async transaction => {
      const revokedIds = await revokePasses(transaction, [requestId]);
      await this.eventService.recordEvent(transaction, revokedIds, {
        kind: 'pass_revoked',
        actorId: user.id,
      });
    });
  }

  addComment(
    user: AuthenticatedUser,
    requestId: string,
    body: AddCommentBody,
  ): Promise<{ isReplay: boolean }> {
    return this.applyAction(user, requestId, 'comment', async transaction => {
      const events = await listRequestEvents(transaction, [requestId]);
      if (events.some(event => event.actorId === user.id && event.clientId === body.clientId)) {
        return { isReplay: true };
      }
      assertBelowLimit(events, 'commented', REQUEST_LIMITS.requestCommentMaxCount);
      await this.eventService.recordEvent(transaction, [requestId], {
        ...body,
        kind: 'commented',
        actorId: user.id,
      });
      return { isReplay: false };
    });
  }

  addAttachment(user: AuthenticatedUser, requestId: string, fileId: string): Promise<void> {
    return this.applyAction(user, requestId, 'attach', transaction =>
      this.attachFile(transaction, user, requestId, fileId),
    );
  }

  /** Attaches the PDF and completes the request. The author is notified only of the PDF. */
  deliverDocument(user: AuthenticatedUser, requestId: string, fileId: string): Promise<void> {
    return this.applyAction(user, requestId, 'attach', async (transaction, request) => {
      const events = await listRequestEvents(transaction, [requestId]);
      const isReplay = request.status === 'done' && events.some(event => event.fileId === fileId);
      if (isReplay) {
        return;
      }
      assertActionAllowed(user, request, 'deliver');
      await this.eventService.advanceToInProgress(transaction, [request], user.id);
      await this.attachFile(transaction, user, requestId, fileId);
      await this.eventService.appendEvent(
        transaction,
        [requestId],
        { kind: 'completed', actorId: user.id },
        { status: 'done', fulfilledAt: this.dependencies.clock.now() },
      );
      await this.eventService.publishChange(transaction, [request]);
    });
  }

  /** Applies in every status. The file's name is erased too, because it can name another person. */
  async removeAttachment(
    user: AuthenticatedUser,
    requestId: string,
    fileId: string,
  ): Promise<void> {
    await this.dependencies.db.transaction().execute(async transaction => {
      const { section } = await lockVisibleRequest(transaction, user, requestId);
      assertStaff(user, section);
      if (!(await deleteAttachmentEvent(transaction, { requestId, fileId }))) {
        throw new NotFoundError('Attachment', fileId);
      }
      await this.services.fileService.deleteFiles(transaction, [fileId]);
      await this.eventService.recordEvent(transaction, [requestId], {
        kind: 'attachment_removed',
        actorId: user.id,
      });
    });
  }

  /** Does nothing when the request already has `fileId`. */
  private async attachFile(
    transaction: Transaction,
    user: AuthenticatedUser,
    requestId: string,
    fileId: string,
  ): Promise<void> {
    const events = await listRequestEvents(transaction, [requestId]);
    if (events.some(event => event.fileId === fileId)) {
      return;
    }
    assertBelowLimit(events, 'attached', REQUEST_LIMITS.requestAttachmentMaxCount);
    const [file] = await this.services.fileService.attachFiles(transaction, {
      userId: user.id,
      fileIds: [fileId],
      kind: 'pdf',
    });
    await this.eventService.recordEvent(transaction, [requestId], {
      kind: 'attached',
      actorId: user.id,
      text: file?.name,
      fileId,
    });
  }

  /** Anyone can send a city report, so one that is not worked on must not keep its disk space. */
  private async deleteCityReportPhotos(
    transaction: Transaction,
    request: RequestRow,
  ): Promise<void> {
    if (request.content.type === 'city_problem') {
      await updateRequests(transaction, [request.id], { photoIds: [] });
      await this.services.fileService.deleteFiles(transaction, request.photoIds);
    }
  }

  private async applyAction<Result>(
    user: AuthenticatedUser,
    requestId: string,
    action: RequestAction,
    changeRequest: (transaction: Transaction, request: RequestRow) => Promise<Result>,
  ): Promise<Result> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const request = await lockRequestForAction(transaction, user, requestId, action);
      return changeRequest(transaction, request);
    });
  }
}
