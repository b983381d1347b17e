import type { AuthenticatedUser } from '../../common/access.js';
import type { Transaction } from '../../database/connection.js';
import { assertActionAllowed, assertRequestVisible } from './requests.access.js';
import { findRequest, lockRequests, type RequestRow } from './requests.repository.js';
import type { RequestAction } from './requests.schemas.js';

/**
 * Throws unless `user` can apply `action`. The request is read after its lock is granted, so the
 * loser of a race sees the winner's change and gets 409.
 */
export async function lockRequestForAction(
  transaction: Transaction,
  user: AuthenticatedUser,
  requestId: string,
  action: RequestAction,
): Promise<RequestRow> {
  await lockRequests(transaction, { id: requestId });
  const request = await findRequest(transaction, requestId);
  assertRequestVisible(user, requestId, request);
  assertActionAllowed(user, request, action);
  return request;
}
