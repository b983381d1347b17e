import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  clientIdSchema,
  emailSchema,
  idSchema,
  searchSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { membershipRoleSchema, membershipSchema } from '../../users/users.schemas.js';

export const invitationSchema = z
  .object({
    id: idSchema,
    code: z.string().meta({ example: 'K7M2Q-X9RTW' }),
    section: sectionSchema,
    role: membershipRoleSchema,
    status: z.enum(['open', 'used', 'withdrawn', 'expired']),
    billingAccountId: idSchema.nullable(),
    billingAccountName: z.string().nullable(),
    className: z.string().nullable(),
    canViewBilling: membershipSchema.shape.canViewBilling,
    email: z.string().nullable().meta({ description: 'The address that it was last sent to' }),
    inviterName: z.string().nullable(),
    createdAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'Invitation' });
export type Invitation = z.infer<typeof invitationSchema>;

const invitationRoleSchema = z
  .object({ role: membershipRoleSchema, hasBillingAccount: z.boolean() })
  .meta({ id: 'InvitationRole' });
export type InvitationRole = z.infer<typeof invitationRoleSchema>;

export const invitationOptionsSchema = z
  .object({ roles: z.array(invitationRoleSchema) })
  .meta({ id: 'InvitationOptions' });
export type InvitationOptions = z.infer<typeof invitationOptionsSchema>;

export const listInvitationsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema,
  billingAccountId: idSchema.optional(),
  search: searchSchema.optional(),
});
export type ListInvitationsQuery = z.infer<typeof listInvitationsQuerySchema>;

export const invitationCursorSchema = z.object({ expiresAt: timestampSchema, id: idSchema });
export type InvitationCursor = z.infer<typeof invitationCursorSchema>;

export const createInvitationBodySchema = z.object({
  clientId: clientIdSchema.optional(),
  section: sectionSchema,
  role: membershipRoleSchema,
  billingAccountId: idSchema.optional(),
  canViewBilling: membershipSchema.shape.canViewBilling.default(true),
  email: emailSchema.optional().meta({ description: 'The code is sent to this address' }),
});
export type CreateInvitationBody = z.infer<typeof createInvitationBodySchema>;

export const sendInvitationBodySchema = z.object({ email: emailSchema });

/** One of a billing account's contact emails, in lowercase. */
export type AccountContact = { billingAccountId: string; email: string };
