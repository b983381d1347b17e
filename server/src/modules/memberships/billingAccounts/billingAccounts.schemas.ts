import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  billingSectionSchema,
  clientIdSchema,
  createLineSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  idSchema,
  searchSchema,
  sectionSchema,
} from '../../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../../common/versions.js';
import { MEMBERSHIP_LIMITS } from '../memberships.limits.js';

export const billingAccountSchema = z
  .object({
    id: idSchema,
    section: sectionSchema,
    externalId: z.string().meta({ description: "The id in the operator's own records" }),
    name: z.string(),
    classId: idSchema.nullable(),
    className: z.string().nullable(),
    propertyId: idSchema.nullable(),
    propertyLabel: z.string().nullable(),
    contactEmails: z.array(z.string()).meta({ description: 'Empty unless the caller is staff' }),
    billingAddress: z.string().nullable(),
    taxId: z.string().nullable(),
    leavingOn: dateSchema
      .nullable()
      .meta({ description: 'Its last day. An account with a future one is archived after it' }),
    isArchived: z.boolean(),
    transferReference: z.string().optional().meta({
      description:
        'The ISO 11649 reference for standing orders and for several invoices. Present in the detail',
    }),
    memberCount: z.int().meta({ description: 'Active members' }),
    version: versionSchema,
  })
  .meta({ id: 'BillingAccount' });
export type BillingAccount = z.infer<typeof billingAccountSchema>;

export const listBillingAccountsQuerySchema = z.object({
  ...pageQuerySchema.shape,
  section: sectionSchema,
  classId: idSchema.optional(),
  status: z.enum(['active', 'archived', 'all']).default('active'),
  search: searchSchema.optional(),
});
export type ListBillingAccountsQuery = z.infer<typeof listBillingAccountsQuerySchema>;

const billingAccountFieldsSchema = z.object({
  externalId: createLineSchema(MEMBERSHIP_LIMITS.externalIdMaxLength),
  name: createLineSchema(MEMBERSHIP_LIMITS.accountNameMaxLength),
  classId: idSchema.nullable().default(null),
  propertyId: idSchema.nullable().default(null),
  contactEmails: z
    .array(emailSchema)
    .max(MEMBERSHIP_LIMITS.contactEmailMaxCount)
    .overwrite(emails => [...new Set(emails)])
    .default([]),
  billingAddress: createTextSchema(MEMBERSHIP_LIMITS.billingAddressMaxLength)
    .nullish()
    .meta({ description: 'Printed on new documents. An update without it keeps the stored value' }),
  taxId: createLineSchema(MEMBERSHIP_LIMITS.taxIdMaxLength)
    .nullish()
    .meta({ description: 'Printed on new documents. An update without it keeps the stored value' }),
});
export type BillingAccountFields = z.infer<typeof billingAccountFieldsSchema>;

export const createBillingAccountBodySchema = billingAccountFieldsSchema.extend({
  clientId: clientIdSchema.optional(),
  section: sectionSchema.refine(
    section => billingSectionSchema.safeParse(section).success,
    `Expected one of ${billingSectionSchema.options.join(', ')}`,
  ),
});
export type CreateBillingAccountBody = z.infer<typeof createBillingAccountBodySchema>;

export const updateBillingAccountBodySchema = billingAccountFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateBillingAccountBody = z.infer<typeof updateBillingAccountBodySchema>;

export const archiveBillingAccountBodySchema = z.object({
  leavingOn: dateSchema.optional().meta({ description: 'Its last day. The default is today' }),
});

/** An account as a file describes it: its class is named, and may not exist yet. */
export type BillingAccountDraft = Pick<
  BillingAccount,
  'externalId' | 'name' | 'className' | 'contactEmails'
>;
