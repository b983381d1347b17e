import {
  assertManager,
  findPayerMembership,
  getPayerAccountIds,
  isManager,
  type AuthenticatedUser,
} from '../../common/access.js';
import { NotFoundError } from '../../common/errors.js';
import type { Database, Transaction } from '../../database/connection.js';
import { findOffer, lockOfferRow, type OfferView } from './offers.repository.js';
import type { Offer, OfferStudent } from './offers.schemas.js';

export function getOfferView(user: AuthenticatedUser, today: string): OfferView {
  return {
    today,
    accountIds: getPayerAccountIds(user, { section: 'school' }),
    hasTotals: isManager(user, 'school'),
  };
}

/** An offer is visible to the school's managers and to the payers of its students, and not to staff. */
export async function getVisibleOffer(
  db: Database,
  user: AuthenticatedUser,
  offerId: string,
  today: string,
): Promise<Offer> {
  const offer = await findOffer(db, offerId, getOfferView(user, today));
  if (!offer || !(offer.ownStudents.length > 0 || isManager(user, 'school'))) {
    throw new NotFoundError('Offer', offerId);
  }
  return offer;
}

/** Reads the offer after locking it, so that its counts include a concurrent response. */
export async function lockManagedOffer(
  transaction: Transaction,
  user: AuthenticatedUser,
  offerId: string,
  today: string,
): Promise<Offer> {
  await lockOfferRow(transaction, offerId);
  const offer = await getVisibleOffer(transaction, user, offerId, today);
  assertManager(user, 'school');
  return offer;
}

/** A payer responds for their own student, and a manager for any. */
export async function lockOfferStudent(
  transaction: Transaction,
  user: AuthenticatedUser,
  { offerId, billingAccountId }: { offerId: string; billingAccountId: string },
  today: string,
): Promise<{ offer: Offer; student: OfferStudent }> {
  if (!findPayerMembership(user, billingAccountId) && !isManager(user, 'school')) {
    throw new NotFoundError('Billing account', billingAccountId);
  }
  await lockOfferRow(transaction, offerId);
  const offer = await findOffer(transaction, offerId, {
    today,
    accountIds: [billingAccountId],
    hasTotals: false,
  });
  const student = offer?.ownStudents[0];
  if (!offer || !student) {
    throw new NotFoundError('Offer', offerId);
  }
  return { offer, student };
}
