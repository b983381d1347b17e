import * as z from 'zod';
import { requestCatalogSchema } from '../requests/creation/requestCatalog.js';
import { PUBLIC_LIMITS } from './publicLimits.js';
import { ERROR_REPORT_LIMITS } from './system.limits.js';

const limitsSchema = z.object(
  Object.fromEntries(Object.keys(PUBLIC_LIMITS).map(name => [name, z.int()])),
);

const bankAccountSchema = z.object({
  holder: z.string(),
  iban: z.string(),
  bic: z.string().nullable(),
});

export const publicConfigSchema = z
  .object({
    timeZone: z.string(),
    currency: z.string(),
    isPhoneSignInEnabled: z.boolean(),
    isOnlinePaymentEnabled: z.boolean(),
    bankAccount: bankAccountSchema.nullable(),
    privacyPolicyUrl: z.string().nullable(),
    termsUrl: z.string().nullable(),
    limits: limitsSchema,
    requests: requestCatalogSchema,
  })
  .meta({ id: 'Config' });
export type PublicConfig = z.infer<typeof publicConfigSchema>;

export const healthSchema = z.object({ status: z.literal('ok') });

// No field accepts free text, which could hold personal data.
const identifierSchema = z
  .string()
  .max(ERROR_REPORT_LIMITS.identifierMaxLength)
  .regex(/^[\w$.-]+$/);

const stackFrameSchema = z.object({
  functionName: identifierSchema,
  line: z.int32().nonnegative(),
  column: z.int32().nonnegative(),
});

export const errorReportSchema = z
  .object({
    source: z.enum(['render', 'query', 'action', 'rejection', 'uncaught']),
    errorName: identifierSchema,
    errorCode: identifierSchema.optional(),
    frames: z.array(stackFrameSchema).max(ERROR_REPORT_LIMITS.frameMaxCount),
    appVersion: identifierSchema,
    buildNumber: z.int32().nonnegative(),
    os: identifierSchema,
    osVersion: identifierSchema,
  })
  .meta({ id: 'ErrorReport' });
export type ErrorReport = z.infer<typeof errorReportSchema>;
