import pg from 'pg';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { migrateToRelease } from '../support/releasedMigrations.js';

/** Each was submitted on 26 March at 09:00 UTC. The clocks in Berlin go forward on 28 March. */
const RELEASED_REQUESTS = [
  ['car_pass', { validFrom: '2027-03-27T10:00:00.000+01:00' }, '2027-03-27T09:00:00Z'],
  ['car_pass', { validFrom: '2027-03-27T10:00-23:30' }, '2027-03-28T09:30:00Z'],
  ['guest_pass', { date: '2027-03-29' }, '2027-03-28T22:00:00Z'],
  ['guest_pass', { date: '2027-03-26' }, '2027-03-26T10:00:00Z'],
  ['taxi', { pickupTime: '2027-03-26T18:00:00Z' }, '2027-03-26T18:00:00Z'],
  ['taxi', { pickupTime: null }, '2027-03-26T09:15:00Z'],
  ['cleaning', { date: '2027-03-28', slot: '10:00-12:00' }, '2027-03-28T10:00:00Z'],
  ['problem', { place: 'Kitchen' }, '2027-03-28T09:00:00Z'],
  ['certificate', {}, '2027-03-29T09:00:00Z'],
];

let databaseUrl;
let client;

beforeAll(async () => {
  databaseUrl = await createTemporaryDatabase();
  await migrateToRelease(databaseUrl, '0.1.1');
  client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(`insert into users (display_name) values ('Sofia Marin')`);
  await client.query(
    `insert into requests (user_id, client_id, section, type, fields, status, created_at, updated_at)
     select id, request::text, 'city', (request ->> 0)::request_type, request -> 1, 'done', '2027-03-26 09:00Z', now()
     from users, jsonb_array_elements($1) as request`,
    [JSON.stringify(RELEASED_REQUESTS)],
  );
  await client.query(`
    insert into request_events (request_id, kind, created_at)
    select id, kind::request_event_kind, step_time::timestamptz
    from requests, (
      values ('accepted', '2027-03-26 10:00Z'), ('started', '2027-03-26 11:00Z'), ('completed', '2027-03-26 12:00Z')
    ) as step (kind, step_time)
  `);
  await migrateDatabase(databaseUrl, { timeZone: 'Europe/Berlin' });
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

it.each(RELEASED_REQUESTS)('makes a %s with %j due at %s', async (type, fields, expectedDueAt) => {
  const { rows } = await client.query(
    'select due_at from requests where type = $1 and fields = $2',
    [type, fields],
  );

  expect(rows).toEqual([{ due_at: new Date(expectedDueAt) }]);
});

it.each([
  ['car_pass', '2027-03-26T10:00:00Z'],
  ['taxi', '2027-03-26T11:00:00Z'],
  ['problem', '2027-03-26T12:00:00Z'],
])('dates the fulfilment of a %s at %s', async (type, expectedTime) => {
  const { rows } = await client.query(
    'select distinct fulfilled_at from requests where type = $1',
    [type],
  );

  expect(rows).toEqual([{ fulfilled_at: new Date(expectedTime) }]);
});

it('makes a report searchable by its place', async () => {
  const { rows } = await client.query(
    `select type from requests where search_vector @@ create_search_query('kitchen')`,
  );

  expect(rows).toEqual([{ type: 'problem' }]);
});
