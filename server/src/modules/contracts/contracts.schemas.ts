import * as z from 'zod';
import { pageQuerySchema } from '../../common/pagination.js';
import {
  clientIdSchema,
  createLineSchema,
  dateSchema,
  idSchema,
  searchSchema,
  sectionSchema,
} from '../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../common/versions.js';
import { uploadUrlSchema } from '../files/files.schemas.js';
import { CONTRACT_LIMITS } from './contracts.limits.js';
import { rentalSectionSchema, rentedPropertySchema } from './properties.schemas.js';
import { rentSchema } from './rent/rent.schemas.js';

const contractStatusSchema = z
  .enum(['active', 'ended'])
  .meta({ id: 'ContractStatus', description: 'A contract is also active before its first day' });

export const contractSchema = z
  .object({
    id: idSchema,
    section: sectionSchema,
    membershipId: idSchema.nullable().meta({ description: "The caller's own, or null for staff" }),
    billingAccountId: idSchema,
    landlordName: z.string(),
    tenantName: z.string(),
    propertyId: idSchema.nullable(),
    property: rentedPropertySchema.nullable(),
    number: z.string(),
    startDate: dateSchema,
    endDate: dateSchema.meta({ description: 'The last day of the agreed term' }),
    terminationDate: dateSchema
      .nullable()
      .meta({ description: 'The day on which a manager ended it early' }),
    status: contractStatusSchema,
    rent: z.object(rentSchema.shape).nullable(),
    lastRentDate: dateSchema.nullable().meta({
      description:
        "The last day for which rent is owed: the contract's, or its tenant's leaving date. Null without rent",
    }),
    pdfUrl: z.string().meta({ description: 'Relative to the API' }),
    pdfName: z.string(),
    pdfByteCount: z.int(),
    pdfUploadUrl: z.string().meta({
      description:
        'The pdfUrl of the request that attached the PDF. It identifies the PDF, and cannot be downloaded',
    }),
    version: versionSchema,
  })
  .meta({ id: 'Contract' });
export type Contract = z.infer<typeof contractSchema>;

export const listContractsQuerySchema = pageQuerySchema.extend({
  scope: z.enum(['own', 'section']).default('own').meta({
    description: '"section" lists every contract of `section`, for its staff',
  }),
  section: sectionSchema.optional(),
  status: contractStatusSchema.optional(),
  billingAccountId: idSchema.optional(),
  propertyId: idSchema.optional(),
  from: dateSchema.optional().meta({ description: 'Omits contracts that end before this date' }),
  to: dateSchema.optional().meta({ description: 'Omits contracts that start after this date' }),
  endsBy: dateSchema.optional().meta({ description: 'Omits contracts that end after this date' }),
  search: searchSchema.optional().meta({ description: 'Part of a number, a tenant or an address' }),
});
export type ListContractsQuery = z.infer<typeof listContractsQuerySchema>;

export const contractCursorSchema = z.object({ lastActiveDate: dateSchema, id: idSchema });
export type ContractCursor = z.infer<typeof contractCursorSchema>;

const contractFieldsSchema = z.object({
  billingAccountId: idSchema,
  propertyId: idSchema.nullable().default(null),
  number: createLineSchema(CONTRACT_LIMITS.contractNumberMaxLength),
  startDate: dateSchema,
  endDate: dateSchema,
  pdfUrl: uploadUrlSchema.optional(),
});
/** `pdfUrl` has been parsed to a file id. Without it, an update keeps the current PDF. */
export type ContractFields = z.infer<typeof contractFieldsSchema>;

export const updateContractBodySchema = contractFieldsSchema.extend({
  version: expectedVersionSchema,
});
export type UpdateContractBody = z.infer<typeof updateContractBodySchema>;

export const createContractBodySchema = contractFieldsSchema.extend({
  section: rentalSectionSchema,
  clientId: clientIdSchema,
  pdfUrl: uploadUrlSchema,
});
export type CreateContractBody = z.infer<typeof createContractBodySchema>;
