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
    // A revoked parent, with two unread messages of which one was removed.
    await client.query(`
      insert into memberships (user_id, section, role, status, billing_account_id, revoked_at)
        select users.id, 'school', 'parent', 'revoked', billing_accounts.id, now() from users, billing_accounts;
      insert into threads (kind, section, owner_id, last_sequence_number, inbox_unread_count)
        select 'admin', 'school', id, 2, 2 from users;
      insert into messages (thread_id, sequence_number, sender_id, client_id, text, is_removed, sent_at)
        select id, number, owner_id, number, text, text = '', now()
        from threads, (values (1, 'Hello'), (2, '')) as message (number, text) where kind = 'admin';
      insert into notifications (id, user_id, kind, category, section, ref_id, subject, created_at)
        select gen_random_uuid(), id, 'announcement_published', 'announcements', section, id, 'Trip', now()
        from users, unnest('{school,city}'::section[]) as section;
    `);
    await migrateDatabase(databaseUrl);
  });

  afterAll(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });

  it('stops counting a removed message as unread', async () => {
    const { rows } = await client.query(
      `select inbox_unread_count from threads where kind = 'admin'`,
    );

    expect(rows).toEqual([{ inbox_unread_count: 1 }]);
  });

  it('keeps only the notifications that a revoked parent can open', async () => {
    const { rows } = await client.query('select section from notifications');

    expect(rows).toEqual([{ section: 'city' }]);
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
