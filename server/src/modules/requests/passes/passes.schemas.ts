import * as z from 'zod';
import { pageQuerySchema } from '../../../common/pagination.js';
import {
  createLineSchema,
  idSchema,
  searchSchema,
  sectionSchema,
  timestampSchema,
} from '../../../common/schemas.js';
import { normalizeIdentifier } from '../creation/requestFields.schemas.js';
import { REQUEST_LIMITS } from '../requests.limits.js';

export const passSchema = z.object({
  id: idSchema,
  requestId: idSchema,
  kind: z.enum(['car', 'guest']),
  plate: z.string().nullable(),
  guestName: z.string().nullable(),
  validFrom: timestampSchema,
  validTo: timestampSchema.meta({ description: 'Exclusive' }),
  code: z.string(),
  isRevoked: z.boolean(),
  checkedInAt: timestampSchema.nullable(),
});
export type Pass = z.infer<typeof passSchema>;

export type ListPassesQuery = z.infer<typeof pageQuerySchema>;

export const passCursorSchema = passSchema.pick({ validTo: true, id: true });
export type PassCursor = z.infer<typeof passCursorSchema>;

const workSectionSchema = sectionSchema
  .optional()
  .meta({ description: 'By default, every section in which the caller works' });

export const verifyPassBodySchema = z.object({
  codeOrPlate: searchSchema.overwrite(normalizeIdentifier),
  section: workSectionSchema,
});
export type VerifyPassBody = z.infer<typeof verifyPassBodySchema>;

export const gatePassSchema = z.object({
  ...passSchema.shape,
  section: sectionSchema,
  authorName: z.string().nullable(),
  billingAccountName: z.string().nullable(),
});
export type GatePass = z.infer<typeof gatePassSchema>;

export const expectedPassesQuerySchema = pageQuerySchema.extend({ section: workSectionSchema });

export const searchPassesBodySchema = z.object({
  search: searchSchema,
  section: workSectionSchema,
});

export type GateQuery = z.infer<typeof expectedPassesQuerySchema> & { search?: string };

export const gateCursorSchema = z.object({
  isCheckedIn: z.boolean(),
  validFrom: timestampSchema,
  visitor: createLineSchema(REQUEST_LIMITS.guestNameMaxLength),
  id: idSchema,
});
export type GateCursor = z.infer<typeof gateCursorSchema>;

export const passVerificationSchema = z
  .object({
    status: z.enum(['valid', 'not_yet_valid', 'expired', 'revoked', 'unknown']),
    pass: gatePassSchema.nullable(),
  })
  .meta({ id: 'PassVerification' });
export type PassVerification = z.infer<typeof passVerificationSchema>;
