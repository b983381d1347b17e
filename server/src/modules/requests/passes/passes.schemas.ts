import * as z from 'zod';
import type { pageQuerySchema } from '../../../common/pagination.js';
import { idSchema, searchSchema, sectionSchema, timestampSchema } from '../../../common/schemas.js';
import { normalizeIdentifier } from '../creation/requestFields.schemas.js';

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
});
export type Pass = z.infer<typeof passSchema>;

export type ListPassesQuery = z.infer<typeof pageQuerySchema>;

export const passCursorSchema = passSchema.pick({ validTo: true, id: true });
export type PassCursor = z.infer<typeof passCursorSchema>;

export const verifyPassBodySchema = z.object({
  codeOrPlate: searchSchema.overwrite(normalizeIdentifier),
  section: sectionSchema
    .optional()
    .meta({ description: 'By default, every section in which the caller works' }),
});
export type VerifyPassBody = z.infer<typeof verifyPassBodySchema>;

export const passVerificationSchema = z
  .object({
    status: z.enum(['valid', 'not_yet_valid', 'expired', 'revoked', 'unknown']),
    pass: z
      .object({
        ...passSchema.shape,
        section: sectionSchema,
        authorName: z.string().nullable(),
        billingAccountName: z.string().nullable(),
      })
      .nullable(),
  })
  .meta({ id: 'PassVerification' });
export type PassVerification = z.infer<typeof passVerificationSchema>;
