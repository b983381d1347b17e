import { beforeEach, describe, expect, it, vi } from 'vitest';
import { DELIVER_ANNOUNCEMENTS_JOB } from '../../src/modules/news/announcements.repository.js';
import { runConcurrently } from '../support/concurrency.js';
import { NEWS_TEXT, publishNewsItem } from '../support/news.js';
import { deliverQueuedEmails, listNotifications, runQueuedJobs } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import {
  createTaskList,
  db,
  factories,
  messageLog,
  pool,
  requestAs,
  runJob,
  services,
} from '../support/testServer.js';

let manager;

async function publishAnnouncement(overrides = {}, author = manager) {
  const response = await publishNewsItem(author, { kind: 'announcement', ...overrides }).expect(
    201,
  );
  return response.body;
}

/** Publishes an announcement, and runs the job that this enqueues. */
async function deliverAnnouncement(overrides = {}, author = manager) {
  const announcement = await publishAnnouncement(overrides, author);
  const task = createTaskList()[DELIVER_ANNOUNCEMENTS_JOB];
  await runQueuedJobs({ [DELIVER_ANNOUNCEMENTS_JOB]: task });
  return announcement;
}

function insertSchoolMembers(memberCount) {
  return pool.query(
    `WITH members AS (INSERT INTO users (display_name) SELECT 'Member' FROM generate_series(1, $1) RETURNING id)
     INSERT INTO memberships (user_id, section, role, status) SELECT id, 'school', 'member', 'active' FROM members`,
    [memberCount],
  );
}

async function countNotifications(announcement) {
  const { rows } = await pool.query(
    `SELECT count(*)::integer AS "rowCount", count(DISTINCT user_id)::integer AS "userCount"
     FROM notifications WHERE ref_id = $1`,
    [announcement.id],
  );
  return rows[0];
}

beforeEach(async () => {
  await db.deleteFrom('newsItems').execute();
  await db.deleteFrom('memberships').execute();
  manager = await factories.createManager();
});

describe('recipients', () => {
  it('responds before anyone is notified', async () => {
    const parent = await factories.createParent();

    await publishAnnouncement();

    expect(await listNotifications(parent)).toEqual([]);
  });

  it('notifies a parent of two children once', async () => {
    const parent = await factories.createParent();
    await factories.addChild({ parentId: parent.id });

    const { id, title } = await deliverAnnouncement();

    expect(await listNotifications(parent)).toMatchObject([
      { kind: 'announcement_published', section: 'school', refId: id, subject: title },
    ]);
  });

  it.each([{ status: 'pending' }, { status: 'revoked' }, { section: 'office' }])(
    'does not notify a user whose membership has %j',
    async membership => {
      const user = await factories.createUser();
      await factories.createMembership({ userId: user.id, role: 'member', ...membership });

      await deliverAnnouncement();

      expect(await listNotifications(user)).toEqual([]);
    },
  );

  it('does not notify the author', async () => {
    await deliverAnnouncement();

    expect(await listNotifications(manager)).toEqual([]);
  });

  it('notifies nobody of plain news', async () => {
    const parent = await factories.createParent();

    await deliverAnnouncement({ kind: 'news' });

    expect(await listNotifications(parent)).toEqual([]);
  });

  it('notifies a member of two sections of a city announcement once', async () => {
    const tenant = await factories.createTenant();
    await factories.addChild({ parentId: tenant.id });

    await deliverAnnouncement(
      { section: 'city' },
      await factories.createManager({ section: 'city' }),
    );

    expect(await listNotifications(tenant)).toMatchObject([{ section: 'city' }]);
  });

  it.each([
    ['a short text in full', 'Use the gym entrance.', 'Use the gym entrance.'],
    [
      'the start of a long text',
      '🚌'.repeat(1001),
      `${'🚌'.repeat(1000)}…\n\nOpen the Quadra app to read the rest.`,
    ],
  ])('emails %s', async (_description, body, expectedText) => {
    const parent = await factories.createParent();
    await deliverAnnouncement({ body });

    await deliverQueuedEmails();

    expect(messageLog.listMessages(parent.email)).toMatchObject([
      { subject: 'School announcement: Gym entrance only', text: expectedText },
    ]);
  });
});

describe('exactly once', () => {
  it('notifies once when the request is repeated concurrently', async () => {
    const parent = await factories.createParent();
    await runConcurrently(5, () => publishAnnouncement({ clientId: 'retry' }));

    await runJob(DELIVER_ANNOUNCEMENTS_JOB);

    expect(await listNotifications(parent)).toHaveLength(1);
  });

  it('notifies once when the request is repeated after the delivery', async () => {
    const parent = await factories.createParent();
    await deliverAnnouncement({ clientId: 'retry' });

    await deliverAnnouncement({ clientId: 'retry' });

    expect(await listNotifications(parent)).toHaveLength(1);
  });

  it('notifies each of 2,100 members once when three runs overlap', async () => {
    await insertSchoolMembers(2100);
    const announcement = await publishAnnouncement();

    await runConcurrently(3, () => runJob(DELIVER_ANNOUNCEMENTS_JOB));

    expect(await countNotifications(announcement)).toEqual({ rowCount: 2100, userCount: 2100 });
  });

  it('resumes after the second batch has failed', async () => {
    await insertSchoolMembers(1100);
    const announcement = await publishAnnouncement();
    vi.spyOn(services.pushService, 'publishEvents')
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('Connection terminated'));
    await expect(runJob(DELIVER_ANNOUNCEMENTS_JOB)).rejects.toThrow('Connection terminated');

    await runJob(DELIVER_ANNOUNCEMENTS_JOB);

    expect(await countNotifications(announcement)).toEqual({ rowCount: 1100, userCount: 1100 });
  });
});

describe('editing and removal', () => {
  it("deletes only the removed announcement's notifications", async () => {
    const parent = await factories.createParent();
    const keptAnnouncement = await deliverAnnouncement();
    const { id } = await deliverAnnouncement();

    await requestAs(manager).delete(`/news/${id}`).expect(204);

    expect(await listNotifications(parent)).toMatchObject([{ refId: keptAnnouncement.id }]);
  });

  it('leaves no notification when the removal overlaps the delivery', async () => {
    await insertSchoolMembers(2100);
    const announcement = await publishAnnouncement();

    await Promise.all([
      runJob(DELIVER_ANNOUNCEMENTS_JOB),
      requestAs(manager).delete(`/news/${announcement.id}`).expect(204),
    ]);

    expect(await countNotifications(announcement)).toEqual({ rowCount: 0, userCount: 0 });
  });

  it('shows a corrected title in the existing notification', async () => {
    const parent = await factories.createParent();
    const { id } = await deliverAnnouncement({ title: 'Gym entrnace only' });

    await requestAs(manager).put(`/news/${id}`).send(NEWS_TEXT).expect(200);

    expect(await listNotifications(parent)).toMatchObject([{ subject: 'Gym entrance only' }]);
  });

  it.each(['put', 'delete'])('makes open apps refetch without an alert after %s', async method => {
    const parent = await factories.createParent();
    const { id } = await deliverAnnouncement({ title: 'Gym entrnace only' });
    const client = requestAs(manager);

    const message = await capturePushMessage(parent, () =>
      client[method](`/news/${id}`).send(NEWS_TEXT),
    );

    expect(message).toEqual({ topics: ['news', 'notifications'], alerts: [] });
  });
});
