import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { migrateDatabase } from '../../src/database/migrations.js';
import { migrateToRelease } from '../support/releasedMigrations.js';

describe('a database of release 0.1.0', () => {
  let databaseUrl;
  let client;

  beforeAll(async () => {
    databaseUrl = await createTemporaryDatabase();
    await migrateToRelease(databaseUrl, '0.1.0');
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
    // Invoices 1 and 2 are a class issue, 3 is a single invoice, 4 and 5 are one import each, and 6
    // has no source. Both files were uploaded before invoice 3 was issued.
    await client.query(`
      insert into invoices (billing_account_id, section, number, title, lines, amount, currency, issue_date, due_date, status)
        select id, 'school', number, 'Museum trip', '[{"qty": 1, "price": "5.00"}]', 5, 'EUR', '2027-01-08', '2027-01-15', 'unpaid'
        from billing_accounts, generate_series(1, 6) as number;
      insert into invoice_events (invoice_id, kind, actor_id, created_at)
        select invoices.id, 'issued', users.id, ('2027-01-08 ' || number || ':00')::timestamptz from invoices, users;
      insert into invoice_batches (issuer_id, client_id, invoice_ids)
        select users.id, number = '3', array_agg(invoices.id) from invoices, users where number <= '3' group by 1, 2;
      insert into imports (section, kind, status, file_name, omissions, preview, created_by, created_at, updated_at)
        select 'school', 'invoices', 'completed', file_name, '{}', '{}', id, '2027-01-08 02:30', completed_at::timestamptz
        from users, (values ('fees.csv', '2027-01-08 04:01'), ('lunch.csv', '2027-01-08 05:01')) as file (file_name, completed_at);
      insert into articles (topic, title, body, author_id, client_id, updated_at)
        select 'Library', 'Free Wi-Fi', 'Ask at the desk.', id, 'first', now() from users;
    `);
    await client.query(`
      insert into files (kind, status, name, byte_count, uploaded_by, created_at)
        select 'pdf', 'attached', name, 1, id, now() from users, unnest('{awaiting,withdrawn}'::text[]) as name;
      insert into documents (expert_id, sender_id, client_id, title, file_id, status, created_at, closed_at)
        select uploaded_by, uploaded_by, name, 'Jury terms', id, name::document_status, now(), case name when 'withdrawn' then now() end
        from files where name in ('awaiting', 'withdrawn');
      insert into signing_codes select id, 'hash', 'digest', now() from documents where is_awaiting;
    `);
    await client.query(`
      insert into payments (reference, method, status, amount, currency, description, created_by, created_at)
        select 'PAY-1', 'online', 'expired', 5, 'EUR', 'Museum trip', id, now() from users;
      insert into checkouts (payment_id, return_url, expires_at) select id, 'quadra://invoices', now() from payments;
    `);
    // A second parent, who has read the notification of an announcement.
    await client.query(`
      with parent as (
        insert into users (email) values ('jan@example.org') returning id
      ), membership as (
        insert into memberships (user_id, section, role, status, billing_account_id)
        select parent.id, 'school', 'parent', 'active', billing_accounts.id from parent, billing_accounts
        where external_id = 'S-1'
      ), item as (
        insert into news_items (section, kind, title, body, author_id, client_id, published_at)
        select 'school', 'announcement', 'Fair', 'On Friday', id, 'first', now() from parent returning id
      )
      insert into notifications (id, user_id, kind, category, section, ref_id, subject, read, created_at)
      select gen_random_uuid(), parent.id, 'announcement_published', 'announcements', 'school', item.id, 'Fair', true, now()
      from parent, item
    `);
    await client.query(`
      insert into notifications (id, user_id, kind, category, section, ref_id, subject, created_at)
      select gen_random_uuid(), users.id, 'invoices_issued', 'billing', 'school', invoices.id, '2 invoices', now()
      from users, invoices where email = 'jan@example.org' and number = '1'
    `);
    await client.query(`
      insert into rooms (name, capacity, open_from, open_to) values ('Kepler', 8, '09:00', '17:00');
      insert into bookings (room_id, user_id, membership_id, starts_at, ends_at)
        select rooms.id, user_id, memberships.id, '2027-01-08 10:00Z', '2027-01-08 11:00Z' from rooms, memberships limit 1;
    `);
    await client.query(`
      with account as (
        insert into billing_accounts (section, external_id, name) values ('office', 'O-1', 'Kestrel Optics') returning id
      ), file as (
        insert into files (kind, status, name, byte_count, uploaded_by, created_at)
        select 'pdf', 'attached', 'lease', 1, author_id, now() from properties returning id, uploaded_by
      )
      insert into contracts (section, billing_account_id, number, start_date, end_date, file_id, author_id, client_id)
      select 'office', account.id, 'OL-1', '2026-01-01', '2028-12-31', file.id, uploaded_by, 'first' from account, file
    `);
    await migrateDatabase(databaseUrl, { timeZone: 'Europe/Berlin' });
  });

  afterAll(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });

  it('gives an existing account the number of its transfer reference', async () => {
    const { rows } = await client.query(
      `select account_number from billing_accounts where external_id = 'S-1'`,
    );

    expect(String(rows[0].account_number)).toMatch(/^\d{8}$/);
  });

  it('stops counting a removed message as unread', async () => {
    const { rows } = await client.query(
      `select inbox_unread_count from threads where kind = 'admin'`,
    );

    expect(rows).toEqual([{ inbox_unread_count: 1 }]);
  });

  it('keeps only the notifications that a revoked parent can open', async () => {
    const { rows } = await client.query(`select section from notifications where subject = 'Trip'`);

    expect(rows).toEqual([{ section: 'city' }]);
  });

  it('gives a billing notification its accounts', async () => {
    const { rows } = await client.query(`
      select external_id from notifications
      join billing_accounts on billing_accounts.id = any(billing_account_ids)
    `);

    expect(rows).toEqual([{ external_id: 'S-1' }]);
  });

  it('makes only its active parent a payer', async () => {
    const { rows } = await client.query('select status from memberships where is_payer');

    expect(rows).toEqual([{ status: 'active' }]);
  });

  it('counts an announcement as read by those who had read its notification', async () => {
    const { rows } = await client.query(
      'select email from announcement_reads join users on users.id = user_id',
    );

    expect(rows).toEqual([{ email: 'jan@example.org' }]);
  });

  it('keeps its documents, and their signing codes as delivered', async () => {
    const { rows } = await client.query(`
      select status, withdrawal_reason, is_delivered
      from documents left join signing_codes on document_id = id order by status
    `);

    expect(rows).toEqual([
      { status: 'awaiting', withdrawal_reason: null, is_delivered: true },
      { status: 'withdrawn', withdrawal_reason: null, is_delivered: null },
    ]);
  });

  it('keeps a booking, outside any series', async () => {
    const { rows } = await client.query('select status, series_id from bookings');

    expect(rows).toEqual([{ status: 'active', series_id: null }]);
  });

  it('schedules no email about its unread messages', async () => {
    const { rows } = await client.query('select * from thread_email_states');

    expect(rows).toEqual([]);
  });

  it('gives its threads the numbers that tell guests apart', async () => {
    const { rows } = await client.query('select serial_number from threads order by 1');

    expect(rows).toEqual([{ serial_number: 1 }, { serial_number: 2 }]);
  });

  it('keeps a contract, with no rent to issue', async () => {
    const { rows } = await client.query('select number, rent from contracts');

    expect(rows).toEqual([{ number: 'OL-1', rent: null }]);
  });

  it('keeps an unreconciled checkout due for reconciliation', async () => {
    const { rows } = await client.query('select next_check_at <= now() as is_due from checkouts');

    expect(rows).toEqual([{ is_due: true }]);
  });

  it('groups its invoices by class issue and by import', async () => {
    const { rows } = await client.query(`
      select kind, name, array_agg(number order by number) as numbers
      from invoices left join invoice_batches on invoice_batches.id = batch_id
      group by invoice_batches.id order by numbers
    `);

    expect(rows).toEqual([
      { kind: 'class', name: null, numbers: ['1', '2'] },
      { kind: 'account', name: null, numbers: ['3'] },
      { kind: 'import', name: 'fees.csv', numbers: ['4'] },
      { kind: 'import', name: 'lunch.csv', numbers: ['5'] },
      { kind: null, name: null, numbers: ['6'] },
    ]);
  });

  it.each([
    ['articles', 'search_vector', 'wifi', { title: 'Free Wi-Fi', version: 1 }],
    ['invoice_titles', 'title_vector', 'trip museum', { title: 'Museum trip' }],
    ['users', 'search_vector', 'novotna zoe', { display_name: 'Zoë Novotná' }],
    ['users', 'display_name_vector', 'novotna zoe', { display_name: 'Zoë Novotná' }],
    ['classes', 'name_vector', '5c', { name: '5Č' }],
    ['billing_accounts', 'name_vector', 'novotny jiri', { name: 'Jiří Novotný' }],
    ['properties', 'label_vector', 'grosse allee 1', { label: 'Große Allee 1' }],
  ])('keeps its %s and makes them searchable', async (table, column, search, expectedRow) => {
    const { rows } = await client.query(
      `select * from ${table} where ${column} @@ create_search_query($1)`,
      [search],
    );

    expect(rows).toMatchObject([expectedRow]);
  });
});
