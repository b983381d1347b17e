import { addMilliseconds, getLocalInstant, MINUTE_MS } from '../../../common/dates.js';
import type { RequestContent } from '../creation/requestFields.schemas.js';
import type { TargetMinutes } from './targets.repository.js';

type DueTime = { dueAt: Date; hasOwnDueTime: boolean };

function getStartTime({ type, fields }: RequestContent, timeZone: string): Date | null {
  switch (type) {
    case 'car_pass':
      return new Date(fields.validFrom);
    case 'guest_pass':
      return getLocalInstant(fields.date, '00:00', timeZone);
    case 'taxi':
      return fields.pickupTime ? new Date(fields.pickupTime) : null;
    default:
      return null;
  }
}

/** A pass that has already started gets its type's target, so that no request is late on arrival. */
export function getDueTime(
  content: RequestContent,
  targetMinutes: TargetMinutes,
  now: Date,
  timeZone: string,
): DueTime {
  if (content.type === 'cleaning') {
    const { date, slot } = content.fields;
    const slotEndTime = slot.slice(slot.indexOf('-') + 1);
    return { dueAt: getLocalInstant(date, slotEndTime, timeZone), hasOwnDueTime: true };
  }
  const startTime = getStartTime(content, timeZone);
  if (startTime && startTime > now) {
    return { dueAt: startTime, hasOwnDueTime: true };
  }
  const dueAt = addMilliseconds(now, targetMinutes[content.type] * MINUTE_MS);
  return { dueAt, hasOwnDueTime: false };
}
