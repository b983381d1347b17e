import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { notificationCategorySchema } from '../../src/modules/notifications/notifications.schemas.js';
import { createOfficeThread, sendMessage } from '../support/chats.js';
import { changeMembership } from '../support/memberships.js';
import { publishNewsItem } from '../support/news.js';
import { capturePushMessage } from '../support/push.js';
import { postRequestAction } from '../support/requests.js';
import { cancelBooking } from '../support/rooms.js';
import { setUpSmtpDelivery } from '../support/smtpDelivery.js';
import { clock, factories, requestAs, runJob } from '../support/testServer.js';

const { receiveEmails } = await setUpSmtpDelivery();

// Each scenario returns a user, and the action that notifies that user once.

async function createInvoiceScenario() {
  const user = await factories.createParent();
  const { billingAccountId } = user;
  return { user, runAction: () => factories.createInvoice({ billingAccountId }) };
}

async function createMessageScenario() {
  const { parent: user, staff, threadId } = await createOfficeThread();
  async function runAction() {
    await sendMessage(staff, threadId);
    clock.advanceTime(5 * MINUTE_MS);
    await runJob('send_unread_message_emails');
  }
  return { user, runAction };
}

async function createAnnouncementScenario() {
  const user = await factories.createOfficeTenant();
  const staff = await factories.createStaff({ section: 'office' });
  const announcement = { section: 'office', kind: 'announcement' };
  return { user, runAction: () => publishNewsItem(staff, announcement) };
}

async function createCommentScenario() {
  const { author: user, staff, request } = await factories.createRequest();
  const comment = { text: 'Which gate?' };
  return { user, runAction: () => postRequestAction(staff, request, 'comments', comment) };
}

async function createJobScenario() {
  const user = await factories.createExecutor();
  const { staff, request } = await factories.createRequest({ type: 'taxi', status: 'accepted' });
  const assignment = { assigneeId: user.id };
  return { user, runAction: () => postRequestAction(staff, request, 'assign', assignment) };
}

async function createBookingScenario() {
  const user = await factories.createOfficeTenant();
  const staff = await factories.createStaff({ section: 'office' });
  const booking = await factories.createBooking({ tenant: user });
  return { user, runAction: () => cancelBooking(staff, booking) };
}

async function createDocumentScenario() {
  const user = await factories.createMember({ section: 'expert' });
  return { user, runAction: () => factories.createDocument({ expert: user }) };
}

async function createApprovalScenario() {
  const user = await factories.createPendingMember();
  const manager = await factories.createManager();
  return { user, runAction: () => changeMembership(manager, 'approve', user) };
}

const CASES = [
  ['billing', 'a new invoice', createInvoiceScenario],
  ['messages', 'an unread message', createMessageScenario],
  ['announcements', 'an announcement', createAnnouncementScenario],
  ['requests', 'a comment', createCommentScenario],
  ['requests', 'a new job', createJobScenario],
  ['bookings', 'a cancellation', createBookingScenario],
  ['documents', 'a document to sign', createDocumentScenario],
  ['memberships', 'an approval', createApprovalScenario],
];

it('has a case for each category', () => {
  const categories = new Set(CASES.map(([category]) => category));

  expect(categories).toEqual(new Set(notificationCategorySchema.options));
});

describe.each(CASES)('category "%s", for %s', (category, _description, createScenario) => {
  it.each([
    [{ isAlertEnabled: false }, { alertCount: 0, emailCount: 1 }],
    [{ isEmailEnabled: false }, { alertCount: 1, emailCount: 0 }],
  ])('with %j delivers %j', async (preference, expectedCounts) => {
    const { user, runAction } = await createScenario();
    await requestAs(user).patch(`/notification-preferences/${category}`).send(preference);

    const { alerts } = await capturePushMessage(user, async () => {
      await runAction();
      // An announcement's notifications come from a queued job.
      await receiveEmails(user);
    });

    const emails = await receiveEmails(user);
    expect({ alertCount: alerts.length, emailCount: emails.length }).toEqual(expectedCounts);
  });
});
