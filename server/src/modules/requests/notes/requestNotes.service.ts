import { isStaff, type AuthenticatedUser } from '../../../common/access.js';
import { ConflictError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import type { Dependencies } from '../../../dependencies.js';
import type { MembershipServices } from '../../memberships/memberships.module.js';
import type { NotificationServices } from '../../notifications/notifications.module.js';
import type { AddCommentBody } from '../actions/requestActions.schemas.js';
import { lockRequestForAction } from '../actions/requestLock.js';
import { ASSIGNABLE_ROLES } from '../assignees/assignees.repository.js';
import type { RequestEventService } from '../history/requestEvents.service.js';
import { composeNotification } from '../history/requestMessages.js';
import type { RequestRow } from '../records/requests.repository.js';
import { NOTE_MAX_COUNT } from '../requests.limits.js';
import { insertNote, listNotes } from './requestNotes.repository.js';

export class RequestNoteService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: MembershipServices & NotificationServices,
    private readonly eventService: RequestEventService,
  ) {}

  /** Leaves the request's row unchanged, because its `updatedAt` would reveal a note to the author. */
  addNote(
    user: AuthenticatedUser,
    requestId: string,
    body: AddCommentBody,
  ): Promise<{ isReplay: boolean }> {
    const { db, clock } = this.dependencies;
    return db.transaction().execute(async transaction => {
      const request = await lockRequestForAction(transaction, user, requestId, 'add_note');
      const notes = await listNotes(transaction, requestId);
      if (notes.some(note => note.actorId === user.id && note.clientId === body.clientId)) {
        return { isReplay: true };
      }
      if (notes.length >= NOTE_MAX_COUNT) {
        const message = `Request ${requestId} already has ${NOTE_MAX_COUNT} notes`;
        throw new ConflictError('too_many_notes', message, { params: { limit: NOTE_MAX_COUNT } });
      }

      const note = { ...body, requestId, actorId: user.id, createdAt: clock.now() };
      await insertNote(transaction, note);
      await this.notifyReaders(transaction, user, request);
      await this.eventService.publishTeamChange(transaction, request.section);
      return { isReplay: false };
    });
  }

  /** A note by staff notifies the assignee, and one by an executor notifies the staff. */
  private async notifyReaders(
    transaction: Transaction,
    user: AuthenticatedUser,
    request: RequestRow,
  ): Promise<void> {
    const { membershipService, notificationService } = this.services;
    const { section, assigneeId } = request;
    // The assignee of a closed request may have left the section.
    const teamIds = await membershipService.listSectionUserIds(
      transaction,
      section,
      ASSIGNABLE_ROLES,
    );
    const readerIds = isStaff(user, section)
      ? teamIds.filter(userId => userId === assigneeId)
      : await membershipService.listStaffIds(transaction, section);
    const notifications = readerIds
      .filter(userId => userId !== user.id && userId !== request.userId)
      .map(userId => composeNotification(userId, request, 'request_note_added'));
    await notificationService.createNotifications(transaction, notifications);
  }
}
