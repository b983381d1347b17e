import { describe, expect, it } from 'vitest';
import { listEmails, listNotificationKinds } from '../support/billing.js';
import { archiveAccount } from '../support/memberships.js';
import { publishNewsItem } from '../support/news.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

/** A class announcement to two parents, of whom `parent` has read it. */
async function createPartlyReadAnnouncement() {
  const group = await factories.createClassThread();
  const draft = { authorId: group.mentor.id, classIds: [group.schoolClass.id] };
  const { id } = await factories.createClassAnnouncement(draft);
  await requestAs(group.parent).post(`/news/${id}/read`).expect(204);
  return { ...group, id };
}

async function fetchReadership(user, id) {
  return (await requestAs(user).get(`/news/${id}/readership`).expect(200)).body;
}

async function deliverReminder(user, id) {
  await requestAs(user).post(`/news/${id}/remind`).expect(204);
  await runJob('deliver_announcements');
}

describe('the readership', () => {
  it('counts a repeated read once, and not the author', async () => {
    const { id, mentor, parent } = await createPartlyReadAnnouncement();

    await requestAs(parent).post(`/news/${id}/read`);
    await requestAs(mentor).post(`/news/${id}/read`);

    expect(await fetchReadership(mentor, id)).toMatchObject({ recipientCount: 2, readCount: 1 });
  });

  it('does not count a reader who has left', async () => {
    const { id, mentor, parent } = await createPartlyReadAnnouncement();

    await archiveAccount(parent);

    expect(await fetchReadership(mentor, id)).toMatchObject({ recipientCount: 1, readCount: 0 });
  });

  it('counts the students without a member', async () => {
    const { id, mentor, schoolClass } = await createPartlyReadAnnouncement();

    await factories.createBillingAccount({ classId: schoolClass.id });

    expect((await fetchReadership(mentor, id)).unreachedStudentCount).toBe(1);
  });

  it('covers an announcement to a whole section', async () => {
    const staff = await factories.createStaff({ section: 'office' });
    const tenant = await factories.createTenant({ section: 'office' });
    const { body } = await publishNewsItem(staff, { section: 'office', kind: 'announcement' });

    await requestAs(tenant).post(`/news/${body.id}/read`);

    expect((await fetchReadership(staff, body.id)).readCount).toBe(1);
  });

  it('returns 404 for an item of kind news', async () => {
    const { id } = await factories.createNewsItem();

    const response = await requestAs(await factories.createManager()).get(`/news/${id}/readership`);

    expect(response.status).toBe(404);
  });

  it('loses the reads of a deleted user', async () => {
    const { parent } = await createPartlyReadAnnouncement();

    await requestAs(parent).delete('/me').expect(204);

    const reads = db.selectFrom('announcementReads').selectAll().where('userId', '=', parent.id);
    expect(await reads.execute()).toEqual([]);
  });
});

describe('a reminder', () => {
  it('notifies only those who have not read the announcement', async () => {
    const { id, mentor, parent, otherParent } = await createPartlyReadAnnouncement();

    await deliverReminder(mentor, id);

    expect(await listNotificationKinds(otherParent)).toContain('announcement_reminder');
    expect(await listNotificationKinds(parent)).not.toContain('announcement_reminder');
  });

  it('is emailed with the text', async () => {
    const { id, mentor, otherParent, schoolClass } = await createPartlyReadAnnouncement();

    await deliverReminder(mentor, id);

    const emails = await listEmails(otherParent, `Announcement for ${schoolClass.name} (reminder)`);
    expect(emails).toMatchObject([{ text: expect.stringContaining('Bring boots.') }]);
  });

  // Midnight in Europe/Berlin is 23:00 UTC in winter.
  it.each([
    ['2027-01-08T22:59:00Z', 1],
    ['2027-01-08T23:00:00Z', 2],
  ])('that is repeated at %s has been sent %i times', async (time, expectedCount) => {
    const { id, mentor, otherParent } = await createPartlyReadAnnouncement();
    await deliverReminder(mentor, id);
    clock.setTime(time);

    await deliverReminder(mentor, id);

    const kinds = await listNotificationKinds(otherParent);
    expect(kinds.filter(kind => kind === 'announcement_reminder')).toHaveLength(expectedCount);
  });

  it('returns 409 while the announcement is being delivered', async () => {
    const { mentor, schoolClass } = await factories.createClassThread();
    const { body } = await publishNewsItem(mentor, {
      kind: 'announcement',
      classIds: [schoolClass.id],
    });

    const response = await requestAs(mentor).post(`/news/${body.id}/remind`);

    expect(response.body.code).toBe('delivery_in_progress');
  });
});
