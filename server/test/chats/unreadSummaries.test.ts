import { beforeEach, describe, expect, it } from 'vitest';
import { createOfficeThread, markRead, sendMessage } from '../support/chats.js';
import { setUpSmtpDelivery } from '../support/smtpDelivery.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

// The test clock reads 10:00 on 2027-01-08 in Europe/Berlin.
const SUMMARY_TIME = '2027-01-08T17:00:00+01:00';

const { receiveEmails } = await setUpSmtpDelivery();

beforeEach(() => db.deleteFrom('threadEmailStates').execute());

function runJobAt(time) {
  clock.setTime(time);
  return runJob('send_unread_message_summaries');
}

async function createClassMessage() {
  const records = await factories.createClassThread();
  await sendMessage(records.mentor, records.threadId);
  return records;
}

async function createInboxMessage() {
  const records = await createOfficeThread();
  await sendMessage(records.parent, records.threadId);
  return records;
}

describe('the summary of a class thread', () => {
  it('counts its unread messages at 17:00', async () => {
    const { parent, otherParent, threadId, schoolClass } = await createClassMessage();
    await sendMessage(otherParent, threadId);

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(parent)).toMatchObject([
      {
        subject: 'Your unread messages in Quadra',
        text: expect.stringContaining(`Class ${schoolClass.name}: 2 new messages`),
      },
    ]);
  });

  it('is not sent before 17:00', async () => {
    const { parent } = await createClassMessage();

    await runJobAt('2027-01-08T16:59:00+01:00');

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it('is not sent when the thread was read', async () => {
    const { parent, threadId } = await createClassMessage();
    await markRead(parent, threadId);

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it('is not sent when the email toggle of Messages is off', async () => {
    const { parent } = await createClassMessage();
    await requestAs(parent)
      .patch('/notification-preferences/messages')
      .send({ isEmailEnabled: false });

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it.each([
    ['2027-01-08T23:45:00+01:00', 1],
    ['2027-01-09T17:00:00+01:00', 2],
  ])('and a later message make, by %s, %i in all', async (time, expectedCount) => {
    const { parent, mentor, threadId } = await createClassMessage();
    await runJobAt(SUMMARY_TIME);
    await sendMessage(mentor, threadId);

    await runJobAt(time);

    expect(await receiveEmails(parent)).toHaveLength(expectedCount);
  });

  it('is not repeated without a new message', async () => {
    const { parent } = await createClassMessage();
    await runJobAt(SUMMARY_TIME);

    await runJobAt('2027-01-09T17:00:00+01:00');

    expect(await receiveEmails(parent)).toHaveLength(1);
  });
});

describe('the summary of a shared inbox', () => {
  it('counts its unread threads in one email', async () => {
    const { staff } = await createInboxMessage();
    await createInboxMessage();

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(staff)).toMatchObject([
      { text: expect.stringContaining('School inbox: new messages in 2 chats') },
    ]);
  });

  it('is not sent when a colleague has read the thread', async () => {
    const { staff, threadId } = await createInboxMessage();
    await markRead(await factories.createManager(), threadId);

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(staff)).toEqual([]);
  });

  it('is not sent to former staff', async () => {
    const { staff } = await createInboxMessage();
    await factories.setMembershipStatus({ membershipId: staff.membershipId, status: 'revoked' });

    await runJobAt(SUMMARY_TIME);

    expect(await receiveEmails(staff)).toEqual([]);
  });
});
