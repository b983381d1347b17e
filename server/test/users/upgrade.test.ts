import { domainToASCII } from 'node:url';
import pg from 'pg';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { migrateToRelease } from '../support/releasedMigrations.js';
import { createAppWith, dependencies, requestAs } from '../support/testServer.js';

const DOMAINS = ['bäckerei.example', 'mail.grün-weiß.example', 'школа.example', '例え.example'];
const UNCHANGED_EMAILS = ['xn--a@example.org', 'a@xn--0.example', 'a@xn--99999999999.example'];
const STORED_EMAILS = [...DOMAINS.map(domain => `a@${domainToASCII(domain)}`), ...UNCHANGED_EMAILS];
const EXPECTED_EMAILS = [...DOMAINS.map(domain => `a@${domain}`), ...UNCHANGED_EMAILS];

let databaseUrl;
let client;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  await migrateToRelease(databaseUrl, '0.1.1');
  client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query('insert into users (email) select unnest($1::text[])', [STORED_EMAILS]);
  await client.query(
    `insert into billing_accounts (section, external_id, name, contact_emails)
     values ('school', 'S-1', 'Mia', $1)`,
    [STORED_EMAILS],
  );
  await client.query('insert into users (display_name) values ($1), ($2)', ['\u200b', 'A\u200bB']);
  await client.query(
    `insert into access_tokens (token_hash, user_id, last_used_at)
     select sha256(token::bytea), id, '2027-01-07' from users, unnest('{first,second}'::text[]) as token
     where email = $1`,
    [STORED_EMAILS[0]],
  );
  await client.query(
    `insert into listings (expert_id, title, field, description, client_id, created_at, updated_at)
     select id, 'Patent advice', 'Law', 'A first search.', 'first', now(), now() from users limit 1`,
  );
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

it('keeps sessions signed in, and lists them without a name', async () => {
  const connection = connectDatabase(databaseUrl, dependencies.logger);
  onTestFinished(() => connection.pool.end());

  const response = await requestAs({ accessToken: 'first' }, createAppWith(connection)).get(
    '/auth/sessions',
  );

  expect(response.body.items).toMatchObject([
    { isCurrent: true, deviceName: null, createdAt: null },
    { isCurrent: false, deviceName: null, createdAt: null },
  ]);
});

it('keeps a listing active', async () => {
  const { rows } = await client.query('select status, taken_down_at from listings');

  expect(rows).toEqual([{ status: 'active', taken_down_at: null }]);
});
