import { describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { postRequestAction, verifyPass } from '../support/requests.js';
import { clock, factories } from '../support/testServer.js';

function createPass(overrides = {}) {
  return factories.createRequest({ status: 'accepted', ...overrides });
}

describe('issuing', () => {
  it('issues a pass with an unambiguous 6-character code on acceptance', async () => {
    const { staff, request } = await factories.createRequest();

    const response = await postRequestAction(staff, request, 'accept');

    expect(response.body.pass).toMatchObject({
      kind: 'car',
      plate: 'AB123',
      validFrom: '2027-01-09T09:00:00.000Z',
      validTo: '2027-01-09T11:00:00.000Z',
      code: expect.stringMatching(/^[2-9A-HJ-NP-Z]{6}$/),
    });
  });

  it.each([
    ['2027-10-31', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
    ['2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ])('makes a guest pass for %s cover the whole local day', async (date, validFrom, validTo) => {
    const { request } = await createPass({ type: 'guest_pass', fields: { date } });

    expect(request.pass).toMatchObject({ kind: 'guest', validFrom, validTo });
  });

  it.each([
    ['car_pass', '2027-01-09T10:59:59Z', { status: 'accepted' }],
    ['car_pass', '2027-01-09T11:00:00Z', { status: 409, code: 'pass_period_ended' }],
    ['guest_pass', '2027-01-09T22:59:59Z', { status: 'accepted' }],
    ['guest_pass', '2027-01-09T23:00:00Z', { status: 409, code: 'pass_period_ended' }],
  ])('for a %s that is accepted at %s returns %j', async (type, now, expectedBody) => {
    const { staff, request } = await factories.createRequest({ type });
    clock.setTime(now);

    const response = await postRequestAction(staff, request, 'accept');

    expect(response.body).toMatchObject(expectedBody);
  });

  it('issues no pass for a taxi', async () => {
    const { request } = await createPass({ type: 'taxi' });

    expect(request.pass).toBeNull();
  });
});

it('lists the caller’s usable passes, the first to end first', async () => {
  const author = await factories.createTenant({ section: 'office' });
  const createGuestPass = date => createPass({ author, type: 'guest_pass', fields: { date } });
  await createGuestPass('2027-01-09');
  const later = await createGuestPass('2027-01-12');
  const earlier = await createGuestPass('2027-01-10');
  const revoked = await createGuestPass('2027-01-11');
  await postRequestAction(revoked.staff, revoked.request, 'revoke-pass');
  clock.setTime('2027-01-10T09:00:00Z');

  const pages = await fetchAllPages(author, '/passes', { limit: 1 });

  expect(pages).toEqual([[earlier.request.pass], [later.request.pass]]);
});

describe('revocation', () => {
  it.each(['reject', 'revoke-pass'])('revokes the pass on "%s"', async action => {
    const { staff, request } = await createPass();

    await postRequestAction(staff, request, action, { reason: 'The gate is closed.' });

    expect((await verifyPass(staff, request.pass.code)).body.status).toBe('revoked');
  });

  it('returns 409 for a request without a pass', async () => {
    const { staff, request } = await createPass({ type: 'taxi' });

    expect((await postRequestAction(staff, request, 'revoke-pass')).status).toBe(409);
  });

  it('returns 403 to an executor', async () => {
    const { executor, request } = await factories.createJob({ type: 'car_pass' });

    expect((await postRequestAction(executor, request, 'revoke-pass')).status).toBe(403);
  });
});

describe('verification', () => {
  it.each([
    ['2027-01-09T08:59:59Z', 'not_yet_valid'],
    ['2027-01-09T09:00:00Z', 'valid'],
    ['2027-01-09T10:59:59Z', 'valid'],
    ['2027-01-09T11:00:00Z', 'expired'],
  ])('at %s reports %s', async (now, expectedStatus) => {
    const { request } = await createPass();
    const guard = await factories.createExecutor();
    clock.setTime(now);

    expect((await verifyPass(guard, request.pass.code)).body.status).toBe(expectedStatus);
  });

  it('finds a pass by a plate typed with spaces and hyphens', async () => {
    const { staff, request } = await createPass({ fields: { plate: 'BXY900' } });

    const response = await verifyPass(staff, 'b-xy 900');

    expect(response.body.pass).toMatchObject({
      code: request.pass.code,
      authorName: 'Sofia Marin',
    });
  });

  it('prefers the current pass of a plate to an expired and a future one', async () => {
    const getFields = day => ({
      plate: 'DAILY1',
      validFrom: `2027-01-${day}T09:00:00Z`,
      validTo: `2027-01-${day}T11:00:00Z`,
    });
    await createPass({ fields: getFields(10) });
    const { staff } = await createPass({ fields: getFields(11) });
    await createPass({ fields: getFields(12) });
    clock.setTime('2027-01-11T10:00:00Z');

    expect((await verifyPass(staff, 'DAILY1')).body.status).toBe('valid');
  });

  it('reports a pass of another section as unknown', async () => {
    const { request } = await createPass();
    const guard = await factories.createExecutor({ section: 'office' });

    const response = await verifyPass(guard, request.pass.code);

    expect(response.body).toEqual({ status: 'unknown', pass: null });
  });

  it('returns 403 to a member', async () => {
    const { author, request } = await createPass();

    expect((await verifyPass(author, request.pass.code)).status).toBe(403);
  });
});
