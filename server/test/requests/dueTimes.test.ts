import { beforeEach, describe, expect, it } from 'vitest';
import { capturePushMessage } from '../support/push.js';
import { getRequest, postRequestAction } from '../support/requests.js';
import { clock, db, factories, requestAs } from '../support/testServer.js';

async function setTarget(target) {
  const section = target.section ?? 'apartment';
  const manager = await factories.createManager({ section });
  return requestAs(manager)
    .put('/request-targets')
    .send({ section, type: 'problem', ...target });
}

async function getStatistics(month) {
  const manager = await factories.createManager({ section: 'apartment' });
  const query = { section: 'apartment', month };
  return (await requestAs(manager).get('/request-statistics').query(query).expect(200)).body;
}

async function completeReportAt(time) {
  const { staff, request } = await factories.createRequest({
    type: 'problem',
    status: 'in_progress',
  });
  clock.setTime(time);
  await postRequestAction(staff, request, 'complete').expect(200);
}

beforeEach(async () => {
  await db.deleteFrom('requests').execute();
  await db.deleteFrom('requestTargets').execute();
});

describe('the due time', () => {
  it.each([
    ['car_pass', {}, '2027-01-09T09:00:00.000Z'],
    ['guest_pass', {}, '2027-01-08T23:00:00.000Z'],
    ['taxi', { pickupTime: '2027-01-08T09:05:00Z' }, '2027-01-08T09:05:00.000Z'],
    ['cleaning', { date: '2027-03-27' }, '2027-03-27T11:00:00.000Z'],
    ['cleaning', { date: '2027-03-28' }, '2027-03-28T10:00:00.000Z'],
  ])('of a %s with %j is its own date, %s', async (type, fields, expectedDueAt) => {
    const { request } = await factories.createRequest({ type, fields });

    expect(request.dueAt).toBe(expectedDueAt);
  });

  it.each([
    ['taxi', {}, '2027-01-08T09:15:00.000Z'],
    ['guest_pass', { date: '2027-01-08' }, '2027-01-08T10:00:00.000Z'],
    ['problem', {}, '2027-01-10T09:00:00.000Z'],
    ['certificate', {}, '2027-01-11T09:00:00.000Z'],
  ])('of a %s with %j follows the default target, to %s', async (type, fields, expectedDueAt) => {
    const { request } = await factories.createRequest({ type, fields });

    expect(request.dueAt).toBe(expectedDueAt);
  });
});

describe('a target', () => {
  it('is listed with the defaults of its section', async () => {
    const response = await setTarget({ minutes: 240 });

    expect(response.body.targets).toEqual([
      { type: 'car_pass', minutes: 60 },
      { type: 'problem', minutes: 240 },
      { type: 'taxi', minutes: 15 },
    ]);
  });

  it.each([
    ['apartment', '2027-01-08T13:00:00.000Z'],
    ['office', '2027-01-10T09:00:00.000Z'],
  ])('for apartments makes a new report in %s due at %s', async (section, expectedDueAt) => {
    await setTarget({ minutes: 240 });

    const { request } = await factories.createRequest({ type: 'problem', section });

    expect(request.dueAt).toBe(expectedDueAt);
  });

  it.each([
    ['problem', 'accepted', '2027-01-08T13:00:00.000Z'],
    ['problem', 'done', '2027-01-10T09:00:00.000Z'],
    ['taxi', 'in_progress', '2027-01-08T09:15:00.000Z'],
    ['car_pass', 'new', '2027-01-09T09:00:00.000Z'],
  ])('leaves an existing %s that is %s due at %s', async (type, status, expectedDueAt) => {
    const { staff, request } = await factories.createRequest({ type, status });

    await setTarget({ type, minutes: 240 });

    expect((await getRequest(staff, request)).dueAt).toBe(expectedDueAt);
  });

  it('makes an executor’s jobs refetch', async () => {
    const executor = await factories.createExecutor();

    const message = await capturePushMessage(executor, () => setTarget({ minutes: 240 }));

    expect(message).toEqual({ topics: ['requests'], alerts: [] });
  });

  it.each([
    [{ minutes: 0 }, 'minutes'],
    [{ minutes: 90 * 24 * 60 + 1 }, 'minutes'],
    [{ minutes: 60, type: 'certificate' }, 'type'],
    [{ minutes: 60, type: 'cleaning' }, 'type'],
  ])('with %j returns an error for %s', async (target, fieldName) => {
    const response = await setTarget(target);

    expect(Object.keys(response.body.fieldErrors)).toEqual([fieldName]);
  });
});

describe('the statistics of a month', () => {
  it.each([
    ['2027-01-10T09:00:00Z', 1],
    ['2027-01-10T09:00:01Z', 0],
  ])('count a report that is completed at %s as %i on time', async (time, onTimeCount) => {
    await completeReportAt(time);

    expect(await getStatistics('2027-01')).toMatchObject({ fulfilledCount: 1, onTimeCount });
  });

  it.each([
    ['2027-01', { receivedCount: 1, fulfilledCount: 0 }],
    ['2027-02', { receivedCount: 0, fulfilledCount: 1 }],
  ])('end at local midnight, so %s has %j', async (month, expectedCounts) => {
    await completeReportAt('2027-01-31T23:00:00Z');

    expect(await getStatistics(month)).toMatchObject(expectedCounts);
  });

  it('count each type of their own section', async () => {
    await factories.createRequest({ type: 'car_pass', status: 'accepted' });
    await factories.createRequest({ type: 'taxi', status: 'rejected' });
    await factories.createRequest({ type: 'certificate', status: 'done' });

    expect(await getStatistics('2027-01')).toEqual({
      receivedCount: 2,
      fulfilledCount: 1,
      onTimeCount: 1,
      types: [
        { type: 'car_pass', receivedCount: 1, fulfilledCount: 1, onTimeCount: 1 },
        { type: 'taxi', receivedCount: 1, fulfilledCount: 0, onTimeCount: 0 },
      ],
    });
  });

  it('do not change with a later target', async () => {
    await completeReportAt('2027-01-09T09:00:00Z');

    await setTarget({ minutes: 15 });

    expect((await getStatistics('2027-01')).onTimeCount).toBe(1);
  });
});
