import { beforeEach, describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { fetchAllPages } from '../support/pagination.js';
import { capturePushMessage } from '../support/push.js';
import { getRequest, postRequestAction, verifyPass } from '../support/requests.js';
import { clock, db, factories, messageLog, requestAs } from '../support/testServer.js';

function getVisitor({ guestName, plate }) {
  return guestName ?? plate;
}

async function listExpectedVisitors(guard) {
  return (await fetchAllPages(guard, '/passes/expected', { limit: 1 })).flat().map(getVisitor);
}

async function searchVisitors(guard, search) {
  const { body } = await requestAs(guard).post('/passes/search').send({ search }).expect(200);
  return body.items.map(getVisitor);
}

function checkInVisitor({ guard, request }) {
  return requestAs(guard).post(`/passes/${request.pass.id}/check-in`);
}

function createAfternoonCarPass() {
  const fields = {
    plate: 'BXY900',
    validFrom: '2027-01-08T13:00:00Z',
    validTo: '2027-01-08T15:00:00Z',
  };
  return factories.createRequest({ section: 'office', status: 'accepted', fields });
}

beforeEach(() => db.deleteFrom('requests').execute());

describe('the expected visitors', () => {
  it('are listed by start and name, with those who are checked in last', async () => {
    await createAfternoonCarPass();
    const { guard } = await factories.createExpectedGuest({ guestName: 'Zoë Adler' });
    await factories.createExpectedGuest({ guestName: 'Émile Roux' });
    await checkInVisitor(await factories.createExpectedGuest({ guestName: 'Aiko Tanaka' }));

    expect(await listExpectedVisitors(guard)).toEqual([
      'Émile Roux',
      'Zoë Adler',
      'BXY900',
      'Aiko Tanaka',
    ]);
  });

  it.each([
    ['2027-01-08T22:59:59Z', ['Friday’s guest']],
    ['2027-01-08T23:00:00Z', ['Saturday’s guest']],
  ])('at %s are %j', async (now, expectedVisitors) => {
    const { guard } = await factories.createExpectedGuest({ guestName: 'Friday’s guest' });
    await factories.createExpectedGuest({
      fields: { guestName: 'Saturday’s guest', date: '2027-01-09' },
    });
    clock.setTime(now);

    expect(await listExpectedVisitors(guard)).toEqual(expectedVisitors);
  });

  it('omit a car whose time is over', async () => {
    const { staff } = await createAfternoonCarPass();
    clock.setTime('2027-01-08T15:00:00Z');

    expect(await listExpectedVisitors(staff)).toEqual([]);
  });

  it('omit a revoked pass', async () => {
    const { guard, staff, request } = await factories.createExpectedGuest();
    await postRequestAction(staff, request, 'revoke-pass');

    expect(await listExpectedVisitors(guard)).toEqual([]);
  });
});

describe('the search', () => {
  it.each([
    ['emile', ['Émile Roux']],
    ['b-xy 900', ['BXY900']],
    ['Kenji', ['Émile Roux']],
    ['brightline', ['Émile Roux']],
    ['Nobody', []],
  ])('for "%s" returns %j', async (search, expectedVisitors) => {
    const author = await factories.createTenant({
      section: 'office',
      displayName: 'Kenji Mori',
      accountName: 'Brightline',
    });
    const { guard } = await factories.createExpectedGuest({ author, guestName: 'Émile Roux' });
    await createAfternoonCarPass();

    expect(await searchVisitors(guard, search)).toEqual(expectedVisitors);
  });

  it('finds a code in lower case', async () => {
    const { guard, request } = await factories.createExpectedGuest();

    expect(await searchVisitors(guard, request.pass.code.toLowerCase())).toEqual(['Priya Nair']);
  });

  it('finds a revoked pass, so that the guard can tell the guest', async () => {
    const { guard, staff, request } = await factories.createExpectedGuest();
    await postRequestAction(staff, request, 'revoke-pass');

    expect(await searchVisitors(guard, 'Priya')).toEqual(['Priya Nair']);
  });
});

describe('a check-in', () => {
  it('alerts the host once, also when guards repeat it concurrently', async () => {
    const visit = await factories.createExpectedGuest();

    const { alerts } = await capturePushMessage(visit.author, () =>
      runConcurrently(3, () => checkInVisitor(visit).expect(200)),
    );

    expect(alerts).toMatchObject([
      { kind: 'request_checked_in', subject: `Priya Nair · request ${visit.request.number}` },
    ]);
  });

  it('emails the host', async () => {
    const visit = await factories.createExpectedGuest();
    await checkInVisitor(visit);

    await deliverQueuedEmails();

    expect(messageLog.listMessages(visit.author.email).map(email => email.subject)).toContain(
      `Your visitor has arrived: Priya Nair · request ${visit.request.number}`,
    );
  });

  it('is in the host’s timeline', async () => {
    const visit = await factories.createExpectedGuest();

    await checkInVisitor(visit);

    expect((await getRequest(visit.author, visit.request)).events.at(-1)).toMatchObject({
      kind: 'checked_in',
      actorName: 'Tomas Reyes',
    });
  });

  it('makes the list of an assigned guard refetch without an alert', async () => {
    const otherGuard = await factories.createExecutor({ section: 'office' });
    const visit = await factories.createExpectedGuest({ assigneeId: otherGuard.id });

    const message = await capturePushMessage(otherGuard, () => checkInVisitor(visit));

    expect(message).toEqual({ topics: ['requests'], alerts: [] });
  });

  it('leaves the pass valid for a return', async () => {
    const visit = await factories.createExpectedGuest();

    await checkInVisitor(visit);

    expect((await verifyPass(visit.guard, visit.request.pass.code)).body).toMatchObject({
      status: 'valid',
      pass: { checkedInAt: '2027-01-08T09:00:00.000Z' },
    });
  });

  it.each(['2027-01-08T22:59:59Z', '2027-01-09T23:00:00Z'])(
    'at %s, outside the pass’s day, returns 409',
    async now => {
      const visit = await factories.createExpectedGuest({ fields: { date: '2027-01-09' } });
      clock.setTime(now);

      expect((await checkInVisitor(visit)).body.code).toBe('pass_not_valid');
    },
  );

  it('returns 409 for a revoked pass', async () => {
    const visit = await factories.createExpectedGuest();
    await postRequestAction(visit.staff, visit.request, 'revoke-pass');

    expect((await checkInVisitor(visit)).body.code).toBe('pass_not_valid');
  });
});
