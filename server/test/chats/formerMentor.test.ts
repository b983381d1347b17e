import { describe, expect, it } from 'vitest';
import { fetchItems, fetchMessageTexts, fetchThread, sendMessage } from '../support/chats.js';
import { revokeMembership } from '../support/memberships.js';
import { listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, requestAs } from '../support/testServer.js';

async function createMentorThread() {
  const { parent, mentor, schoolClass } = await factories.createClassThread();
  const target = { kind: 'mentor', mentorId: mentor.id };
  const { id: threadId } = await factories.createThread({ userId: parent.id, ...target });
  await sendMessage(parent, threadId, { clientId: 'first', text: 'How is Mia doing?' });
  return { parent, mentor, schoolClass, threadId };
}

async function moveStudent({ parent }) {
  const client = requestAs(await factories.createManager());
  const path = `/billing-accounts/${parent.billingAccountId}`;
  const { body: student } = await client.get(path);
  const { id: classId } = await factories.createClass();
  await client
    .put(path)
    .send({ ...student, classId })
    .expect(200);
}

function replaceMentor({ schoolClass }) {
  return factories.replaceMentor(schoolClass);
}

describe.each([
  ['the class gets a new mentor', replaceMentor],
  ['the student changes class', moveStudent],
])('after %s', (_description, endMentorship) => {
  it.each(['parent', 'mentor'])(
    'returns the thread to the %s as former and read-only',
    async role => {
      const records = await createMentorThread();

      await endMentorship(records);

      expect(await fetchThread(records[role], records.threadId)).toMatchObject({
        isFormerMentor: true,
        canSend: false,
      });
    },
  );

  it.each(['parent', 'mentor'])('rejects a message from the %s', async role => {
    const records = await createMentorThread();
    await endMentorship(records);

    const response = await sendMessage(records[role], records.threadId);

    expect(response.body).toMatchObject({ status: 409, code: 'thread_closed' });
  });

  it('keeps the messages readable', async () => {
    const records = await createMentorThread();

    await endMentorship(records);

    expect(await fetchMessageTexts(records.parent, records.threadId)).toEqual([
      'How is Mia doing?',
    ]);
  });

  it('publishes the topic "threads" to the former mentor', async () => {
    const records = await createMentorThread();

    const message = await capturePushMessage(records.mentor, () => endMentorship(records));

    expect(message.topics).toContain('threads');
  });
});

it.each([
  ['mentor', 0, 'a new mentor', replaceMentor],
  ['parent', 1, 'a new mentor', replaceMentor],
  ['parent', 0, 'a change of class', moveStudent],
])(
  'leaves the %s %d notifications of the class thread after %s',
  async (role, expectedCount, _description, applyChange) => {
    const records = await factories.createClassThread();
    await sendMessage(records.otherParent, records.threadId);

    await applyChange(records);

    expect(await listNotifications(records[role])).toHaveLength(expectedCount);
  },
);

it('lists the new mentor as a contact, with the name of the student', async () => {
  const { parent, schoolClass } = await createMentorThread();

  const newMentor = await factories.replaceMentor(schoolClass);

  const [contact] = await fetchItems(parent, '/threads/contacts');
  expect(contact).toMatchObject({
    target: { mentorId: newMentor.id },
    studentNames: ['Mia Novak'],
  });
});

it("keeps the thread open while the mentor has the parent's other child", async () => {
  const { parent, mentor, schoolClass, threadId } = await createMentorThread();
  const otherClass = await factories.createClass({ mentorId: mentor.id });
  const sibling = await factories.createBillingAccount({ classId: otherClass.id });
  await factories.createMembership({ userId: parent.id, billingAccountId: sibling.id });

  await factories.replaceMentor(schoolClass);

  expect(await fetchThread(parent, threadId)).toMatchObject({
    isFormerMentor: false,
    canSend: true,
  });
});

it('returns the original for a replay of a message from before the change', async () => {
  const { parent, schoolClass, threadId } = await createMentorThread();
  await factories.replaceMentor(schoolClass);

  const response = await sendMessage(parent, threadId, { clientId: 'first' });

  expect(response.body.text).toBe('How is Mia doing?');
});

it.each([
  ['is revoked', revokeMembership],
  ['deletes their account', mentor => requestAs(mentor).delete('/me')],
])(
  'publishes to a parent without a mentor thread when the mentor %s',
  async (_description, removeMentor) => {
    const { parent, mentor } = await factories.createClassThread();

    const message = await capturePushMessage(parent, () => removeMentor(mentor));

    expect(message.topics).toContain('threads');
  },
);
