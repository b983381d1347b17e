import type { Offer, OfferStudent, OfferStudentStatus } from '../../types/offers';
import { describeTimeUntilDue } from '../billing/invoices';
import type { DistrictCalendar } from '../dates';
import { joinDetails, joinNames } from '../text';

export function isGoing(status: OfferStudentStatus): boolean {
  return status === 'unpaid' || status === 'paid' || status === 'credited';
}

/** A cached offer closes at midnight without a response from the server. */
export function getOfferStatus(
  { status, deadline }: Offer,
  calendar: DistrictCalendar,
): Offer['status'] {
  return status === 'open' && deadline < calendar.getToday() ? 'closed' : status;
}

/** "22 Jan · in 14 days", or "22 Jan" once it has passed. */
export function describeDeadline(deadline: string, calendar: DistrictCalendar): string {
  const hasPassed = deadline < calendar.getToday();
  return joinDetails(
    calendar.formatShortDate(deadline),
    hasPassed ? null : describeTimeUntilDue(deadline, calendar),
  );
}

/** "Elena Novak · 8 Jan", or null without a response. */
export function describeResponder(
  { responderName, respondedOn }: OfferStudent,
  calendar: DistrictCalendar,
): string | null {
  return respondedOn && joinDetails(responderName, calendar.formatShortDate(respondedOn));
}

export function formatClassNames({ classes }: Offer): string {
  return joinNames(classes.map(schoolClass => schoolClass.name));
}
