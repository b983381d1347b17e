import { beforeEach, describe, expect, it } from 'vitest';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { postRequestAction } from '../support/requests.js';
import { clock, db, factories, requestAs } from '../support/testServer.js';

async function listClientIds(user, path, query) {
  const pages = await fetchAllPages(user, path, { limit: 2, ...query });
  return pages.flat().map(request => request.clientId);
}

async function listQueue(query) {
  const staff = await factories.createStaff({ section: query.section });
  return listClientIds(staff, '/requests/queue', { section: 'apartment', ...query });
}

function setUrgency({ staff, request }, isUrgent) {
  return postRequestAction(staff, request, 'set-urgency', { isUrgent });
}

beforeEach(() => db.deleteFrom('requests').execute());

describe('the order by priority', () => {
  const EXPECTED_ORDER = [
    'urgent',
    'late',
    'due tomorrow',
    'due in two days',
    'started taxi',
    'issued pass',
  ];

  /** Returns the executor of six jobs, which are created in the reverse of `EXPECTED_ORDER`. */
  async function createBacklog() {
    const executor = await factories.createExecutor();
    const createJob = job => factories.createRequest({ assigneeId: executor.id, ...job });
    await createJob({ clientId: 'issued pass', type: 'car_pass', status: 'accepted' });
    await createJob({ clientId: 'started taxi', type: 'taxi', status: 'in_progress' });
    await createJob({ clientId: 'due in two days', type: 'problem', status: 'in_progress' });
    await createJob({ clientId: 'due tomorrow', type: 'cleaning' });
    await createJob({ clientId: 'late', type: 'taxi', status: 'accepted' });
    await setUrgency(await createJob({ clientId: 'urgent', type: 'problem' }), true);
    clock.setTime('2027-01-08T10:00:00Z');
    return executor;
  }

  it('puts urgent and late work first in the queue', async () => {
    await createBacklog();

    expect(await listQueue({ status: 'open', order: 'priority' })).toEqual(EXPECTED_ORDER);
  });

  it('applies to jobs', async () => {
    const executor = await createBacklog();
    const query = { status: 'open', order: 'priority' };

    expect(await listClientIds(executor, '/requests/jobs', query)).toEqual(EXPECTED_ORDER);
  });

  it('applies to the results of a search', async () => {
    await createBacklog();
    const query = { status: 'open', order: 'priority', search: 'Sofia' };

    expect(await listQueue(query)).toEqual(EXPECTED_ORDER);
  });

  it('is not the default, which stays oldest first', async () => {
    await createBacklog();

    expect(await listQueue({ status: 'open' })).toEqual(EXPECTED_ORDER.toReversed());
  });

  it('pages requests with one due time, each once', async () => {
    await factories.createRequest({ clientId: 'first' });
    await factories.createRequest({ clientId: 'second' });
    await factories.createRequest({ clientId: 'third' });

    const clientIds = await listQueue({ status: 'open', order: 'priority' });

    expect(clientIds).toEqual(['first', 'second', 'third']);
  });
});

describe('urgency', () => {
  it('alerts the assignee once', async () => {
    const job = await factories.createJob();

    const { alerts } = await capturePushMessage(job.executor, async () => {
      await setUrgency(job, true);
      await setUrgency(job, true);
    });

    expect(alerts).toMatchObject([{ kind: 'job_urgent' }]);
  });

  it('can be removed', async () => {
    const job = await factories.createJob();
    await setUrgency(job, true);

    expect((await setUrgency(job, false)).body.isUrgent).toBe(false);
  });

  it('returns 409 for a closed request', async () => {
    const job = await factories.createJob({ status: 'done' });

    expect((await setUrgency(job, true)).status).toBe(409);
  });
});

describe('the filter for late requests', () => {
  it.each([
    ['problem', 'in_progress', 1],
    ['problem', 'done', 0],
    ['problem', 'rejected', 0],
    ['car_pass', 'new', 1],
    ['car_pass', 'accepted', 0],
    ['taxi', 'accepted', 1],
    ['taxi', 'in_progress', 0],
  ])('for an overdue %s that is %s returns %i', async (type, status, expectedCount) => {
    await factories.createRequest({ type, status });
    clock.setTime('2027-01-11T09:00:00Z');

    expect(await listQueue({ due: 'late' })).toHaveLength(expectedCount);
  });

  it.each([
    ['2027-01-08T09:15:00Z', 0],
    ['2027-01-08T09:15:01Z', 1],
  ])('at %s has the count %i in the totals', async (now, lateCount) => {
    const { staff } = await factories.createRequest({ type: 'taxi' });
    clock.setTime(now);

    const response = await requestAs(staff).get('/requests/queue/totals?section=apartment');

    expect(response.body.lateCount).toBe(lateCount);
  });
});

describe('the filter by assignee', () => {
  it.each([
    ['me', ['own job']],
    ['none', ['unassigned']],
  ])('"%s" returns %j', async (assignee, expectedClientIds) => {
    const { staff } = await factories.createRequest({ clientId: 'unassigned' });
    await factories.createRequest({ clientId: 'own job', assigneeId: staff.id });
    await factories.createRequest({ clientId: 'issued pass', status: 'accepted' });
    await factories.createJob({ clientId: 'other job' });

    const clientIds = await listClientIds(staff, '/requests/queue', {
      section: 'apartment',
      assignee,
    });

    expect(clientIds).toEqual(expectedClientIds);
  });
});

describe('the search', () => {
  async function createOfficeRequests() {
    const section = 'office';
    const author = await factories.createTenant({
      section,
      displayName: 'Zoë Lindqvist',
      accountName: 'Brightline Robotics',
    });
    await factories.createRequest({ section, clientId: 'car', fields: { plate: 'BXY900' } });
    await factories.createRequest({ section, clientId: 'guest', type: 'guest_pass' });
    await factories.createRequest({
      section,
      clientId: 'report',
      type: 'problem',
      status: 'done',
      author,
    });
  }

  it.each([
    ['b-xy 900', ['car']],
    ['XY9', ['car']],
    ['nair priya', ['guest']],
    ['zoe', ['report']],
    ['robotics', ['report']],
    ['kitchen', ['report']],
    ['Marin', ['guest', 'car']],
    ['example.org', []],
    ['%', []],
    ['99999999999', []],
  ])('for "%s" returns %j', async (search, expectedClientIds) => {
    await createOfficeRequests();

    expect(await listQueue({ section: 'office', search })).toEqual(expectedClientIds);
  });

  it.each(['', '#', 'No. ', 'request '])('finds a number with the prefix "%s"', async prefix => {
    const { request } = await factories.createRequest();
    await factories.createRequest();

    expect(await listQueue({ search: `${prefix}${request.number}` })).toEqual([request.clientId]);
  });

  it('lists a request once when its author and its guest both match', async () => {
    await factories.createRequest({ type: 'guest_pass', fields: { guestName: 'Ana Marin' } });

    expect(await listQueue({ section: 'office', search: 'Marin' })).toHaveLength(1);
  });

  it('pages authors who match by both their own and their account’s name', async () => {
    async function createMarinRequest(clientId) {
      const author = await factories.createTenant({ accountName: 'Marin household' });
      await factories.createRequest({ author, clientId });
    }
    await createMarinRequest('first');
    await createMarinRequest('second');
    await createMarinRequest('third');

    expect(await listQueue({ search: 'Marin' })).toEqual(['third', 'second', 'first']);
  });

  it('by a student’s name omits the requests for a sibling', async () => {
    const { author } = await factories.createRequest({ type: 'certificate' });
    const { id: billingAccountId } = await factories.addChild({ parentId: author.id });
    await factories.createRequest({ author, billingAccountId, type: 'benefit', clientId: 'Leo' });

    expect(await listQueue({ section: 'school', search: 'Leo' })).toEqual(['Leo']);
  });

  it('by a household’s name omits its member’s city report', async () => {
    const author = await factories.createTenant({ accountName: 'Elm Yard' });
    await factories.createRequest({ author, type: 'city_problem' });

    expect(await listQueue({ section: 'city', search: 'Elm' })).toEqual([]);
  });

  it('omits other sections', async () => {
    await factories.createRequest({ section: 'office' });

    expect(await listQueue({ search: 'AB123' })).toEqual([]);
  });

  it.each(['AB123', 'Sofia'])('of jobs for "%s" omits those of others', async search => {
    const { executor } = await factories.createJob({ type: 'car_pass', clientId: 'own job' });
    await factories.createJob({ type: 'car_pass' });

    expect(await listClientIds(executor, '/requests/jobs', { search })).toEqual(['own job']);
  });
});
