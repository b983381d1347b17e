import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { StartupError } from '../common/startup.js';
import { parseEnvironment } from '../config.js';
import type { Adapters } from '../dependencies.js';
import { ThreadPool } from '../threads/threadPool.js';
import { CmsDocumentSigner } from './cmsDocumentSigner.js';
import { DirectoryFileStorage } from './directoryFileStorage.js';
import type { DocumentSigner } from './documentSigner.js';
import type { FileStorage } from './fileStorage.js';
import { HttpPaymentProvider } from './httpPaymentProvider.js';
import type { PaymentProvider } from './paymentProvider.js';
import { parseSigningCredentials } from './signingCredentials.js';
import { DEFAULT_SMTP_CONNECTION_COUNT, SmtpMailer } from './smtpMailer.js';

const mailEnvironmentSchema = z.object({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_MAX_CONNECTIONS: z.coerce.number().int().min(2).default(DEFAULT_SMTP_CONNECTION_COUNT),
  MAIL_FROM: z.string(),
});

const paymentEnvironmentSchema = z.object({
  PAYMENT_PROVIDER_URL: z.url({ protocol: /^https?$/ }),
  PAYMENT_PROVIDER_API_KEY: z.string(),
  PAYMENT_WEBHOOK_SECRET: z
    .string()
    .regex(/^whsec_[A-Za-z0-9+/=]{32,}$/, 'Expected "whsec_" and at least 24 bytes in base64'),
});

const storageEnvironmentSchema = z.object({ FILE_STORAGE_DIRECTORY: z.string() });

const signingEnvironmentSchema = z.object({
  SIGNING_KEY_FILE: z.string('Required with SIGNING_CERTIFICATE_FILE'),
  SIGNING_CERTIFICATE_FILE: z.string('Required with SIGNING_KEY_FILE'),
});

function createFileStorage(environment: NodeJS.ProcessEnv): FileStorage {
  const { FILE_STORAGE_DIRECTORY } = parseEnvironment(storageEnvironmentSchema, environment);
  return new DirectoryFileStorage(FILE_STORAGE_DIRECTORY);
}

function createPaymentProvider(environment: NodeJS.ProcessEnv): PaymentProvider | null {
  if (environment.PAYMENT_PROVIDER_URL) {
    const settings = parseEnvironment(paymentEnvironmentSchema, environment);
    return new HttpPaymentProvider({
      baseUrl: settings.PAYMENT_PROVIDER_URL,
      apiKey: settings.PAYMENT_PROVIDER_API_KEY,
      webhookSecret: settings.PAYMENT_WEBHOOK_SECRET,
    });
  }
  if (!environment.BANK_IBAN) {
    throw new StartupError(
      'Invalid configuration: set PAYMENT_PROVIDER_URL, BANK_IBAN or both, so that invoices can be paid',
    );
  }
  return null;
}

function readConfiguredFile(settingName: string, path: string): string {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    throw new StartupError(`${settingName} "${path}" is not a readable file: ${String(error)}`);
  }
}

export function createDocumentSigner(environment: NodeJS.ProcessEnv): DocumentSigner | null {
  if (!environment.SIGNING_KEY_FILE && !environment.SIGNING_CERTIFICATE_FILE) {
    return null;
  }
  const settings = parseEnvironment(signingEnvironmentSchema, environment);
  const keyPem = readConfiguredFile('SIGNING_KEY_FILE', settings.SIGNING_KEY_FILE);
  const certificatePem = readConfiguredFile(
    'SIGNING_CERTIFICATE_FILE',
    settings.SIGNING_CERTIFICATE_FILE,
  );
  return new CmsDocumentSigner(parseSigningCredentials({ keyPem, certificatePem }));
}

export function createProductionAdapters(environment: NodeJS.ProcessEnv): Adapters {
  const { SMTP_URL, SMTP_MAX_CONNECTIONS, MAIL_FROM } = parseEnvironment(
    mailEnvironmentSchema,
    environment,
  );
  return {
    mailer: new SmtpMailer(SMTP_URL, MAIL_FROM, SMTP_MAX_CONNECTIONS),
    smsSender: null,
    paymentProvider: createPaymentProvider(environment),
    fileStorage: createFileStorage(environment),
    documentSigner: createDocumentSigner(environment),
    taskRunner: new ThreadPool(),
  };
}
