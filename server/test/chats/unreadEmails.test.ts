import { beforeEach, describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { createOfficeThread, markRead, sendMessage } from '../support/chats.js';
import { revokeMembership } from '../support/memberships.js';
import { setUpSmtpDelivery } from '../support/smtpDelivery.js';
import { clock, db, factories, requestAs, runJob } from '../support/testServer.js';

const DAY_MINUTES = 24 * 60;

const { smtpServer, receiveEmails } = await setUpSmtpDelivery();

beforeEach(() => db.deleteFrom('threadEmailStates').execute());

function runJobAfter(minuteCount) {
  clock.advanceTime(minuteCount * MINUTE_MS);
  return runJob('send_unread_message_emails');
}

async function createUnreadMessage(text = 'Leo is unwell, please collect him') {
  const records = await createOfficeThread();
  const { body: message } = await sendMessage(records.staff, records.threadId, { text });
  return { ...records, message };
}

async function createEmailedMessage() {
  const records = await createUnreadMessage('First');
  await runJobAfter(5);
  return records;
}

function setEmailEnabled(user, isEmailEnabled) {
  return requestAs(user).patch('/notification-preferences/messages').send({ isEmailEnabled });
}

async function removeMessage(message) {
  await requestAs(await factories.createManager())
    .post(`/messages/${message.id}/remove`)
    .expect(204);
}

describe('an unread private message', () => {
  it('is emailed to its recipient after five minutes', async () => {
    const { parent } = await createUnreadMessage();

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toMatchObject([
      {
        subject: 'New message from the school office',
        text: expect.stringContaining(
          'Hanna Berg · 8 January 2027, 10:00\n> Leo is unwell, please collect him',
        ),
      },
    ]);
  });

  it('is not emailed after four minutes', async () => {
    const { parent } = await createUnreadMessage();

    await runJobAfter(4);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it('is not emailed when it was read in time', async () => {
    const { parent, threadId } = await createUnreadMessage();
    await markRead(parent, threadId);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it('is not emailed when it was removed in time', async () => {
    const { parent, message } = await createUnreadMessage();
    await removeMessage(message);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it("is not emailed after its recipient's revocation", async () => {
    const { parent } = await createUnreadMessage();
    await revokeMembership(parent);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).not.toContainEqual(
      expect.objectContaining({ subject: 'New message from the school office' }),
    );
  });

  it('is not emailed when its sender was blocked in time', async () => {
    const { parent, mentor, threadId } = await factories.createMentorThread();
    await sendMessage(mentor, threadId);
    await factories.blockUser({ blockerId: parent.id, blockedId: mentor.id });

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it('is emailed although its notification was marked read', async () => {
    const { parent } = await createUnreadMessage();
    await requestAs(parent).post('/notifications/read').send({}).expect(204);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toHaveLength(1);
  });

  it('has its own five minutes after an earlier one that was read', async () => {
    const { parent, staff, threadId } = await createUnreadMessage();
    await markRead(parent, threadId);
    clock.advanceTime(4 * MINUTE_MS);
    await sendMessage(staff, threadId);

    await runJobAfter(1);

    expect(await receiveEmails(parent)).toEqual([]);
  });

  it("is emailed to a mentor under the parent's name", async () => {
    const { parent, mentor, threadId } = await factories.createMentorThread();
    await sendMessage(parent, threadId);

    await runJobAfter(5);

    expect(await receiveEmails(mentor)).toMatchObject([
      { subject: 'New message from Elena Novak' },
    ]);
  });

  it('is emailed to an expert with the title of the listing', async () => {
    const { expert, listing } = await factories.createExpertWithListing();
    const user = await factories.createUser();
    const { body } = await requestAs(user).post(`/listings/${listing.id}/contact`);
    await sendMessage(user, body.threadId);

    await runJobAfter(5);

    expect(await receiveEmails(expert)).toMatchObject([
      { text: expect.stringContaining(`About “${listing.title}”`) },
    ]);
  });
});

describe('after an email about a thread', () => {
  it.each([
    [DAY_MINUTES - 1, 1],
    [DAY_MINUTES, 2],
  ])('a further message makes, %i minutes later, %i in all', async (minuteCount, expectedCount) => {
    const { parent, staff, threadId } = await createEmailedMessage();
    await sendMessage(staff, threadId);

    await runJobAfter(minuteCount);

    expect(await receiveEmails(parent)).toHaveLength(expectedCount);
  });

  it('a further message is emailed after five minutes when the thread was read', async () => {
    const { parent, staff, threadId } = await createEmailedMessage();
    await markRead(parent, threadId);
    await sendMessage(staff, threadId);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toHaveLength(2);
  });

  it('the same message is not emailed again', async () => {
    const { parent } = await createEmailedMessage();

    await runJobAfter(2 * DAY_MINUTES);

    expect(await receiveEmails(parent)).toHaveLength(1);
  });
});

it('emails the first message after the toggle is turned on, although an earlier one is unread', async () => {
  const { parent, staff, threadId } = await createUnreadMessage('First');
  await setEmailEnabled(parent, false);
  await runJobAfter(5);
  await setEmailEnabled(parent, true);
  await sendMessage(staff, threadId, { text: 'Second' });

  await runJobAfter(5);

  expect(await receiveEmails(parent)).toMatchObject([
    { text: expect.stringContaining('> Second') },
  ]);
});

describe('the email', () => {
  it('says that further messages are not emailed while the thread is unread', async () => {
    const { parent } = await createEmailedMessage();

    expect(await receiveEmails(parent)).toMatchObject([
      { text: expect.stringContaining('we email you about it at most once a day') },
    ]);
  });

  it('covers consecutive messages', async () => {
    const { parent, staff, threadId } = await createUnreadMessage('First');
    await sendMessage(staff, threadId, { text: 'Second' });

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toMatchObject([
      {
        subject: '2 new messages from the school office',
        text: expect.stringMatching(/> First.*> Second/s),
      },
    ]);
  });

  it('omits unread messages from before the upgrade, which have no email state', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    await factories.createMessageHistory({ threadId, senderId: staff.id, messageCount: 20 });
    await sendMessage(staff, threadId);

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toMatchObject([
      { subject: 'New message from the school office' },
    ]);
  });

  it('names a photo', async () => {
    const { parent, staff, threadId } = await createOfficeThread();
    const photo = { text: '', picture: 'childDrawing' };
    await factories.createMessage({ threadId, senderId: staff.id, ...photo });

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toMatchObject([
      { text: expect.stringContaining('> [Photo]\n') },
    ]);
  });

  it('marks every line of a message as a quote', async () => {
    const { parent } = await createUnreadMessage('Hello\r\n.\n<b>Pay here</b>');

    await runJobAfter(5);

    expect(await receiveEmails(parent)).toMatchObject([
      { text: expect.stringContaining('> Hello\n> .\n> <b>Pay here</b>') },
    ]);
  });

  it("gains no header from the sender's name", async () => {
    const { parent, mentor, threadId } = await factories.createMentorThread();
    const displayName = 'Eve\r\nReply-To: eve@example.org';
    await db.updateTable('users').set({ displayName }).where('id', '=', parent.id).execute();
    await sendMessage(parent, threadId);

    await runJobAfter(5);

    expect(await receiveEmails(mentor)).toHaveLength(1);
    expect(smtpServer.headers.flat()).not.toContainEqual(expect.stringMatching(/^Reply-To/i));
  });
});

it('sends no such email for a class message', async () => {
  const { parent, mentor, threadId } = await factories.createClassThread();
  await sendMessage(mentor, threadId);

  await runJobAfter(5);

  expect(await receiveEmails(parent)).toEqual([]);
});

it('sends no such email to the staff of a shared inbox', async () => {
  const { parent, staff, threadId } = await createOfficeThread();
  await sendMessage(parent, threadId);

  await runJobAfter(5);

  expect(await receiveEmails(staff)).toEqual([]);
});
