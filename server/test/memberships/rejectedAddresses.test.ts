import { describe, expect, it, onTestFinished } from 'vitest';
import { SmtpMailer } from '../../src/adapters/smtpMailer.js';
import { createModules } from '../../src/modules/index.js';
import { generateEmail } from '../factories/users.js';
import { enqueueEmails } from '../support/emails.js';
import { listSchoolItems } from '../support/memberships.js';
import { runQueuedJobs } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { createSmtpError, startSmtpServer } from '../support/smtpServer.js';
import {
  createTaskList,
  db,
  dependencies,
  factories,
  requestAs,
  runJob,
} from '../support/testServer.js';

const manager = await factories.createManager();

function rejectRecipients(responseCode) {
  return { onRcptTo: (_address, _session, callback) => callback(createSmtpError(responseCode)) };
}

/** Queues an email to `to`, and runs the queue against a local SMTP server with `relayOptions`. */
async function sendThroughRelay(to, relayOptions) {
  const relay = await startSmtpServer(0, relayOptions);
  onTestFinished(relay.stop);
  const mailer = new SmtpMailer(relay.url, 'quadra@example.org');
  const taskList = createTaskList(createModules({ ...dependencies, mailer }).jobs);
  await enqueueEmails([{ to, subject: 'Your Quadra invitation', text: 'Hello' }]);
  await runQueuedJobs({ send_email: taskList.send_email });
}

async function createContact(overrides = {}) {
  const email = generateEmail();
  const account = await factories.createBillingAccount({ contactEmails: [email], ...overrides });
  return { billingAccountId: account.id, email };
}

async function listRejections({ email }, query = {}) {
  const items = await listSchoolItems(manager, '/rejected-addresses', { limit: 100, ...query });
  return items.filter(item => item.email === email);
}

function listStoredRejections({ email }) {
  return db.selectFrom('rejectedAddresses').selectAll().where('email', '=', email).execute();
}

describe('an address that the mail server rejects', () => {
  it('is listed once, with its account and its invitation', async () => {
    const contact = await createContact();
    const invitation = await factories.createInvitation(contact);

    await sendThroughRelay(contact.email, rejectRecipients(550));

    expect(await listRejections(contact)).toMatchObject([
      { ...contact, billingAccountName: 'Mia Novak', invitationId: invitation.id },
    ]);
  });

  it('is listed with the member who signs in with it', async () => {
    const parent = await factories.createParent();

    await sendThroughRelay(parent.email, rejectRecipients(550));

    expect(await listRejections(parent)).toMatchObject([{ memberName: 'Elena Novak' }]);
  });

  it('is marked on an account that has not joined', async () => {
    const { email } = await createContact();

    await sendThroughRelay(email, rejectRecipients(550));

    const accounts = await listSchoolItems(manager, '/unjoined-accounts', { limit: 100 });
    expect(accounts.flatMap(account => account.contacts)).toContainEqual(
      expect.objectContaining({ email, isRejected: true }),
    );
  });

  it("refreshes staff's open apps", async () => {
    const message = await capturePushMessage(manager, () =>
      sendThroughRelay(generateEmail(), rejectRecipients(550)),
    );

    expect(message.topics).toEqual(['invitations']);
  });

  it('is removed when a later email is accepted', async () => {
    const contact = await createContact();
    await sendThroughRelay(contact.email, rejectRecipients(550));

    await sendThroughRelay(contact.email, {});

    expect(await listRejections(contact)).toEqual([]);
  });

  it('is not listed in a section that does not use it', async () => {
    const contact = await createContact({ section: 'office' });

    await factories.createEmailRejection(contact);

    expect(await listRejections(contact)).toEqual([]);
  });

  it('is not listed for another account', async () => {
    const contact = await createContact();
    const { billingAccountId } = await createContact();

    await factories.createEmailRejection(contact);

    expect(await listRejections(contact, { billingAccountId })).toEqual([]);
  });

  it("is erased with its user's account", async () => {
    const user = await factories.createUser();
    await factories.createEmailRejection(user);

    await requestAs(user).delete('/me').expect(204);

    expect(await listStoredRejections(user)).toEqual([]);
  });

  it('is erased after a year', async () => {
    const contact = await createContact();
    await factories.createEmailRejection({ ...contact, rejectedAt: new Date(0) });

    await runJob('delete_expired_email_rejections');

    expect(await listStoredRejections(contact)).toEqual([]);
  });
});

it.each([
  ['a rejection of the content', { acknowledgeEmail: () => Promise.reject(createSmtpError(554)) }],
  ['a temporary failure', rejectRecipients(451)],
  ['a missing login', rejectRecipients(530)],
])('lists no address after %s', async (_name, relayOptions) => {
  const contact = await createContact();

  await sendThroughRelay(contact.email, relayOptions);

  expect(await listRejections(contact)).toEqual([]);
});
