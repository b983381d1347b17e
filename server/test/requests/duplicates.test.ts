import { describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { getRequest, listEventKinds, postRequestAction } from '../support/requests.js';
import { factories, messageLog, requestAs } from '../support/testServer.js';

function createReport(overrides = {}) {
  return factories.createRequest({ type: 'problem', ...overrides });
}

function markDuplicate({ staff, request }, original) {
  return postRequestAction(staff, request, 'mark-duplicate', { originalId: original.request.id });
}

function completeReport({ staff, request }) {
  return postRequestAction(staff, request, 'complete').expect(200);
}

function getAsAuthor({ author, request }) {
  return getRequest(author, request);
}

async function createLinkedReports(status = 'in_progress') {
  const author = await factories.createTenant({
    displayName: 'Ivo Petrov',
    accountName: 'Elm Yard',
  });
  const original = await createReport({ author, status });
  const duplicate = await createReport();
  await markDuplicate(duplicate, original).expect(200);
  return { original, duplicate };
}

describe('marking a duplicate', () => {
  it('accepts it', async () => {
    const { duplicate } = await createLinkedReports();

    expect(await getAsAuthor(duplicate)).toMatchObject({ status: 'accepted', isDuplicate: true });
  });

  it('notifies its author once, also when it is repeated', async () => {
    const { original, duplicate } = await createLinkedReports();

    await markDuplicate(duplicate, original).expect(200);

    expect(await listNotifications(duplicate.author)).toMatchObject([
      { kind: 'request_marked_duplicate' },
    ]);
  });

  it.each([
    ['duplicate', 'original'],
    ['original', 'duplicate'],
  ])('links the %s to the %s for staff', async (source, relation) => {
    const reports = await createLinkedReports();

    const { links } = await getRequest(reports[source].staff, reports[source].request);

    expect(links).toMatchObject([{ relation, id: reports[relation].request.id }]);
  });

  it('takes the job from its assignee', async () => {
    const job = await factories.createJob({ type: 'problem' });
    const original = await createReport();

    const { alerts } = await capturePushMessage(job.executor, () => markDuplicate(job, original));

    expect(alerts).toMatchObject([{ kind: 'job_unassigned' }]);
  });

  it('passes its urgency to the original', async () => {
    const [duplicate, original] = [await createReport(), await createReport()];
    await postRequestAction(duplicate.staff, duplicate.request, 'set-urgency', { isUrgent: true });

    await markDuplicate(duplicate, original);

    expect((await getAsAuthor(original)).isUrgent).toBe(true);
  });

  it('moves its own duplicates to the new original', async () => {
    const { original, duplicate } = await createLinkedReports();
    const newOriginal = await createReport({ status: 'in_progress' });
    await markDuplicate(original, newOriginal);

    await completeReport(newOriginal);

    expect((await getAsAuthor(duplicate)).status).toBe('done');
  });

  it.each([
    [{ status: 'done' }, 'invalid_original'],
    [{ type: 'taxi' }, 'invalid_original'],
    [{ section: 'office' }, 'not_found'],
  ])('rejects an original with %j as %s', async (overrides, expectedCode) => {
    const response = await markDuplicate(await createReport(), await createReport(overrides));

    expect(response.body.code).toBe(expectedCode);
  });

  it('rejects the report itself as the original', async () => {
    const report = await createReport();

    expect((await markDuplicate(report, report)).body.code).toBe('invalid_original');
  });

  it('lets one of two opposite concurrent markings win', async () => {
    const [first, second] = [await createReport(), await createReport()];

    const responses = await Promise.all([
      markDuplicate(first, second),
      markDuplicate(second, first),
    ]);

    expect(responses.map(response => response.status).toSorted()).toEqual([200, 409]);
  });
});

describe('completing the original', () => {
  it('records every step of the duplicate', async () => {
    const { original, duplicate } = await createLinkedReports();

    await completeReport(original);

    expect(listEventKinds(await getAsAuthor(duplicate))).toEqual([
      'submitted',
      'accepted',
      'marked_duplicate',
      'started',
      'completed',
    ]);
  });

  it('emails the author of the duplicate about their own request', async () => {
    const { original, duplicate } = await createLinkedReports();
    await completeReport(original);

    await deliverQueuedEmails();

    expect(messageLog.listMessages(duplicate.author.email)).toMatchObject([
      { subject: `Your request is done: Problem report · request ${duplicate.request.number}` },
    ]);
  });

  it.each([
    ['duplicate', 'original'],
    ['original', 'duplicate'],
  ])('shows the author of the %s nothing of the %s', async (ownName, otherName) => {
    const reports = await createLinkedReports();
    const { id, userId, authorName, billingAccountName } = reports[otherName].request;
    await completeReport(reports.original);

    const visibleData = [
      await getAsAuthor(reports[ownName]),
      await listNotifications(reports[ownName].author),
    ];

    expect(JSON.stringify(visibleData)).not.toMatch(
      new RegExp([id, userId, authorName, billingAccountName].join('|')),
    );
  });

  it('leaves a report open that is no longer marked', async () => {
    const { original, duplicate } = await createLinkedReports();
    await postRequestAction(duplicate.staff, duplicate.request, 'unmark-duplicate');

    await completeReport(original);

    expect((await getAsAuthor(duplicate)).status).toBe('accepted');
  });

  it('leaves a rejected duplicate rejected', async () => {
    const { original, duplicate } = await createLinkedReports();
    await postRequestAction(duplicate.staff, duplicate.request, 'reject', { reason: 'Abusive.' });

    await completeReport(original);

    expect((await getAsAuthor(duplicate)).status).toBe('rejected');
  });
});

describe.each([
  [
    'is rejected',
    ({ staff, request }) => postRequestAction(staff, request, 'reject', { reason: 'No.' }),
  ],
  ['is cancelled', ({ author, request }) => postRequestAction(author, request, 'cancel')],
  ['loses its membership', ({ author }) => revokeMembership(author)],
  ['is erased with its account', ({ author }) => requestAs(author).delete('/me')],
])('an original that %s', (_, closeReport) => {
  it('returns its duplicate to the queue', async () => {
    const { original, duplicate } = await createLinkedReports('new');

    await closeReport(original);

    expect(await getAsAuthor(duplicate)).toMatchObject({ status: 'accepted', isDuplicate: false });
  });

  it('notifies staff about its duplicate', async () => {
    const { original, duplicate } = await createLinkedReports('new');

    await closeReport(original);

    expect(await listNotifications(duplicate.staff)).toContainEqual(
      expect.objectContaining({ kind: 'request_unmarked_duplicate', refId: duplicate.request.id }),
    );
  });
});
