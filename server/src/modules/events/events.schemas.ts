import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  timestampSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { EVENT_LIMITS } from './events.limits.js';

export const eventSectionSchema = z
  .enum(['school', 'apartment', 'office', 'expert', 'all'])
  .meta({ id: 'EventSection', description: '"all" marks a public event' });
export type EventSection = z.infer<typeof eventSectionSchema>;

export const calendarEventSchema = z
  .object({
    id: idSchema,
    section: eventSectionSchema,
    title: z.string(),
    description: z.string().nullable(),
    place: z.string(),
    start: timestampSchema,
    end: timestampSchema.meta({ description: 'Exclusive' }),
    version: versionSchema,
  })
  .meta({ id: 'Event' });
export type CalendarEvent = z.infer<typeof calendarEventSchema>;

export const listEventsQuerySchema = pageQuerySchema
  .extend({
    section: eventSectionSchema.optional(),
    from: dateSchema
      .optional()
      .meta({ description: 'The first local date. Without it, the range starts now' }),
    to: dateSchema.optional().meta({ description: 'The last local date' }),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Expected a date that is not before "from"',
  });
export type ListEventsQuery = z.infer<typeof listEventsQuerySchema>;

export const eventCursorSchema = z.object({ start: timestampSchema, id: idSchema });
export type EventCursor = z.infer<typeof eventCursorSchema>;

export const eventBatchQuerySchema = z.object({
  ids: z
    .string()
    .transform(ids => ids.split(','))
    .pipe(z.array(idSchema).max(EVENT_LIMITS.eventReminderMaxCount))
    .meta({ description: 'Comma-separated event ids' }),
});

export const eventBatchSchema = z
  .object({ items: z.array(calendarEventSchema) })
  .meta({ id: 'EventBatch' });

const eventFieldsSchema = z.object({
  title: createLineSchema(EVENT_LIMITS.eventTitleMaxLength),
  description: createTextSchema(EVENT_LIMITS.eventDescriptionMaxLength).nullable().default(null),
  place: createLineSchema(EVENT_LIMITS.eventPlaceMaxLength),
  start: timestampSchema,
  end: timestampSchema,
});
export type EventFields = z.infer<typeof eventFieldsSchema>;

export const createEventBodySchema = eventFieldsSchema.extend({
  section: eventSectionSchema,
  clientId: clientIdSchema.meta({
    description: 'A repeated call with this value updates its event, while that has version 1',
  }),
});
export type CreateEventBody = z.infer<typeof createEventBodySchema>;

export const updateEventBodySchema = eventFieldsSchema.extend({ version: expectedVersionSchema });
export type UpdateEventBody = z.infer<typeof updateEventBodySchema>;
