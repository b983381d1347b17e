import { t } from 'i18next';
import type { User } from '../../types/api';
import type { CleaningSlot, Pass, RequestContent, ServiceRequest } from '../../types/requests';
import type { DistrictCalendar } from '../dates';
import { getActiveMemberships, getStaffSections } from '../memberships/memberships';
import { joinDetails } from '../text';

type Period = Pick<Pass, 'validFrom' | 'validTo'>;

/** "10:00–12:00" */
export function formatCleaningSlot(slot: CleaningSlot): string {
  return slot.replace('-', '–');
}

/** "Today, 09:02", or "7 Jan, 09:02" on another day. */
export function formatEventTime(timestamp: string, calendar: DistrictCalendar): string {
  return calendar.countDaysUntil(timestamp) === 0
    ? t('requests.todayAt', { time: calendar.formatTime(timestamp) })
    : calendar.formatDateTime(timestamp);
}

export function formatPickupTime(
  pickupTime: string | null | undefined,
  calendar: DistrictCalendar,
): string {
  return pickupTime ? calendar.formatDayAndTime(pickupTime) : t('requests.immediatePickup');
}

/** "Sat 9 Jan, 10:00–12:00". A period that ends on another day names both days. */
function formatPeriod({ validFrom, validTo }: Period, calendar: DistrictCalendar): string {
  const start = calendar.formatDayAndTime(validFrom);
  return calendar.formatDay(validFrom) === calendar.formatDay(validTo)
    ? `${start}–${calendar.formatTime(validTo)}`
    : `${start} – ${calendar.formatDayAndTime(validTo)}`;
}

export function formatPassValidity(pass: Pass, calendar: DistrictCalendar): string {
  return pass.kind === 'guest'
    ? t('passes.allDay', { day: calendar.formatDay(pass.validFrom) })
    : formatPeriod(pass, calendar);
}

/** Uses the phone's clock, so that a cached pass expires offline too. */
export function isPassUsable(pass: Pass): boolean {
  return !pass.isRevoked && Date.now() < Date.parse(pass.validTo);
}

export function getVisitorLabel({ guestName, plate }: Pass): string {
  return guestName ?? plate ?? '';
}

/** "Code K7M2QX", or why the pass no longer works. */
export function describePass(pass: Pass): string {
  if (isPassUsable(pass)) {
    return t('passes.codeIs', { code: pass.code });
  }
  return t(pass.isRevoked ? 'passes.revoked' : 'passes.expired');
}

/** Adds a warning to the `text` about a rejection or a cancellation that deletes photos. */
export function appendPhotoWarning(text: string, { type, photos }: ServiceRequest): string {
  return type === 'city_problem' && photos.length > 0
    ? `${text} ${t('requests.photoWarning', { count: photos.length })}`
    : text;
}

export function canCheckPasses(user: User | null): boolean {
  const isExecutor = getActiveMemberships(user).some(({ role }) => role === 'executor');
  return isExecutor || getStaffSections(user).length > 0;
}

/** The line under a request's title, such as "AB123 · Sat 9 Jan, 10:00–12:00". */
export function describeRequest(
  { type, fields }: RequestContent,
  calendar: DistrictCalendar,
): string {
  switch (type) {
    case 'car_pass':
      return joinDetails(fields.plate, formatPeriod(fields, calendar));
    case 'guest_pass':
      return joinDetails(calendar.formatDay(fields.date), fields.guestName);
    case 'taxi':
      return joinDetails(formatPickupTime(fields.pickupTime, calendar), fields.dropoffAddress);
    case 'cleaning':
      return `${calendar.formatDay(fields.date)}, ${formatCleaningSlot(fields.slot)}`;
    case 'problem':
    case 'city_problem':
      return joinDetails(t(`requests.categories.${fields.category}`), fields.place);
    default:
      return t(`requests.kinds.${fields.kind}`);
  }
}

/** As `describeRequest`, for a card that shows the location on a line of its own. */
export function describeWork(content: RequestContent, calendar: DistrictCalendar): string {
  switch (content.type) {
    case 'taxi':
      return formatPickupTime(content.fields.pickupTime, calendar);
    case 'problem':
    case 'city_problem':
      return joinDetails(t(`requests.categories.${content.fields.category}`), content.fields.text);
    default:
      return describeRequest(content, calendar);
  }
}

/** Where the work is, such as "Kitchen · Linden Court 14". Null when the request has no location. */
export function describeLocation(request: ServiceRequest): string | null {
  const { propertyLabel } = request;
  switch (request.type) {
    case 'taxi':
      return t('requests.route', {
        pickup: request.fields.pickupAddress ?? t('requests.mapPoint'),
        dropoff: request.fields.dropoffAddress ?? t('requests.mapPoint'),
      });
    case 'problem':
    case 'city_problem': {
      const { place } = request.fields;
      if (!place) {
        return t('requests.markedOnMap');
      }
      return propertyLabel && place.includes(propertyLabel)
        ? place
        : joinDetails(place, propertyLabel);
    }
    default:
      return propertyLabel;
  }
}

/** "Sofia Marin · Linden Court 14" */
export function describeAuthor({
  authorName,
  billingAccountName,
}: Pick<ServiceRequest, 'authorName' | 'billingAccountName'>): string {
  return joinDetails(
    authorName ?? t('requests.guest'),
    billingAccountName === authorName ? null : billingAccountName,
  );
}

/** "Apartment · request 1048" */
export function formatRequestReference({ section, number }: ServiceRequest): string {
  return joinDetails(t(`sections.${section}`), t('requests.number', { number }));
}
