import { existsSync } from 'node:fs';
import { electronicFormatIBAN, isValidBIC, isValidIBAN } from 'ibantools';
import { getCountries } from 'libphonenumber-js/max';
import * as z from 'zod';
import { StartupError } from './common/startup.js';
import { ENVIRONMENT_FILE } from './paths.js';

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

function isTwoDecimalCurrency(currency: string): boolean {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    return false;
  }
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits === 2;
}

function isIban(iban: string): boolean {
  return isValidIBAN(electronicFormatIBAN(iban) ?? '');
}

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TIME_ZONE: z.string().refine(isTimeZone, 'Expected an IANA time zone'),
  CURRENCY: z
    .string()
    .refine(isTwoDecimalCurrency, 'Expected an ISO 4217 currency with two decimal places'),
  PHONE_COUNTRY: z.enum(getCountries()).optional(),
  OPERATOR_NAME: z.string(),
  OPERATOR_ADDRESS: z.string(),
  PRIVACY_POLICY_URL: z.url({ protocol: /^https?$/ }).optional(),
  TERMS_URL: z.url({ protocol: /^https?$/ }).optional(),
  CODE_HASH_KEY: z.string().min(32),
  RETURN_URL_PREFIXES: z
    .string()
    .default('quadra://')
    .transform(prefixes => prefixes.split(','))
    // Without the slash, "https://app.example" would also match "https://app.example.other.test".
    .pipe(z.array(z.string().trim().endsWith('/'))),
  BANK_IBAN: z
    .string()
    .refine(isIban, 'Expected an IBAN with a correct length and checksum')
    .optional(),
  BANK_BIC: z.string().refine(isValidBIC, 'Expected a BIC of 8 or 11 characters').optional(),
});

export type Config = z.infer<typeof environmentSchema>;

export const migrationEnvironmentSchema = environmentSchema
  .pick({ DATABASE_URL: true, TIME_ZONE: true })
  .partial({ TIME_ZONE: true });
export const databaseEnvironmentSchema = environmentSchema.pick({ DATABASE_URL: true });
export const restoreEnvironmentSchema = environmentSchema.pick({
  DATABASE_URL: true,
  TIME_ZONE: true,
});

/** Returns the process environment, completed by `server/.env`. An empty value counts as unset. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(ENVIRONMENT_FILE)) {
    process.loadEnvFile(ENVIRONMENT_FILE);
  }
  return Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
}

export function parseEnvironment<Output>(
  schema: z.ZodType<Output>,
  environment: NodeJS.ProcessEnv,
): Output {
  const result = schema.safeParse(environment);
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new StartupError(`Invalid configuration:\n${lines.join('\n')}`);
  }
  return result.data;
}

export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}
