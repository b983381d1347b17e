import {
  hasRole,
  isStaff,
  type ActiveMembership,
  type AuthenticatedUser,
} from '../../common/access.js';
import { ConflictError, ForbiddenError, NotFoundError } from '../../common/errors.js';
import type { DocumentRow } from './documents.repository.js';

export function isExpertMembership({
  section,
  role,
}: Pick<ActiveMembership, 'section' | 'role'>): boolean {
  return section === 'expert' && role === 'member';
}

/** Withdrawal ends the expert's access, since the PDF may have been meant for someone else. */
function isRecipient(user: AuthenticatedUser, { expertId, status }: DocumentRow): boolean {
  return expertId === user.id && hasRole(user, 'expert', 'member') && status !== 'withdrawn';
}

export function assertDocumentVisible(
  user: AuthenticatedUser,
  documentId: string,
  document: DocumentRow | undefined,
): asserts document is DocumentRow {
  if (!document || !(isRecipient(user, document) || isStaff(user, 'expert'))) {
    throw new NotFoundError('Document', documentId);
  }
}

export function getPdfFileId({ id, fileId }: DocumentRow): string {
  if (!fileId) {
    throw new NotFoundError('PDF of document', id);
  }
  return fileId;
}

export function assertAwaiting({ id, status }: DocumentRow): void {
  if (status !== 'awaiting') {
    throw new ConflictError(`document_already_${status}`, `Document ${id} has status "${status}"`);
  }
}

/** Throws unless `user` can sign or decline the document now. */
export function assertAwaitingUser(
  user: AuthenticatedUser,
  documentId: string,
  document: DocumentRow | undefined,
): asserts document is DocumentRow {
  assertDocumentVisible(user, documentId, document);
  if (document.expertId !== user.id) {
    throw new ForbiddenError(`Document ${documentId} was not sent to user ${user.id}`);
  }
  assertAwaiting(document);
}
