import type { EditableFields, QueryParams, RequestBody, Schemas } from './api';

export type CalendarEvent = Schemas['Event'];
export type EventBatch = Schemas['EventBatch'];
export type EventFields = EditableFields<'updateEvent'>;
export type EventFilter = QueryParams<'listEvents'>;
export type EventSection = Schemas['EventSection'];
export type NewEvent = RequestBody<'createEvent'>;

export type EventPeriod = Pick<CalendarEvent, 'start' | 'end'>;

export type EventStatus = 'upcoming' | 'inProgress' | 'ended';

export type LeadTime = 'atStart' | 'quarterHour' | 'hour' | 'day';

/** Holds the event's fields as they were when its notification was scheduled. */
export type Reminder = Pick<CalendarEvent, 'title' | 'start' | 'place'> & {
  eventId: string;
  leadTime: LeadTime;
};
