import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  clientIdSchema,
  dateSchema,
  idSchema,
  searchSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { FILE_LIMITS } from '../../files/files.limits.js';
import { uploadUrlSchema } from '../../files/files.schemas.js';
import { cleaningSlotSchema, requestTypeSchema } from '../creation/requestCatalog.js';
import { coordinatesSchema, requestContentSchema } from '../creation/requestFields.schemas.js';
import { passSchema } from '../passes/passes.schemas.js';
import { POSITION_LIFETIME_MINUTES } from '../requests.limits.js';

export const requestStatusSchema = z
  .enum(['new', 'accepted', 'in_progress', 'done', 'rejected', 'cancelled'])
  .meta({ id: 'RequestStatus' });
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const OPEN_STATUSES: RequestStatus[] = ['new', 'accepted', 'in_progress'];
export const CLOSED_STATUSES: RequestStatus[] = ['done', 'rejected', 'cancelled'];

export const requestActionSchema = z
  .enum([
    'accept',
    'start',
    'complete',
    'reject',
    'cancel',
    'assign',
    'comment',
    'attach',
    'revoke_pass',
    'share_position',
    'deliver',
    'set_urgency',
    'add_note',
    'mark_duplicate',
    'follow_up',
  ])
  .meta({ id: 'RequestAction' });
export type RequestAction = z.infer<typeof requestActionSchema>;

const requestBaseSchema = z.object({
  id: idSchema,
  number: z.int().meta({ description: 'The reference that people quote' }),
  userId: idSchema,
  clientId: z.string(),
  authorName: z.string().nullable().meta({ description: 'Null for a guest' }),
  section: sectionSchema,
  billingAccountId: idSchema.nullable(),
  billingAccountName: z.string().nullable(),
  propertyLabel: z.string().nullable().meta({ description: 'The address of the billing account' }),
  photos: z.array(z.string()).meta({ description: 'Paths that need the bearer token' }),
  location: coordinatesSchema.nullable(),
  status: requestStatusSchema,
  assigneeId: idSchema.nullable(),
  assigneeName: z.string().nullable(),
  pass: passSchema.nullable(),
  dueAt: timestampSchema.meta({
    description: "The request's own date, or else createdAt plus the target of its type",
  }),
  fulfilledAt: timestampSchema.nullable().meta({
    description:
      "The time of the step that dueAt applies to: a pass's issue, a taxi's start, or else the completion. Null for a duplicate",
  }),
  isUrgent: z.boolean(),
  isDuplicate: z.boolean().meta({ description: 'It is done when its original is done' }),
  isFollowUp: z.boolean().meta({ description: 'It reports that a finished job is not fixed' }),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const requestSchema = requestBaseSchema.and(requestContentSchema).meta({ id: 'Request' });
export type ServiceRequest = z.infer<typeof requestSchema>;

const requestEventSchema = z
  .object({
    id: z.string(),
    kind: z.enum([
      'submitted',
      'accepted',
      'started',
      'completed',
      'rejected',
      'cancelled',
      'assigned',
      'unassigned',
      'commented',
      'attached',
      'attachment_removed',
      'pass_revoked',
      'marked_duplicate',
      'unmarked_duplicate',
      'checked_in',
    ]),
    actorName: z.string().nullable(),
    isOwn: z.boolean().meta({ description: 'The caller is the actor' }),
    text: z
      .string()
      .nullable()
      .meta({ description: 'A comment, the reason of a rejection, or the name of an attachment' }),
    attachmentUrl: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'RequestEvent' });
export type RequestEvent = z.infer<typeof requestEventSchema>;

const requestNoteSchema = z
  .object({
    ...requestEventSchema.pick({ id: true, actorName: true, isOwn: true, createdAt: true }).shape,
    text: z.string(),
  })
  .meta({ id: 'RequestNote' });
export type RequestNote = z.infer<typeof requestNoteSchema>;

const requestLinkSchema = z
  .object({
    ...requestBaseSchema.pick({ id: true, number: true, status: true }).shape,
    relation: z
      .enum(['original', 'duplicate', 'previous', 'follow_up'])
      .meta({ description: 'What the linked request is to this one' }),
  })
  .meta({ id: 'RequestLink' });
export type RequestLink = z.infer<typeof requestLinkSchema>;

export const requestDetailSchema = z
  .object({
    ...requestBaseSchema.shape,
    isOwn: z.boolean().meta({ description: 'The caller is the author' }),
    actions: z.array(requestActionSchema).meta({ description: 'What the caller can do now' }),
    events: z.array(requestEventSchema).meta({ description: 'Oldest first' }),
    notes: z.array(requestNoteSchema).meta({
      description: 'For staff and the assignee, oldest first. Empty for the author in any role',
    }),
    links: z
      .array(requestLinkSchema)
      .meta({ description: 'Only the linked requests that the caller can read' }),
    assigneePosition: z
      .object({ ...coordinatesSchema.shape, recordedAt: timestampSchema })
      .nullable()
      .meta({
        description: `Null from ${POSITION_LIFETIME_MINUTES} minutes after its last update`,
      }),
  })
  .and(requestContentSchema)
  .meta({ id: 'RequestDetail' });
export type RequestDetail = z.infer<typeof requestDetailSchema>;

export const replayKeySchema = z.object({
  clientId: clientIdSchema.meta({
    description: 'A repeated call with this value creates nothing, and returns the first request',
  }),
});

export const createRequestBodySchema = z
  .object({
    ...replayKeySchema.shape,
    section: sectionSchema,
    billingAccountId: idSchema
      .nullish()
      .meta({ description: 'Required when the caller has several accounts in the section' }),
    photos: z.array(uploadUrlSchema).max(FILE_LIMITS.photoMaxCount).optional(),
    location: coordinatesSchema.nullish(),
    followUpOfId: idSchema.nullish().meta({
      description:
        "The caller's done request in this section that is not fixed: a report of this type or, for a problem, a cleaning. Returns 409 follow_up_exists if it has one that is not cancelled",
    }),
  })
  .and(requestContentSchema);
export type CreateRequestBody = z.infer<typeof createRequestBodySchema>;

export const listRequestsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema.optional(),
  type: requestTypeSchema.optional(),
  clientId: clientIdSchema
    .optional()
    .meta({ description: 'Tells whether a request arrived, without sending it again' }),
  status: z
    .enum(['open', 'closed', ...requestStatusSchema.options])
    .optional()
    .meta({ description: 'open is new, accepted or in_progress; closed is any other status' }),
});
export type ListRequestsQuery = z.infer<typeof listRequestsQuerySchema>;

export const workQuerySchema = listRequestsQuerySchema.extend({
  search: searchSchema.optional().meta({
    description:
      "A request's number, a plate, a report's place, or the name of the author, account or guest",
  }),
  due: z
    .literal('late')
    .optional()
    .meta({ description: 'Open and unfulfilled after dueAt. A duplicate is never late' }),
  order: z.literal('priority').optional().meta({
    description:
      'For open requests: urgent ones, unfulfilled ones, started taxis, and then issued passes and duplicates, each group by dueAt',
  }),
});
export type WorkQuery = z.infer<typeof workQuerySchema>;

export const queueQuerySchema = workQuerySchema.extend({
  section: sectionSchema,
  assignee: z
    .enum(['me', 'none'])
    .optional()
    .meta({ description: 'none omits issued passes and duplicates, which need no assignee' }),
});
export type QueueQuery = z.infer<typeof queueQuerySchema>;

export const queueScopeSchema = queueQuerySchema.pick({ section: true, type: true });
export type QueueScope = z.infer<typeof queueScopeSchema>;

export const queueTotalsSchema = z
  .object({
    newCount: z.int(),
    acceptedCount: z.int(),
    inProgressCount: z.int(),
    lateCount: z.int(),
  })
  .meta({ id: 'RequestQueueTotals' });
export type QueueTotals = z.infer<typeof queueTotalsSchema>;

export const requestCursorSchema = z.object({ createdAt: timestampSchema, number: z.int32() });
export type RequestCursor = z.infer<typeof requestCursorSchema>;

export const priorityCursorSchema = z.object({
  priorityRank: z.literal([0, 1, 2, 3]),
  dueAt: timestampSchema,
  number: z.int32(),
});
export type PriorityCursor = z.infer<typeof priorityCursorSchema>;

export const cleaningSlotsQuerySchema = z.object({ date: dateSchema });

export const cleaningDaySchema = z
  .object({
    date: dateSchema,
    slots: z.array(z.object({ slot: cleaningSlotSchema, isFree: z.boolean() })),
  })
  .meta({ id: 'CleaningDay' });
export type CleaningDay = z.infer<typeof cleaningDaySchema>;

export const requestFileParamsSchema = z.object({ id: idSchema, fileId: idSchema });
