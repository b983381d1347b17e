import type { AuthenticatedUser } from '../../../common/access.js';
import { ConflictError, ValidationError } from '../../../common/errors.js';
import type { Transaction } from '../../../database/connection.js';
import { lockRequestForAction } from '../actions/requestLock.js';
import { FOLLOW_UP_TYPES } from '../creation/requestCatalog.js';
import type { CreateRequestBody, RequestLink } from '../records/requests.schemas.js';
import { listRequestLinks } from './requestLinks.repository.js';

export function hasFollowUp(links: RequestLink[]): boolean {
  return links.some(({ relation, status }) => relation === 'follow_up' && status !== 'cancelled');
}

/** Does nothing unless `body` has a `followUpOfId`. */
export async function assertFollowUpAllowed(
  transaction: Transaction,
  user: AuthenticatedUser,
  { followUpOfId, section, type }: CreateRequestBody,
): Promise<void> {
  if (!followUpOfId) {
    return;
  }
  const previous = await lockRequestForAction(transaction, user, followUpOfId, 'follow_up');
  if (previous.section !== section || FOLLOW_UP_TYPES[previous.content.type] !== type) {
    const message = `Request ${followUpOfId} cannot have a follow-up with section "${section}" and type "${type}"`;
    throw new ValidationError({ followUpOfId: { code: 'invalid', message } });
  }
  if (hasFollowUp(await listRequestLinks(transaction, previous))) {
    throw new ConflictError('follow_up_exists', `Request ${followUpOfId} already has a follow-up`);
  }
}
