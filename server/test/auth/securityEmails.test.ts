import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { DAY_MS } from '../../src/common/dates.js';
import { notificationCategorySchema } from '../../src/modules/notifications/notifications.schemas.js';
import { generateEmail } from '../factories/users.js';
import { completeEmailChange, receiveChangeCodes } from '../support/accountCodes.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import { startSmtpApp } from '../support/smtpApp.js';
import { clock, factories, requestAs } from '../support/testServer.js';

async function signIn(email, deviceName = 'Pixel 8') {
  await verifyCode({ ...(await receiveCode(email)), deviceName }).expect(200);
}

function disableAllEmails(user) {
  return Promise.all(
    notificationCategorySchema.options.map(category =>
      requestAs(user)
        .patch(`/notification-preferences/${category}`)
        .send({ isEmailEnabled: false })
        .expect(200),
    ),
  );
}

async function createUserWithQueuedEmail() {
  const { expert, listing } = await factories.createExpertWithListing();
  const manager = await factories.createManager({ section: 'expert' });
  await requestAs(manager).post(`/listings/${listing.id}/take-down`).expect(204);
  return expert;
}

function getCode({ text }) {
  return text.slice(0, 6);
}

describe('a sign-in', () => {
  it('on a further phone is emailed with the phone and the local time', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const { email } = await factories.createUser();

    await signIn(email);

    expect(await listReceivedEmails(email)).toMatchObject([
      {
        subject: 'New sign-in to your Quadra account',
        text: expect.stringContaining('Phone: Pixel 8\nTime: 8 January 2027 at 10:00'),
      },
    ]);
  });

  it('is emailed although every email toggle is off', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    await disableAllEmails(user);

    await signIn(user.email);

    expect(await listReceivedEmails(user.email)).toHaveLength(1);
  });

  it('keeps the device name in the body, out of the headers', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const { email } = await factories.createUser();
    const deviceName = 'Bcc: <b>other@example.org</b> =?utf-8?q?=0D=0A?=';

    await signIn(email, deviceName);

    expect(await listReceivedEmails(email)).toMatchObject([
      {
        text: expect.stringContaining(deviceName),
        headerText: expect.not.stringContaining('other@'),
      },
    ]);
  });

  it('on the first phone is not emailed', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const email = generateEmail();

    await signIn(email);

    expect(await listReceivedEmails(email)).toEqual([]);
  });

  it.each([
    ['signed out', user => requestAs(user).post('/auth/sign-out')],
    ['expired', () => clock.advanceTime(91 * DAY_MS)],
  ])('is not emailed when the other session has %s', async (_description, endSession) => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    await endSession(user);

    await signIn(user.email);

    expect(await listReceivedEmails(user.email)).toEqual([]);
  });
});

describe('a change of address', () => {
  it('succeeds with the code that each mailbox received', async () => {
    const { app, listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    const email = generateEmail();
    await requestAs(user, app).post('/me/email/code').send({ email });
    const [currentCode] = (await listReceivedEmails(user.email)).map(getCode);
    const [newCode] = (await listReceivedEmails(email)).map(getCode);

    const response = await requestAs(user).post('/me/email').send({ email, currentCode, newCode });

    expect(response.body.email).toBe(email);
  });

  it('does not disclose the current address to the new mailbox', async () => {
    const { app, listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    const email = generateEmail();

    await requestAs(user, app).post('/me/email/code').send({ email });

    expect(await listReceivedEmails(email)).toMatchObject([
      { text: expect.not.stringContaining(user.email) },
    ]);
  });

  it('is reported to the old mailbox', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();

    const email = await completeEmailChange(user);

    expect(await listReceivedEmails(user.email)).toMatchObject([
      {
        subject: 'Your Quadra email address was changed',
        text: expect.stringContaining(`now uses ${email}`),
      },
    ]);
  });

  it('is not reported when the address is in use', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    const codes = await receiveChangeCodes(user, (await factories.createUser()).email);

    await requestAs(user).post('/me/email').send(codes).expect(409);

    expect(await listReceivedEmails(user.email)).toEqual([]);
  });
});

describe('an email that was queued before a change of address', () => {
  it('goes to the new address', async () => {
    const { listReceivedEmails } = await startSmtpApp();

    const email = await completeEmailChange(await createUserWithQueuedEmail());

    expect(await listReceivedEmails(email)).toMatchObject([
      { subject: 'Your listing was taken down' },
    ]);
  });

  it('goes to the old address if it reports a sign-in', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await factories.createUser();
    await signIn(user.email);

    await completeEmailChange(user);

    expect(await listReceivedEmails(user.email)).toContainEqual(
      expect.objectContaining({ subject: 'New sign-in to your Quadra account' }),
    );
  });

  it('is not sent once the account is deleted', async () => {
    const { listReceivedEmails } = await startSmtpApp();
    const user = await createUserWithQueuedEmail();
    await completeEmailChange(user);

    await requestAs(user).delete('/me').expect(204);

    expect(await listReceivedEmails(user.email)).toMatchObject([
      { subject: 'Your Quadra email address was changed' },
    ]);
  });
});

it("emails the deletion page's code with its purpose", async () => {
  const { app, listReceivedEmails } = await startSmtpApp();
  const { email } = await factories.createUser();

  await supertest(app).post('/delete-account').type('form').send({ email });

  expect(await listReceivedEmails(email)).toMatchObject([
    { text: expect.stringMatching(/^\d{6} is your code to delete your Quadra account/) },
  ]);
});

it.each(['/me/email/code', '/delete-account'])(
  'rejects an address with a header at %s',
  async path => {
    const email = 'mia@example.org\r\nBcc: other@example.org';

    const response = await requestAs(await factories.createUser())
      .post(path)
      .send({ email });

    expect(response.status).toBe(422);
  },
);
