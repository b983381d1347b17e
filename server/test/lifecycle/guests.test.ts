import { describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import { receiveCode, signInFromGuest, verifyCode } from '../support/signIn.js';
import { clock, db, factories, requestAs, runJob, services } from '../support/testServer.js';

async function createGuestReport(overrides = {}) {
  const guest = await factories.createGuest();
  const report = { author: guest, type: 'city_problem', ...overrides };
  return { guest, ...(await factories.createRequest(report)) };
}

function postReport(author, overrides = {}) {
  const body = factories.createRequestBody({ type: 'city_problem', ...overrides });
  return requestAs(author).post('/requests').send(body);
}

async function listRequestIds(user) {
  const { body } = await requestAs(user).get('/requests').query({ section: 'city' }).expect(200);
  return body.items.map(request => request.id);
}

describe('signing in with a guest token', () => {
  it("moves the guest's report to a new user", async () => {
    const { guest, request } = await createGuestReport();

    const session = await signInFromGuest(guest);

    expect(await listRequestIds(session)).toEqual([request.id]);
  });

  it("keeps both reports when the user already has one with the guest's client id", async () => {
    const { author } = await factories.createRequest({ type: 'city_problem', clientId: 'same-id' });
    const { guest } = await createGuestReport({ clientId: 'same-id' });

    const session = await signInFromGuest(guest, author.email);

    expect(await listRequestIds(session)).toHaveLength(2);
  });

  it("returns the guest's report when the user resends its client id", async () => {
    const { guest, request } = await createGuestReport({ clientId: 'lost-response' });
    const session = await signInFromGuest(guest);

    const response = await postReport(session, { clientId: 'lost-response' });

    expect(response.body.id).toBe(request.id);
  });

  it('lets the user attach a photo that the guest uploaded', async () => {
    const guest = await factories.createGuest();
    const upload = await factories.createPhotoUpload({ userId: guest.id });
    const session = await signInFromGuest(guest);

    const response = await postReport(session, { photos: [upload.url] });

    expect(response.status).toBe(201);
  });

  it('revokes the guest token', async () => {
    const guest = await factories.createGuest();
    await signInFromGuest(guest);

    const response = await postReport(guest);

    expect(response.status).toBe(401);
  });

  it('leaves no report with the guest when one is sent during the sign-in', async () => {
    const guest = await factories.createGuest();
    const credentials = await receiveCode();

    await Promise.all([postReport(guest), verifyCode(credentials, guest).expect(200)]);

    const guestReports = db.selectFrom('requests').select('id').where('userId', '=', guest.id);
    expect(await guestReports.execute()).toEqual([]);
  });

  it('moves nothing when the code is wrong', async () => {
    const { guest, request } = await createGuestReport();

    await verifyCode({ email: generateEmail(), code: '004271' }, guest).expect(422);

    expect(await listRequestIds(guest)).toEqual([request.id]);
  });

  it('keeps the code and the guest token usable when the merge fails', async () => {
    const { guest, request } = await createGuestReport();
    const credentials = await receiveCode();
    vi.spyOn(services.fileService, 'transferUserData').mockRejectedValueOnce(new Error('Timeout'));
    await verifyCode(credentials, guest).expect(500);

    const { body: session } = await verifyCode(credentials, guest);

    expect(await listRequestIds(session)).toEqual([request.id]);
  });

  it("ignores a user's token in place of a guest token", async () => {
    const { author, request } = await factories.createRequest({ type: 'city_problem' });

    await signInFromGuest(author);

    expect(await listRequestIds(author)).toEqual([request.id]);
  });

  it.each([
    [90, 1],
    [91, 0],
  ])('with a token unused for %d days moves %d reports', async (dayCount, expectedCount) => {
    const { guest } = await createGuestReport();
    clock.advanceTime(dayCount * DAY_MS);

    const session = await signInFromGuest(guest);

    expect(await listRequestIds(session)).toHaveLength(expectedCount);
  });
});

describe('delete_unused_guests', () => {
  async function runCleanupAfter(dayCount) {
    clock.advanceTime(dayCount * DAY_MS);
    await runJob('delete_expired_tokens');
    await runJob('delete_unused_guests');
  }

  async function isDeleted({ id }) {
    const query = db.selectFrom('users').select('deletedAt').where('id', '=', id);
    return (await query.executeTakeFirstOrThrow()).deletedAt !== null;
  }

  it.each([
    ['done', 90, false],
    ['done', 91, true],
    ['accepted', 91, false],
  ])(
    'with a %s report, %d days after last use: deleted is %s',
    async (status, dayCount, expected) => {
      const { guest } = await createGuestReport({ status });

      await runCleanupAfter(dayCount);

      expect(await isDeleted(guest)).toBe(expected);
    },
  );

  it('keeps a user whose tokens have expired', async () => {
    const user = await factories.createUser();

    await runCleanupAfter(91);

    expect(await isDeleted(user)).toBe(false);
  });
});
