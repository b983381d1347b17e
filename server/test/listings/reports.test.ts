import { describe, expect, it } from 'vitest';
import { listNotifications } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { clock, factories, requestAs } from '../support/testServer.js';

function postAction(user, listing, action, body?) {
  return requestAs(user).post(`/listings/${listing.id}/${action}`).send(body);
}

async function createReportedListing(overrides = {}) {
  const { expert, listing } = await factories.createExpertWithListing(overrides);
  const manager = await factories.createManager({ section: 'expert' });
  const reporter = await factories.createUser();
  await postAction(reporter, listing, 'report', { reason: 'spam' }).expect(204);
  return { expert, listing, manager, reporter };
}

async function createTakenDownListing(overrides = {}) {
  const scenario = await createReportedListing(overrides);
  await postAction(scenario.manager, scenario.listing, 'take-down', {
    reason: 'It is an advert.',
  }).expect(204);
  return scenario;
}

async function findReview(manager, listing, status = 'open') {
  const pages = await fetchAllPages(manager, '/reported-listings', { status, limit: 5 });
  return pages.flat().find(item => item.id === listing.id);
}

async function listNotificationKinds(user) {
  return (await listNotifications(user)).map(notification => notification.kind);
}

describe('a report', () => {
  it('is listed for managers with the reasons and the count', async () => {
    const { listing, manager } = await createReportedListing();

    await postAction(await factories.createUser(), listing, 'report', { reason: 'misleading' });

    expect(await findReview(manager, listing)).toMatchObject({
      reportCount: 2,
      reportReasons: ['misleading', 'spam'],
    });
  });

  it('counts once when it is repeated', async () => {
    const { listing, manager, reporter } = await createReportedListing();

    await postAction(reporter, listing, 'report').expect(204);

    expect((await findReview(manager, listing)).reportCount).toBe(1);
  });

  it('notifies a manager once for several reporters', async () => {
    const { listing, manager } = await createReportedListing();

    await postAction(await factories.createUser(), listing, 'report').expect(204);

    expect(await listNotificationKinds(manager)).toEqual(['listing_reported']);
  });

  it('does not notify the expert', async () => {
    const { expert } = await createReportedListing();

    expect(await listNotificationKinds(expert)).toEqual([]);
  });

  it("leaves no notification after the expert's account is deleted", async () => {
    const { expert, manager } = await createReportedListing();

    await requestAs(expert).delete('/me').expect(204);

    expect(await listNotificationKinds(manager)).not.toContain('listing_reported');
  });
});

describe('a dismissal', () => {
  it("deletes the managers' notifications", async () => {
    const { listing, manager } = await createReportedListing();

    await postAction(manager, listing, 'dismiss-reports').expect(204);

    expect(await listNotificationKinds(manager)).toEqual([]);
  });

  it('is not undone by the same reporter', async () => {
    const { listing, manager, reporter } = await createReportedListing();
    await postAction(manager, listing, 'dismiss-reports').expect(204);

    await postAction(reporter, listing, 'report').expect(204);

    expect(await findReview(manager, listing)).toBeUndefined();
  });

  it('lets the same reporter report an edited listing', async () => {
    const { expert, listing, manager, reporter } = await createReportedListing();
    await postAction(manager, listing, 'dismiss-reports').expect(204);
    clock.advanceTime(1000);
    await requestAs(expert)
      .put(`/listings/${listing.id}`)
      .send({ ...listing, title: 'Buy now' })
      .expect(200);

    await postAction(reporter, listing, 'report').expect(204);

    expect((await findReview(manager, listing)).reportReasons).toEqual(['other']);
  });

  it('returns 403 to a manager for their own listing', async () => {
    const { expert, listing } = await createReportedListing();
    await factories.createMembership({ userId: expert.id, section: 'expert', role: 'manager' });

    expect((await postAction(expert, listing, 'dismiss-reports')).status).toBe(403);
  });

  it('succeeds again for an archived listing', async () => {
    const { expert, listing, manager } = await createReportedListing();
    await postAction(expert, listing, 'archive').expect(200);
    await postAction(manager, listing, 'dismiss-reports').expect(204);

    expect((await postAction(manager, listing, 'dismiss-reports')).status).toBe(204);
  });

  it('returns 409 after a takedown', async () => {
    const { listing, manager } = await createTakenDownListing();

    const response = await postAction(manager, listing, 'dismiss-reports');

    expect(response.body).toMatchObject({ status: 409, code: 'listing_taken_down' });
  });
});

describe('a takedown', () => {
  it('hides the listing from other users', async () => {
    const { listing, reporter } = await createTakenDownListing();

    expect((await requestAs(reporter).get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('moves the listing from the open reviews to those taken down', async () => {
    const { listing, manager } = await createTakenDownListing();

    expect(await findReview(manager, listing)).toBeUndefined();
    expect(await findReview(manager, listing, 'taken_down')).toMatchObject({ reportCount: 0 });
  });

  it('needs no report, and is published to every user', async () => {
    const { listing } = await factories.createExpertWithListing();
    const manager = await factories.createManager({ section: 'expert' });

    const message = await capturePushMessage(await factories.createUser(), () =>
      postAction(manager, listing, 'take-down').expect(204),
    );

    expect(message.topics).toEqual(['listings']);
  });

  it('prevents the expert from restoring the listing', async () => {
    const { expert, listing } = await createTakenDownListing();

    const response = await postAction(expert, listing, 'restore');

    expect(response.body).toMatchObject({ status: 409, code: 'listing_taken_down' });
  });

  it('applies to a listing that its expert has just archived', async () => {
    const { expert, listing } = await factories.createExpertWithListing();
    const manager = await factories.createManager({ section: 'expert' });
    await postAction(expert, listing, 'archive').expect(200);

    expect((await postAction(manager, listing, 'take-down')).status).toBe(204);
  });

  it('prevails over a concurrent restore', async () => {
    const { expert, listing, manager, reporter } = await createReportedListing();
    await postAction(expert, listing, 'archive').expect(200);

    await Promise.all([
      postAction(expert, listing, 'restore'),
      postAction(manager, listing, 'take-down').expect(204),
    ]);

    expect((await requestAs(reporter).get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('succeeds again with the same reason', async () => {
    const { expert, listing, manager } = await createTakenDownListing();

    await postAction(manager, listing, 'take-down', { reason: 'It is an advert.' }).expect(204);

    expect((await requestAs(expert).get(`/listings/${listing.id}`)).body).toMatchObject({
      status: 'archived',
      takedownReason: 'It is an advert.',
    });
  });

  it('returns 409 when it is repeated with another reason', async () => {
    const { listing, manager } = await createTakenDownListing();

    const response = await postAction(manager, listing, 'take-down', { reason: 'Spam' });

    expect(response.body).toMatchObject({ status: 409, code: 'listing_taken_down' });
  });
});

describe('a reinstatement', () => {
  it('lets the expert restore the listing', async () => {
    const { expert, listing, manager } = await createTakenDownListing();

    await postAction(manager, listing, 'reinstate').expect(204);

    expect((await postAction(expert, listing, 'restore')).body).toMatchObject({
      status: 'active',
      takedownReason: null,
    });
  });

  it('succeeds again after a lost response', async () => {
    const { listing, manager } = await createTakenDownListing();
    await postAction(manager, listing, 'reinstate').expect(204);

    expect((await postAction(manager, listing, 'reinstate')).status).toBe(204);
  });

  it("replaces the expert's notification", async () => {
    const { expert, listing, manager } = await createTakenDownListing();

    await postAction(manager, listing, 'reinstate').expect(204);

    expect(await listNotificationKinds(expert)).toEqual(['listing_reinstated']);
  });
});
