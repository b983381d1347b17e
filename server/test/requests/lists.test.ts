import { beforeEach, describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { fetchAllPages } from '../support/pagination.js';
import { db, factories, requestAs } from '../support/testServer.js';

async function listStatuses(user, path, query = {}) {
  const pages = await fetchAllPages(user, path, { limit: 2, ...query });
  return pages.flat().map(request => request.status);
}

/** From oldest to newest: an accepted taxi, then a done, a new and a cancelled car pass. */
async function createHistory() {
  const { author, staff, executor } = await factories.createJob();
  await factories.createRequest({ author, status: 'done', assigneeId: executor.id });
  await factories.createRequest({ author });
  await factories.createRequest({ author, status: 'cancelled' });
  await factories.createRequest({ type: 'guest_pass' });
  return { author, staff, executor };
}

beforeEach(() => db.deleteFrom('requests').execute());

describe('own requests', () => {
  it.each([
    [{}, ['cancelled', 'new', 'done', 'accepted']],
    [{ status: 'open' }, ['new', 'accepted']],
    [{ section: 'city' }, []],
  ])('with %j are %j', async (query, expectedStatuses) => {
    const { author } = await createHistory();

    expect(await listStatuses(author, '/requests', query)).toEqual(expectedStatuses);
  });

  it('pages 45 requests with one creation time by 20, each once', async () => {
    const author = await factories.createTenant();
    await runConcurrently(45, () => factories.createRequest({ author }));

    const pages = await fetchAllPages(author, '/requests');

    expect(pages.map(page => page.length)).toEqual([20, 20, 5]);
    expect(new Set(pages.flat().map(request => request.id)).size).toBe(45);
  });

  it('returns 422 for a cursor whose number is out of range', async () => {
    const forgedCursor = JSON.stringify({ createdAt: '2027-01-08T09:00:00Z', number: 2 ** 31 });
    const cursor = Buffer.from(forgedCursor).toString('base64url');
    const user = await factories.createUser();

    expect((await requestAs(user).get('/requests').query({ cursor })).status).toBe(422);
  });
});

describe('the staff queue', () => {
  it.each([
    [{}, ['cancelled', 'new', 'done', 'accepted']],
    [{ status: 'open' }, ['accepted', 'new']],
    [{ status: 'open', limit: 1 }, ['accepted', 'new']],
    [{ status: 'closed' }, ['cancelled', 'done']],
    [{ status: 'done' }, ['done']],
    [{ status: 'open', type: 'car_pass' }, ['new']],
  ])('with %j is %j', async (query, expectedStatuses) => {
    const { staff } = await createHistory();

    const statuses = await listStatuses(staff, '/requests/queue', {
      section: 'apartment',
      ...query,
    });

    expect(statuses).toEqual(expectedStatuses);
  });

  it('counts the open requests of its section', async () => {
    const { staff } = await createHistory();

    const response = await requestAs(staff).get('/requests/queue/totals?section=apartment');

    expect(response.body).toEqual({
      newCount: 1,
      acceptedCount: 1,
      inProgressCount: 0,
      lateCount: 0,
    });
  });

  it.each(['queue', 'queue/totals', 'assignees'])(
    'rejects an executor at /requests/%s',
    async path => {
      const executor = await factories.createExecutor();

      const response = await requestAs(executor).get(`/requests/${path}?section=apartment`);

      expect(response.status).toBe(403);
    },
  );
});

describe('jobs', () => {
  it.each([
    ['open', ['accepted']],
    ['closed', ['done']],
  ])('that are %s are %j', async (status, expectedStatuses) => {
    const { executor } = await createHistory();

    expect(await listStatuses(executor, '/requests/jobs', { status })).toEqual(expectedStatuses);
  });

  it('are hidden from an executor who has left the section', async () => {
    const { executor } = await createHistory();
    await factories.setMembershipStatus({ membershipId: executor.membershipId, status: 'revoked' });

    expect(await listStatuses(executor, '/requests/jobs')).toEqual([]);
  });
});

it('returns only the request with the given client id', async () => {
  const { author, request } = await factories.createRequest();
  await factories.createRequest({ author });

  const response = await requestAs(author).get('/requests').query({ clientId: request.clientId });

  expect(response.body.items).toMatchObject([{ id: request.id }]);
});
