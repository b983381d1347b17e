import * as z from 'zod';
import { PUSH_LIMITS } from './notifications.limits.js';
import { notificationSchema, type PushTopic } from './notifications.schemas.js';
import type { PushAudience } from './pushAudiences.js';

export type PushEvent = { userId: string; topic: PushTopic; notificationId: string | null };

export type PushRecipient = { userId: string; audiences: PushAudience[] };

export const pollQuerySchema = z.object({
  // The text of a PostgreSQL snapshot: "xmin:xmax:ids of the transactions in progress".
  cursor: z
    .string()
    .regex(/^[1-9]\d{0,17}:[1-9]\d{0,17}:([1-9]\d{0,17}(,[1-9]\d{0,17})*)?$/)
    .optional()
    .meta({ description: 'From the previous response. Without it, the poll returns at once' }),
  waitSeconds: z.coerce
    .number()
    .int()
    .min(0)
    .max(PUSH_LIMITS.waitMaxSeconds)
    .default(PUSH_LIMITS.waitMaxSeconds),
});
export type PollQuery = z.infer<typeof pollQuerySchema>;

const pushMessageSchema = z
  .object({
    topics: z.array(z.string()).meta({ description: 'The resources to refetch' }),
    alerts: z
      .array(notificationSchema)
      .meta({ description: 'The notifications to show on the phone, oldest first' }),
  })
  .meta({ id: 'PushMessage' });
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pollResultSchema = z
  .object({
    cursor: z.string(),
    message: pushMessageSchema.optional(),
  })
  .meta({ id: 'PollResult' });
export type PollResult = z.infer<typeof pollResultSchema>;
