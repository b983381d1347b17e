import * as z from 'zod';
import type { Email } from '../../adapters/mailer.js';
import type { pageQuerySchema } from '../../common/pagination.js';
import { idSchema, sectionSchema, timestampSchema, type Section } from '../../common/schemas.js';

/** Each category has its own toggles in the app's settings, in this order. */
export const notificationCategorySchema = z
  .enum([
    'billing',
    'messages',
    'announcements',
    'requests',
    'bookings',
    'documents',
    'memberships',
  ])
  .meta({ id: 'NotificationCategory' });
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

/** The first element of the query keys that the app refetches. */
export type PushTopic =
  | 'articles'
  | 'cleaningSlots'
  | 'billing-accounts'
  | 'classes'
  | 'contracts'
  | 'documents'
  | 'events'
  | 'invitations'
  | 'invoices'
  | 'issuers'
  | 'listings'
  | 'memberships'
  | 'news'
  | 'notificationPreferences'
  | 'notifications'
  | 'requests'
  | 'rooms'
  | 'sessions'
  | 'threads';

export type NotificationDraft = {
  userId: string;
  /** The app derives the headline, the icon and the link from it. */
  kind: string;
  category: NotificationCategory;
  topic: PushTopic;
  section: Section;
  /** The id of the record that the notification opens. */
  refId: string;
  /** The accounts that a billing notification concerns. It is deleted when its user loses them. */
  billingAccountIds?: string[];
  /** The record's own text, such as "Spring term · Mia Novak". */
  subject: string;
  email?: Omit<Email, 'to'>;
};

export const notificationSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    kind: z.string(),
    section: sectionSchema,
    refId: idSchema,
    subject: z.string(),
    read: z.boolean(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'Notification' });
export type Notification = z.infer<typeof notificationSchema>;

export type ListNotificationsQuery = z.infer<typeof pageQuerySchema>;

export const notificationCursorSchema = z.object({
  sequenceNumber: z.string().regex(/^\d{1,18}$/),
});
export type NotificationCursor = z.infer<typeof notificationCursorSchema>;

export const markReadBodySchema = z.object({
  refId: idSchema
    .optional()
    .meta({ description: 'Marks only the notifications about this record' }),
});
export type MarkReadBody = z.infer<typeof markReadBodySchema>;

export const unreadCountSchema = z
  .object({ section: sectionSchema, count: z.int() })
  .meta({ id: 'UnreadCount' });
export type UnreadCount = z.infer<typeof unreadCountSchema>;

export const categoryUnreadCountSchema = z
  .object({ section: sectionSchema, category: notificationCategorySchema, count: z.int() })
  .meta({ id: 'CategoryUnreadCount' });
export type CategoryUnreadCount = z.infer<typeof categoryUnreadCountSchema>;

const channelsSchema = z.object({ isAlertEnabled: z.boolean(), isEmailEnabled: z.boolean() });

export const preferenceSchema = z
  .object({ category: notificationCategorySchema, ...channelsSchema.shape })
  .meta({ id: 'NotificationPreference' });
export type Preference = z.infer<typeof preferenceSchema>;

export const preferenceParamsSchema = z.object({ category: notificationCategorySchema });

export const updatePreferenceBodySchema = channelsSchema.partial();
export type UpdatePreferenceBody = z.infer<typeof updatePreferenceBodySchema>;
