import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { MIGRATIONS_DIRECTORY } from '../../src/paths.js';

describe('a database of release 0.1.0', () => {
  const RELEASED_MIGRATION_COUNT = 18;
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
    await client.query(`
      insert into users (email, display_name) values ('zoe@example.org', 'Zoë Novotná');
      insert into classes (name) values ('5Č');
      insert into billing_accounts (section, external_id, name) values ('school', 'S-1', 'Jiří Novotný');
      insert into properties (author_id, client_id, section, label, area, description)
        select id, 'first', 'office', 'Große Allee 1', 50, '' from users;
    `);
    await migrateDatabase(databaseUrl);
  });

  afterAll(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });

  it.each([
    ['users', { display_name: 'Zoë Novotná', folded_name: 'zoe novotna' }],
    ['classes', { name: '5Č', folded_name: '5c' }],
    ['billing_accounts', { name: 'Jiří Novotný', folded_name: 'jiri novotny' }],
    ['properties', { label: 'Große Allee 1', folded_label: 'grosse allee 1' }],
  ])('keeps its %s and makes them searchable', async (table, expectedRow) => {
    const { rows } = await client.query(`select * from ${table}`);

    expect(rows).toMatchObject([expectedRow]);
  });
});
