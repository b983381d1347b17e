import * as z from 'zod';
import { LIMITS } from '../../../common/limits.js';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  createLineSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';

export const rejectedAddressSchema = z
  .object({
    email: z.string(),
    rejectedAt: timestampSchema,
    memberName: z
      .string()
      .nullable()
      .meta({ description: 'Null unless a member signs in with it' }),
    billingAccountId: idSchema.nullable(),
    billingAccountName: z.string().nullable(),
    invitationId: idSchema
      .nullable()
      .meta({ description: 'An open invitation that was sent to it' }),
  })
  .meta({ id: 'RejectedAddress' });
export type RejectedAddress = z.infer<typeof rejectedAddressSchema>;

export const listRejectedAddressesQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema,
  billingAccountId: idSchema.optional(),
  invitationId: idSchema.optional(),
});
export type ListRejectedAddressesQuery = z.infer<typeof listRejectedAddressesQuerySchema>;

export const addressCursorSchema = z.object({ email: createLineSchema(LIMITS.emailMaxLength) });
export type AddressCursor = z.infer<typeof addressCursorSchema>;
