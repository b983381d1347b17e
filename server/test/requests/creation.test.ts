import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { getSubmissionResult, submitRequest } from '../support/requests.js';
import { api, clock, factories, requestAs } from '../support/testServer.js';

describe('access', () => {
  it('lists the types of each section in GET /config', async () => {
    const { body } = await api.get('/config');

    expect(body.requests.typesBySection.office).toEqual(['car_pass', 'guest_pass', 'problem']);
  });

  it.each([
    [{ type: 'taxi', section: 'office' }, 'type type_not_offered'],
    [{ type: 'car_pass', section: 'city' }, 'type type_not_offered'],
    [{ type: 'helicopter' }, 'type invalid'],
  ])('rejects %j', async (overrides, expectedResult) => {
    expect(await getSubmissionResult(overrides)).toBe(expectedResult);
  });

  it('rejects a member of another section', async () => {
    const author = await factories.createParent();

    expect(await getSubmissionResult({ author, type: 'taxi' })).toBe('403 forbidden');
  });

  it.each([
    ['cleaning', 'type type_not_offered'],
    ['problem', 'created'],
  ])('for a %s from an executor with no home returns "%s"', async (type, expectedResult) => {
    const author = await factories.createExecutor();

    expect(await getSubmissionResult({ author, type })).toBe(expectedResult);
  });

  it.each([
    ['city_problem', 'created'],
    ['problem', '403 forbidden'],
  ])('for a guest’s %s, returns "%s"', async (type, expectedResult) => {
    const author = await factories.createGuest();

    expect(await getSubmissionResult({ author, type })).toBe(expectedResult);
  });
});

describe('the child of a school request', () => {
  it('is the only child by default', async () => {
    const response = await submitRequest({ type: 'certificate' });

    expect(response.body.billingAccountName).toBe('Mia Novak');
  });

  it('must be chosen by a parent of two', async () => {
    const author = await factories.createParent();
    await factories.addChild({ parentId: author.id });

    const result = await getSubmissionResult({ author, type: 'certificate' });

    expect(result).toBe('billingAccountId choice_required');
  });

  it('is the one that the parent chose', async () => {
    const author = await factories.createParent();
    const leo = await factories.addChild({ parentId: author.id });

    const response = await submitRequest({ author, type: 'benefit', billingAccountId: leo.id });

    expect(response.body.billingAccountName).toBe('Leo Novak');
  });

  it('cannot belong to another family', async () => {
    const { id: billingAccountId } = await factories.createBillingAccount();

    expect(await getSubmissionResult({ type: 'benefit', billingAccountId })).toBe('404 not_found');
  });
});

describe('replay', () => {
  it('is marked in the response', async () => {
    const { author, request } = await factories.createRequest();

    const response = await submitRequest({ author, clientId: request.clientId });

    expect(response.headers['idempotent-replayed']).toBe('true');
  });

  it('is marked in all but one of 20 concurrent responses', async () => {
    const overrides = { author: await factories.createTenant(), clientId: 'first' };

    const responses = await runConcurrently(20, () => submitRequest(overrides));

    expect(responses.filter(({ headers }) => headers['idempotent-replayed'])).toHaveLength(19);
  });

  it('returns the original a week later, when its dates are no longer valid', async () => {
    const { author, request } = await factories.createRequest();
    clock.advanceTime(7 * DAY_MS);

    const response = await submitRequest({
      author,
      clientId: request.clientId,
      fields: request.fields,
    });

    expect(response.body).toEqual(request);
  });

  it('returns the original without parsing the fields', async () => {
    const { author, request } = await factories.createRequest();

    const response = await requestAs(author).post('/requests').send({ clientId: request.clientId });

    expect(response.body.id).toBe(request.id);
  });

  it('returns one request for 20 concurrent copies', async () => {
    const author = await factories.createTenant();
    const { url } = await factories.createPhotoUpload({ userId: author.id });
    const overrides = { author, type: 'problem', clientId: 'first', photos: [url] };

    const responses = await runConcurrently(20, () => submitRequest(overrides));

    expect(countStatuses(responses)).toEqual({ 201: 20 });
    expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  });

  it('does not match the client id of another user', async () => {
    const { request } = await factories.createRequest();

    const response = await submitRequest({ clientId: request.clientId });

    expect(response.body.number).toBe(request.number + 1);
  });
});

describe('cleaning slots', () => {
  async function listBookedSlots(user, date) {
    const { body } = await requestAs(user).get('/requests/cleaning-slots').query({ date });
    return body.slots.filter(({ isFree }) => !isFree).map(({ slot }) => slot);
  }

  it('gives one slot to one of ten concurrent users', async () => {
    const overrides = { type: 'cleaning', fields: { date: '2027-02-01' } };

    const responses = await runConcurrently(10, () => submitRequest(overrides));

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 9 });
  });

  it.each([
    ['cancelled', 'created', '2027-02-02'],
    ['rejected', 'created', '2027-02-03'],
    ['done', '409 slot_taken', '2027-02-04'],
  ])(
    'for an order for the slot of a %s cleaning, returns "%s"',
    async (status, expectedResult, date) => {
      await factories.createRequest({ type: 'cleaning', status, fields: { date } });

      expect(await getSubmissionResult({ type: 'cleaning', fields: { date } })).toBe(
        expectedResult,
      );
    },
  );

  it('shows a booked slot as taken', async () => {
    const fields = { date: '2027-02-05', slot: '14:00-16:00' };
    const { author } = await factories.createRequest({ type: 'cleaning', fields });

    expect(await listBookedSlots(author, fields.date)).toEqual(['14:00-16:00']);
  });

  it('shows every slot of today as taken', async () => {
    expect(await listBookedSlots(await factories.createTenant(), '2027-01-08')).toHaveLength(6);
  });

  it('hides the slots from a user outside the apartment section', async () => {
    const parent = await factories.createParent();

    const response = await requestAs(parent).get('/requests/cleaning-slots?date=2027-02-05');

    expect(response.status).toBe(403);
  });
});
