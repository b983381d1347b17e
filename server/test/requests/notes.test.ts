import { describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { deliverQueuedEmails } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { getRequest, postRequestAction } from '../support/requests.js';
import { clock, db, factories, messageLog, requestAs } from '../support/testServer.js';

const NOTE_TEXT = 'Zanzibar Plumbing overcharged us last time.';

function addNote(user, request, overrides = {}) {
  return postRequestAction(user, request, 'notes', { text: NOTE_TEXT, ...overrides });
}

describe.each([
  { description: 'a member', role: 'member', isAssignee: false },
  { description: 'staff', role: 'staff', isAssignee: false },
  { description: 'a manager and the assignee', role: 'manager', isAssignee: true },
  { description: 'an executor and the assignee', role: 'executor', isAssignee: true },
])('for an author who is $description, a note', ({ role, isAssignee }) => {
  /** The `writer` is the one whose note would notify the author, if that were another person. */
  async function createOwnReport() {
    const author = await factories.createMember({ section: 'apartment', role });
    const executor = await factories.createExecutor();
    const assigneeId = isAssignee ? author.id : executor.id;
    const report = await factories.createRequest({ author, type: 'problem', assigneeId });
    clock.setTime('2027-01-08T09:30:00Z');
    return { ...report, writer: isAssignee ? report.staff : executor };
  }

  /** Returns the body of every read that can include the request or a notification about it. */
  async function readResponses(author, request) {
    const paths = [
      '/home',
      '/notifications',
      '/requests',
      `/requests/${request.id}`,
      '/requests/jobs',
      '/requests/jobs?search=Zanzibar',
      '/requests/queue?section=apartment',
      '/requests/queue?section=apartment&search=Zanzibar',
    ];
    const responses = await Promise.all(paths.map(path => requestAs(author).get(path)));
    return responses.map(response => response.body);
  }

  it('changes no response', async () => {
    const { author, writer, request } = await createOwnReport();
    const earlierResponses = await readResponses(author, request);

    await addNote(writer, request).expect(200);

    expect(await readResponses(author, request)).toEqual(earlierResponses);
  });

  it.each(['comments', 'cancel'])('is not in the response to "%s"', async action => {
    const { author, writer, request } = await createOwnReport();
    await addNote(writer, request).expect(200);

    const response = await postRequestAction(author, request, action, { text: 'Hello' }).expect(
      200,
    );

    expect(response.text).not.toContain('Zanzibar');
  });

  it('is not in the response to a resent request', async () => {
    const { author, writer, request } = await createOwnReport();
    await addNote(writer, request).expect(200);

    const response = await requestAs(author)
      .post('/requests')
      .send({ clientId: request.clientId })
      .expect(201);

    expect(response.text).not.toContain('Zanzibar');
  });

  it('causes no alert', async () => {
    const { author, writer, request } = await createOwnReport();

    const message = await capturePushMessage(author, () => addNote(writer, request).expect(200));

    expect(message?.alerts ?? []).toEqual([]);
  });

  it('causes no email, and is not in the one about the outcome', async () => {
    const { author, writer, staff, request } = await createOwnReport();
    await addNote(writer, request).expect(200);
    await postRequestAction(staff, request, 'reject', { reason: 'It is not ours to repair.' });

    await deliverQueuedEmails();

    expect(messageLog.listMessages(author.email)).toMatchObject([
      {
        subject: `Your request was rejected: Problem report · request ${request.number}`,
        text: expect.not.stringContaining('Zanzibar'),
      },
    ]);
  });

  it('cannot be written by the author', async () => {
    const { author, request } = await createOwnReport();

    expect((await addNote(author, request)).status).toBe(403);
  });
});

it.each([
  ['staff', 'executor'],
  ['executor', 'staff'],
])('shows a note by the %s to the %s', async (writer, reader) => {
  const job = await factories.createJob();

  await addNote(job[writer], job.request);

  expect((await getRequest(job[reader], job.request)).notes).toMatchObject([
    { text: NOTE_TEXT, actorName: job[writer].displayName, isOwn: false },
  ]);
});

it.each([
  ['staff', 'executor'],
  ['executor', 'staff'],
])('for a note by the %s, alerts the %s', async (writer, reader) => {
  const job = await factories.createJob();

  const { alerts } = await capturePushMessage(job[reader], () => addNote(job[writer], job.request));

  expect(alerts).toMatchObject([{ kind: 'request_note_added', refId: job.request.id }]);
});

it('makes a colleague’s open request refetch', async () => {
  const { staff, request } = await factories.createRequest();

  const message = await capturePushMessage(await factories.createStaff(), () =>
    addNote(staff, request),
  );

  expect(message).toEqual({ topics: ['requests'], alerts: [] });
});

it('does not alert an assignee who has left the section', async () => {
  const { staff, executor, request } = await factories.createJob({ status: 'done' });
  await revokeMembership(executor);

  expect(await capturePushMessage(executor, () => addNote(staff, request))).toBeUndefined();
});

it('keeps the first note of a repeated client id', async () => {
  const { staff, request } = await factories.createRequest();
  await addNote(staff, request, { clientId: 'first' });

  const response = await addNote(staff, request, { clientId: 'first', text: 'Edited.' });

  expect(response).toMatchObject({
    headers: { 'idempotent-replayed': 'true' },
    body: { notes: [{ text: NOTE_TEXT }] },
  });
});

it('returns 409 for the 201st note', async () => {
  const { staff, request } = await factories.createRequest();
  const note = { requestId: request.id, actorId: staff.id, text: 'Noted.', createdAt: clock.now() };
  await db.insertInto('requestNotes').values(Array(200).fill(note)).execute();

  expect((await addNote(staff, request)).body.code).toBe('too_many_notes');
});
