import * as z from 'zod';
import { LIMITS } from '../../common/limits.js';
import {
  createLineSchema,
  idSchema,
  sectionSchema,
  timestampSchema,
} from '../../common/schemas.js';

export const membershipRoleSchema = z
  .enum(['member', 'parent', 'staff', 'manager', 'executor'])
  .meta({ id: 'MembershipRole' });

export const membershipSchema = z
  .object({
    id: idSchema,
    userId: idSchema,
    section: sectionSchema,
    role: membershipRoleSchema,
    status: z.enum(['pending', 'active', 'revoked']),
    isRejected: z.boolean().meta({ description: 'Staff revoked it while it was pending' }),
    billingAccountId: idSchema.nullable(),
    billingAccountName: z.string().nullable(),
    isAccountArchived: z
      .boolean()
      .meta({ description: 'The account has left. The membership then grants only its billing' }),
    canViewBilling: z
      .boolean()
      .meta({ description: "The member sees the account's invoices, statement and contracts" }),
    unitId: idSchema.nullable().meta({ description: "The billing account's property" }),
    classId: idSchema.nullable(),
    className: z.string().nullable(),
  })
  .meta({ id: 'Membership' });
export type Membership = z.infer<typeof membershipSchema>;

export const userSchema = z
  .object({
    id: idSchema,
    displayName: z.string().nullable().meta({ description: 'Null until the user enters a name' }),
    email: z.string().nullable(),
    phone: z.string().nullable(),
    roles: z.array(z.string()),
    createdAt: timestampSchema,
    memberships: z.array(membershipSchema),
  })
  .meta({ id: 'User' });
export type User = z.infer<typeof userSchema>;

export const updateProfileBodySchema = z.object({
  displayName: createLineSchema(LIMITS.displayNameMaxLength),
});
export type UpdateProfileBody = z.infer<typeof updateProfileBodySchema>;

/** A lowercase email address or an E.164 phone number. */
export type Contact = { kind: 'email' | 'phone'; value: string };
