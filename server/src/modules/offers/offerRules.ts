import { isManager, type AuthenticatedUser } from '../../common/access.js';
import { addDays } from '../../common/dates.js';
import { ConflictError, ValidationError } from '../../common/errors.js';
import { toCents } from '../../common/money.js';
import { OFFER_LIMITS } from './offers.limits.js';
import {
  GOING_STATUSES,
  type Offer,
  type OfferFields,
  type OfferStudent,
} from './offers.schemas.js';

/** A student who is going has an invoice that is not void. */
export type GoingStudent = OfferStudent & { invoiceId: string };

export function isGoing<Student extends OfferStudent>(
  student: Student,
): student is Student & GoingStudent {
  return GOING_STATUSES.includes(student.status);
}

export function assertNotCancelled(offer: Offer): void {
  if (offer.status === 'cancelled') {
    throw new ConflictError('offer_cancelled', `Offer ${offer.id} has status "cancelled"`);
  }
}

function assertOpen(offer: Offer): void {
  assertNotCancelled(offer);
  if (offer.status === 'closed') {
    throw new ConflictError('offer_closed', `Offer ${offer.id} has deadline ${offer.deadline}`);
  }
}

function assertNotFull(offer: Offer): void {
  if (offer.remainingCapacity === 0) {
    throw new ConflictError(
      'offer_full',
      `Offer ${offer.id} has reached capacity ${offer.capacity}`,
    );
  }
}

/** The deadline binds members only, so that a manager can enter a late response. */
export function assertRespondable(user: AuthenticatedUser, offer: Offer): void {
  if (isManager(user, 'school')) {
    assertNotCancelled(offer);
  } else {
    assertOpen(offer);
  }
}

export function assertAcceptable(offer: Offer, expectedPrice: string | undefined): void {
  assertNotFull(offer);
  if (expectedPrice !== undefined && toCents(expectedPrice) !== toCents(offer.price)) {
    throw new ConflictError(
      'offer_price_changed',
      `Offer ${offer.id} has price ${offer.price}, but expectedPrice is ${expectedPrice}`,
    );
  }
}

export function assertRemindable(offer: Offer, today: string): void {
  assertOpen(offer);
  assertNotFull(offer);
  if (offer.lastRemindedOn === today) {
    throw new ConflictError(
      'offer_already_reminded',
      `Offer ${offer.id} has lastRemindedOn ${today}`,
    );
  }
}

export function assertValidDeadline(deadline: string, today: string): void {
  const limit = OFFER_LIMITS.offerMaxDaysAhead;
  const lastDate = addDays(today, limit);
  if (deadline < today) {
    throw new ValidationError({
      deadline: { code: 'offer_deadline_in_past', message: `Expected ${today} or later` },
    });
  }
  if (deadline > lastDate) {
    throw new ValidationError({
      deadline: {
        code: 'offer_deadline_too_far',
        message: `Expected ${lastDate} or earlier`,
        limit,
      },
    });
  }
}

/** `offer` must have its totals. */
export function assertValidEdit(offer: Offer, fields: OfferFields, today: string): void {
  const goingCount = offer.totals?.goingCount ?? 0;
  if (fields.deadline !== offer.deadline) {
    assertValidDeadline(fields.deadline, today);
  }
  if (goingCount > 0 && toCents(fields.price) !== toCents(offer.price)) {
    throw new ValidationError({
      price: {
        code: 'offer_price_invoiced',
        message: `Expected ${offer.price}, at which ${goingCount} students are invoiced`,
      },
    });
  }
  if (fields.capacity !== null && fields.capacity < goingCount) {
    throw new ValidationError({
      capacity: {
        code: 'offer_capacity_exceeded',
        message: `Expected at least ${goingCount}, the number of students who are going`,
        limit: goingCount,
      },
    });
  }
}
