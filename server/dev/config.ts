import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.js';

export const DEV_STORAGE_DIRECTORY = fileURLToPath(new URL('../.dev-files', import.meta.url));
export const DEV_SIGNING_DIRECTORY = fileURLToPath(new URL('.signing', import.meta.url));

/** Development values for the settings that production requires. */
export const DEV_ENVIRONMENT = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/quadra_dev',
  HOST: '127.0.0.1',
  TIME_ZONE: 'Europe/Berlin',
  CURRENCY: 'EUR',
  PHONE_COUNTRY: 'DE',
  OPERATOR_NAME: 'Linden District Services',
  OPERATOR_ADDRESS: '1 Campus Square, Linden District',
  // The checksum is correct, and no bank has this code.
  BANK_IBAN: 'DE36 0000 0000 0000 0000 00',
  BANK_BIC: 'TESTDEXX',
  CODE_HASH_KEY: 'development-only-code-hash-key-000',
};

export function createDevConfig(environment: NodeJS.ProcessEnv): Config {
  const previewPort = environment.PREVIEW_PORT ?? '8080';
  const devToolsUrl = `http://localhost:${environment.DEV_TOOLS_PORT ?? '3001'}`;
  return parseConfig({
    ...DEV_ENVIRONMENT,
    PRIVACY_POLICY_URL: `${devToolsUrl}/privacy-policy`,
    TERMS_URL: `${devToolsUrl}/terms`,
    RETURN_URL_PREFIXES: `quadra://,http://localhost:${previewPort}/,http://127.0.0.1:${previewPort}/`,
    ...environment,
  });
}
