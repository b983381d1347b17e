import * as z from 'zod';
import { LIMITS } from '../../common/limits.js';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  billingSectionSchema,
  createTextSchema,
  idSchema,
  searchSchema,
} from '../../common/schemas.js';
import { membershipSummarySchema } from './threads.schemas.js';

const senderRoleSchema = z.enum(['staff', 'mentor']).default('staff').meta({
  description:
    '"staff" writes from the shared inbox of the section. "mentor" writes privately, to the students and parents of the classes of the caller',
});

export const threadRecipientSchema = z
  .object({
    id: idSchema.meta({ description: 'A user id' }),
    name: z.string(),
    memberships: z
      .array(membershipSummarySchema)
      .meta({ description: "For a mentor, only those in the mentor's classes" }),
  })
  .meta({ id: 'ThreadRecipient' });
export type ThreadRecipient = z.infer<typeof threadRecipientSchema>;

export const recipientsQuerySchema = pageQuerySchema.extend({
  section: billingSectionSchema,
  senderRole: senderRoleSchema,
  billingAccountId: idSchema.optional(),
  search: searchSchema
    .optional()
    .meta({ description: 'Matches the names of the user, the billing account and its class' }),
});
export type RecipientsQuery = z.infer<typeof recipientsQuerySchema>;

export const recipientCursorSchema = z.object({
  name: createTextSchema(LIMITS.displayNameMaxLength, 0),
  id: idSchema,
});
export type RecipientCursor = z.infer<typeof recipientCursorSchema>;

export const startThreadBodySchema = z.object({
  userId: idSchema,
  section: z.enum([...billingSectionSchema.options, 'city']),
  senderRole: senderRoleSchema,
});
export type StartThreadBody = z.infer<typeof startThreadBodySchema>;
