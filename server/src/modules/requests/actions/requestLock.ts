import type { AuthenticatedUser } from '../../../common/access.js';
import type { Transaction } from '../../../database/connection.js';
import { lockWithDuplicates } from '../links/requestLinks.repository.js';
import { assertActionAllowed, assertRequestVisible } from '../records/requests.access.js';
import { findRequest, type RequestRow } from '../records/requests.repository.js';
import type { RequestAction } from '../records/requests.schemas.js';

/** The request is read after its lock is granted, so the loser of a race sees the winner's change. */
export async function lockVisibleRequest(
  transaction: Transaction,
  user: AuthenticatedUser,
  requestId: string,
): Promise<RequestRow> {
  await lockWithDuplicates(transaction, [requestId]);
  const request = await findRequest(transaction, requestId);
  assertRequestVisible(user, requestId, request);
  return request;
}

/** Throws unless `user` can apply `action`. */
export async function lockRequestForAction(
  transaction: Transaction,
  user: AuthenticatedUser,
  requestId: string,
  action: RequestAction,
): Promise<RequestRow> {
  const request = await lockVisibleRequest(transaction, user, requestId);
  assertActionAllowed(user, request, action);
  return request;
}
