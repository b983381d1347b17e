import { domainToASCII } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { MIGRATIONS_DIRECTORY } from '../../src/paths.js';

const RELEASED_MIGRATION_COUNT = 19;
const DOMAINS = ['bäckerei.example', 'mail.grün-weiß.example', 'школа.example', '例え.example'];
const UNCHANGED_EMAILS = ['xn--a@example.org', 'a@xn--0.example', 'a@xn--99999999999.example'];
const STORED_EMAILS = [...DOMAINS.map(domain => `a@${domainToASCII(domain)}`), ...UNCHANGED_EMAILS];
const EXPECTED_EMAILS = [...DOMAINS.map(domain => `a@${domain}`), ...UNCHANGED_EMAILS];

let databaseUrl;
let client;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    count: RELEASED_MIGRATION_COUNT,
    log: () => undefined,
  });
  client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('insert into users (email) select unnest($1::text[])', [STORED_EMAILS]);
  await client.query(
    `insert into billing_accounts (section, external_id, name, contact_emails)
     values ('school', 'S-1', 'Mia', $1)`,
    [STORED_EMAILS],
  );
  await client.query('insert into users (display_name) values ($1), ($2)', ['\u200b', 'A\u200bB']);
  await migrateDatabase(databaseUrl);
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

it("converts users' punycode domains to Unicode", async () => {
  const { rows } = await client.query('select email from users where email is not null');

  expect(rows.map(row => row.email).sort()).toEqual(EXPECTED_EMAILS.toSorted());
});

it("converts a billing account's contact addresses and keeps their order", async () => {
  const { rows } = await client.query('select contact_emails from billing_accounts');

  expect(rows).toEqual([{ contact_emails: EXPECTED_EMAILS }]);
});

it('clears only a name without a visible character', async () => {
  const { rows } = await client.query(
    'select display_name from users where display_name is not null',
  );

  expect(rows).toEqual([{ display_name: 'A\u200bB' }]);
});
