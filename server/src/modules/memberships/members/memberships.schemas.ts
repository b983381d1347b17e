import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  createLineSchema,
  idSchema,
  searchSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { membershipSchema } from '../../users/users.schemas.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';

const CODE_INPUT_MAX_LENGTH = 100;

export const memberSchema = z
  .object({
    ...membershipSchema.shape,
    displayName: z.string().nullable(),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    invitedEmail: z
      .string()
      .nullable()
      .meta({ description: 'The address that the invitation was sent to' }),
    createdAt: timestampSchema,
    approvedAt: timestampSchema.nullable(),
    approverName: z.string().nullable(),
    canReview: z.boolean().meta({ description: 'The caller can approve or reject it now' }),
    canRevoke: z.boolean().meta({ description: 'The caller can revoke it now' }),
  })
  .meta({ id: 'Member', description: 'A membership with its user, as staff see it' });
export type Member = z.infer<typeof memberSchema>;

export const memberTotalsSchema = z
  .object({ pendingCount: z.int(), activeCount: z.int() })
  .meta({ id: 'MemberTotals' });
export type MemberTotals = z.infer<typeof memberTotalsSchema>;

export const sectionQuerySchema = z.object({ section: sectionSchema });

export const listMembersQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema,
  status: z.enum(['pending', 'active']).optional().meta({ description: 'Both when omitted' }),
  billingAccountId: idSchema.optional(),
  group: z
    .literal('mentors')
    .optional()
    .meta({ description: 'mentors: role "member" with no billing account' }),
  search: searchSchema.optional(),
});
export type ListMembersQuery = z.infer<typeof listMembersQuerySchema>;

export const memberCursorSchema = z.object({ createdAt: timestampSchema, id: idSchema });
export type MemberCursor = z.infer<typeof memberCursorSchema>;

export const linkMembershipBodySchema = z.object({
  code: createLineSchema(CODE_INPUT_MAX_LENGTH).meta({
    description: 'An invitation code. Case, spaces and hyphens are ignored',
  }),
});

export const reviewMembershipsBodySchema = z.object({
  membershipIds: z.array(idSchema).min(1).max(MEMBERSHIP_LIMITS.membershipReviewMaxCount),
});

export const billingAccessBodySchema = membershipSchema.pick({ canViewBilling: true });
