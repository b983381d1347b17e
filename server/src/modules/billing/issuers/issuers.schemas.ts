import { friendlyFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import * as z from 'zod';
import {
  billingSectionSchema,
  createLineSchema,
  createTextSchema,
} from '../../../common/schemas.js';
import { expectedVersionSchema, versionSchema } from '../../../common/versions.js';
import { MEMBERSHIP_LIMITS } from '../../memberships/memberships.limits.js';
import { BILLING_LIMITS } from '../billing.limits.js';

/** Returns `iban` in capitals and in groups of four characters. */
export function formatIban(iban: string): string {
  return friendlyFormatIBAN(iban) ?? iban;
}

const bankCodeSchema = z.string().overwrite(text => text.replace(/\s/g, '').toUpperCase());

const ibanSchema = bankCodeSchema
  .refine(isValidIBAN, {
    message: 'Expected an IBAN with a correct length and checksum',
    params: { code: 'invalid_iban' },
    abort: true,
  })
  .overwrite(formatIban);

const bicSchema = bankCodeSchema.refine(isValidBIC, {
  message: 'Expected a BIC of 8 or 11 characters',
  params: { code: 'invalid_bic' },
});

export const issuerSchema = z
  .object({
    name: z.string().meta({ description: 'Also the holder of the bank account' }),
    address: z.string(),
    taxId: z.string().nullable(),
    iban: z.string().nullable(),
    bic: z.string().nullable(),
    footer: z.string().nullable().meta({ description: 'Printed at the end of each document' }),
    version: versionSchema,
  })
  .meta({ id: 'Issuer' });
export type Issuer = z.infer<typeof issuerSchema>;

export const issuerParamsSchema = z.object({ section: billingSectionSchema });

export const updateIssuerBodySchema = z.object({
  name: createLineSchema(BILLING_LIMITS.issuerNameMaxLength),
  address: createTextSchema(MEMBERSHIP_LIMITS.billingAddressMaxLength),
  taxId: createLineSchema(MEMBERSHIP_LIMITS.taxIdMaxLength).nullable().default(null),
  iban: ibanSchema
    .nullable()
    .default(null)
    .meta({ description: 'Required when the server has no payment provider' }),
  bic: bicSchema.nullable().default(null),
  footer: createTextSchema(BILLING_LIMITS.issuerFooterMaxLength).nullable().default(null),
  version: expectedVersionSchema,
});
export type UpdateIssuerBody = z.infer<typeof updateIssuerBodySchema>;
