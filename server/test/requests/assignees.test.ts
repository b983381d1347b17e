import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { fetchAllPages } from '../support/pagination.js';
import { getRequest, postRequestAction, putPosition } from '../support/requests.js';
import { clock, db, factories, requestAs, services } from '../support/testServer.js';

describe('assignment', () => {
  it.each([
    ['executor', 'apartment', 200],
    ['staff', 'apartment', 200],
    ['executor', 'office', 422],
    ['member', 'apartment', 422],
  ])(
    'of an apartment request to the role %s in %s returns %i',
    async (role, section, expectedStatus) => {
      const { staff, request } = await factories.createRequest();
      const { id: assigneeId } = await factories.createMember({ role, section });

      const response = await postRequestAction(staff, request, 'assign', { assigneeId });

      expect(response.status).toBe(expectedStatus);
    },
  );

  it('returns 409 for a closed request', async () => {
    const { staff, request } = await factories.createRequest({ status: 'done' });

    const response = await postRequestAction(staff, request, 'assign', { assigneeId: staff.id });

    expect(response.status).toBe(409);
  });

  it('offers the section’s team by name, with their open jobs', async () => {
    const executor = await factories.createExecutor({ section: 'city' });
    const { staff } = await factories.createRequest({
      type: 'city_problem',
      assigneeId: executor.id,
    });

    const pages = await fetchAllPages(staff, '/requests/assignees', { section: 'city', limit: 1 });

    expect(pages.flat()).toEqual([
      { id: staff.id, name: 'Hanna Berg', isExecutor: false, openJobCount: 0 },
      { id: executor.id, name: 'Tomas Reyes', isExecutor: true, openJobCount: 1 },
    ]);
  });
});

describe('position', () => {
  async function createTrackedJob() {
    const job = await factories.createJob({ status: 'in_progress' });
    await putPosition(job.executor, job.request).expect(204);
    return job;
  }

  it.each([
    ['executor', 'accepted', 409],
    ['executor', 'in_progress', 204],
    ['executor', 'done', 409],
    ['staff', 'in_progress', 403],
    ['author', 'in_progress', 403],
  ])('from the %s of a job that is %s returns %i', async (role, status, expectedStatus) => {
    const job = await factories.createJob({ status });

    expect((await putPosition(job[role], job.request)).status).toBe(expectedStatus);
  });

  it('shows the author the latest one with its time', async () => {
    const { author, executor, request } = await createTrackedJob();
    clock.setTime('2027-01-08T09:05:00Z');

    await putPosition(executor, request, { lat: 52.431, lon: 13.532 });

    expect((await getRequest(author, request)).assigneePosition).toEqual({
      lat: 52.431,
      lon: 13.532,
      recordedAt: '2027-01-08T09:05:00.000Z',
    });
  });

  it.each([
    ['complete', {}],
    ['assign', { assigneeId: null }],
  ])('is deleted on "%s"', async (action, body) => {
    const { staff, request } = await createTrackedJob();

    const response = await postRequestAction(staff, request, action, body);

    expect(response.body.assigneePosition).toBeNull();
  });

  it.each([
    [14, expect.objectContaining({ lat: 52.43 })],
    [15, null],
  ])(
    'is returned only until it expires: after %i minutes',
    async (minuteCount, expectedPosition) => {
      const { author, request } = await createTrackedJob();

      clock.advanceTime(minuteCount * MINUTE_MS);

      expect((await getRequest(author, request)).assigneePosition).toEqual(expectedPosition);
    },
  );

  it.each([
    [14, 1],
    [15, 0],
  ])('after %i minutes has %i rows once the job has run', async (minuteCount, expectedCount) => {
    const { request } = await createTrackedJob();
    clock.advanceTime(minuteCount * MINUTE_MS);

    await services.assigneeService.deleteExpiredPositions();

    const query = db
      .selectFrom('assigneePositions')
      .selectAll()
      .where('requestId', '=', request.id);
    expect(await query.execute()).toHaveLength(expectedCount);
  });

  it('is deleted when the executor signs out', async () => {
    const { author, executor, request } = await createTrackedJob();

    await requestAs(executor).post('/auth/sign-out');

    expect((await getRequest(author, request)).assigneePosition).toBeNull();
  });

  it('is deleted when the executor stops sharing', async () => {
    const { author, executor, request } = await createTrackedJob();

    await requestAs(executor).delete(`/requests/${request.id}/position`);

    expect((await getRequest(author, request)).assigneePosition).toBeNull();
  });
});
