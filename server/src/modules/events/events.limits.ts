import { createHourlyLimit } from '../../common/rateLimiter.js';

export const EVENT_LIMITS = {
  eventDescriptionMaxLength: 4000,
  // Lists search back this far for events in progress, so a lower value hides longer stored events.
  eventMaxDays: 92,
  eventPlaceMaxLength: 120,
  // iOS keeps at most 64 pending notifications per app.
  eventReminderMaxCount: 50,
  eventTitleMaxLength: 120,
} as const;

export const EVENT_WRITES_PER_USER = createHourlyLimit('eventWritesPerUser', 300);
