import { expect, it, onTestFinished } from 'vitest';
import { createDevConfig } from '../../dev/config.js';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { createProductionAdapters } from '../../src/adapters/productionAdapters.js';
import { parseConfig } from '../../src/config.js';
import { assertDatabaseReachable } from '../../src/database/connection.js';
import { assertDatabaseMigrated } from '../../src/database/migrationStatus.js';

it.each(['DATABASE_URL', 'CODE_HASH_KEY', 'TIME_ZONE', 'CURRENCY'])(
  'has no production default for %s',
  name => {
    expect(() => parseConfig({})).toThrow(name);
  },
);

it.each([
  ['CURRENCY', 'JPY'],
  ['CURRENCY', 'KWD'],
  ['CURRENCY', 'euro'],
  ['TIME_ZONE', 'Europe/Nowhere'],
  ['BANK_IBAN', 'DE89 3704 0044 0532 0130 01'],
  ['BANK_IBAN', 'DE89 3704 0044'],
  ['BANK_BIC', 'COBADE'],
  ['RETURN_URL_PREFIXES', 'https://app.example.org'],
])('rejects %s=%s', (name, value) => {
  expect(() => createDevConfig({ [name]: value })).toThrow(name);
});

it.each(['DE89 3704 0044 0532 0130 00', 'GB82WEST12345698765432'])('accepts BANK_IBAN=%s', iban => {
  expect(createDevConfig({ BANK_IBAN: iban }).BANK_IBAN).toBe(iban);
});

it('requires a payment provider or a bank account', () => {
  const environment = { SMTP_URL: 'smtp://127.0.0.1:2525', MAIL_FROM: 'quadra@example.org' };

  expect(() => createProductionAdapters(environment)).toThrow('PAYMENT_PROVIDER_URL, BANK_IBAN');
});

it('names DATABASE_URL when the connection fails', async () => {
  const databaseUrl = await createTemporaryDatabase();
  await dropDatabase(databaseUrl);

  await expect(assertDatabaseReachable(databaseUrl)).rejects.toThrow('DATABASE_URL');
});

it('rejects a database that has pending migrations', async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));

  await expect(assertDatabaseMigrated(databaseUrl)).rejects.toThrow(
    'Pending migrations: 0001_users',
  );
});
