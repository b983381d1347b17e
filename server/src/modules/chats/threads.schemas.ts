import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import { idSchema, searchSchema, sectionSchema, timestampSchema } from '../../common/schemas.js';
import { membershipRoleSchema } from '../users/users.schemas.js';
import { MESSAGE_PREVIEW_LENGTH, UNREAD_MAX_COUNT } from './chats.limits.js';

/** The roles that have a thread with their section's staff. */
export const NON_STAFF_ROLES = ['member', 'parent', 'executor'] as const;

export const threadKindSchema = z
  .enum(['admin', 'mentor', 'class', 'manager', 'support', 'expert'])
  .meta({ id: 'ThreadKind' });

export const threadTargetSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('admin') }),
    z.object({ kind: z.literal('manager'), section: z.enum(['apartment', 'office']) }),
    z.object({ kind: z.literal('mentor'), mentorId: idSchema }),
    z.object({ kind: z.literal('support') }),
  ])
  .meta({ id: 'ThreadTarget', description: 'A user has at most one thread for each target' });
export type ThreadTarget = z.infer<typeof threadTargetSchema>;

export const threadContactSchema = z
  .object({
    target: threadTargetSchema,
    section: sectionSchema,
    contactName: z.string().nullable().meta({ description: "The mentor's name" }),
    studentNames: z
      .array(z.string())
      .optional()
      .meta({ description: "For a mentor, the caller's students in that mentor's classes" }),
    threadId: idSchema.nullable().meta({ description: 'Null until the thread has a message' }),
  })
  .meta({ id: 'ThreadContact' });
export type ThreadContact = z.infer<typeof threadContactSchema>;

export const membershipSummarySchema = z.object({
  section: sectionSchema,
  role: membershipRoleSchema,
  billingAccountName: z.string().nullable(),
  className: z.string().nullable(),
});
export type MembershipSummary = z.infer<typeof membershipSummarySchema>;

const messagePreviewSchema = z.object({
  senderName: z.string().nullable(),
  isOwn: z.boolean(),
  text: z.string().meta({ description: `The first ${MESSAGE_PREVIEW_LENGTH} characters` }),
  hasAttachment: z.boolean(),
  isRemoved: z.boolean(),
});

export const threadSchema = z
  .object({
    id: idSchema,
    kind: threadKindSchema,
    section: sectionSchema,
    memberIds: z
      .array(idSchema)
      .meta({ description: 'The current participants, without the staff of a shared inbox' }),
    isOwner: z.boolean().meta({
      description:
        'Whether the caller is the one who writes to the staff, the mentor or the expert',
    }),
    target: threadTargetSchema.optional(),
    listingId: idSchema.optional().meta({ description: 'For a thread of kind "expert"' }),
    title: z.string().nullable().meta({ description: "The class's name or the listing's title" }),
    contactName: z.string().nullable().meta({
      description:
        'For the owner, the mentor or the expert. For anyone else, the owner; null for a guest',
    }),
    contactId: idSchema
      .optional()
      .meta({ description: 'The other user of a mentor or an expert thread' }),
    isContactBlocked: z.boolean().meta({ description: 'Whether the caller has blocked contactId' }),
    guestNumber: z
      .int()
      .optional()
      .meta({ description: "Tells guests apart, for the city's staff" }),
    ownerMemberships: z
      .array(membershipSummarySchema)
      .meta({ description: "The owner's roles in the section, for staff and the mentor" }),
    lastMessage: messagePreviewSchema.nullable(),
    lastMessageAt: timestampSchema.nullable(),
    unreadCount: z
      .int()
      .meta({ description: `At most ${UNREAD_MAX_COUNT}. The staff of an inbox share it` }),
    canSend: z.boolean().meta({
      description:
        'False when the other person has lost access, or with isFormerMentor or isContactBlocked',
    }),
    isFormerMentor: z
      .boolean()
      .meta({ description: "True when the thread's mentor has none of the owner's students" }),
    mergedThreadIds: z.array(idSchema).optional().meta({
      description: 'The guest threads that were merged into this one. Their ids address it too',
    }),
  })
  .meta({ id: 'Thread' });
export type Thread = z.infer<typeof threadSchema>;

export const listThreadsQuerySchema = pageQuerySchema.extend({ section: sectionSchema.optional() });
export type ListThreadsQuery = z.infer<typeof listThreadsQuerySchema>;

export const inboxQuerySchema = pageQuerySchema.extend({
  section: sectionSchema,
  status: z.enum(['all', 'unread']).default('all'),
  search: searchSchema.optional().meta({
    description:
      'Matches the names of the owner, the billing account and its class, or guestNumber',
  }),
});
export type InboxQuery = z.infer<typeof inboxQuerySchema>;

export const cursorTimeSchema = timestampSchema.transform(timestamp => new Date(timestamp));

export const threadCursorSchema = z.object({
  lastMessageAt: cursorTimeSchema.nullable(),
  id: idSchema,
});
export type ThreadCursor = z.infer<typeof threadCursorSchema>;

const sectionUnreadMessagesSchema = z.object({
  section: sectionSchema,
  ownCount: z.int().meta({ description: 'In the threads that the caller participates in' }),
  inboxCount: z.int().meta({ description: "In the section's shared inbox. 0 unless staff" }),
});
export type SectionUnreadMessages = z.infer<typeof sectionUnreadMessagesSchema>;

export const unreadMessagesSchema = z
  .object({
    totalCount: z.int(),
    sections: z
      .array(sectionUnreadMessagesSchema)
      .meta({ description: 'Only the sections with an unread message' }),
  })
  .meta({ id: 'UnreadMessages' });
export type UnreadMessages = z.infer<typeof unreadMessagesSchema>;
