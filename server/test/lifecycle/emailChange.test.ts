import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import {
  createWrongCode,
  receiveChangeCodes,
  requestEmailChange,
} from '../support/accountCodes.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { fetchAccount, linkMembership, listEmailedCodes } from '../support/memberships.js';
import { capturePushMessage } from '../support/push.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import { clock, createAppWith, factories, requestAs } from '../support/testServer.js';

function changeEmail(user, body) {
  return requestAs(user).post('/me/email').send(body);
}

function submitWrongCode(user, codes, fieldName = 'newCode') {
  return changeEmail(user, { ...codes, [fieldName]: createWrongCode(codes[fieldName]) });
}

async function startChange(email?) {
  const user = await factories.createParent();
  return { user, codes: await receiveChangeCodes(user, email) };
}

async function getSignedInUserId(email) {
  const { body } = await verifyCode(await receiveCode(email)).expect(200);
  return body.user.id;
}

describe('a change with both codes', () => {
  it('returns the user with the new address', async () => {
    const { user, codes } = await startChange();

    const response = await changeEmail(user, codes);

    expect(response.body).toMatchObject({ id: user.id, email: codes.email });
  });

  it('moves sign-in to the new address', async () => {
    const { user, codes } = await startChange();

    await changeEmail(user, codes).expect(200);

    expect(await getSignedInUserId(codes.email)).toBe(user.id);
  });

  it('ends sign-in with the old address', async () => {
    const { user, codes } = await startChange();

    await changeEmail(user, codes).expect(200);

    expect(await getSignedInUserId(user.email)).not.toBe(user.id);
  });

  it('succeeds again after a lost response', async () => {
    const { user, codes } = await startChange();
    await changeEmail(user, codes).expect(200);

    expect((await changeEmail(user, codes)).status).toBe(200);
  });

  it("is published to the section's staff", async () => {
    const { user, codes } = await startChange();

    const message = await capturePushMessage(
      await factories.createStaff({ section: 'school' }),
      () => changeEmail(user, codes),
    );

    expect(message.topics).toEqual(['memberships']);
  });

  it('adds an address to a user who signs in by phone', async () => {
    const user = await factories.createUser({ email: null, phone: '+4915123456780' });
    const codes = await receiveChangeCodes(user);

    const response = await changeEmail(user, codes);

    expect(response.body).toMatchObject({ email: codes.email, phone: user.phone });
  });

  it('invalidates the codes of another pending change', async () => {
    const { user, codes } = await startChange();
    await changeEmail(user, await receiveChangeCodes(user)).expect(200);

    const response = await changeEmail(user, codes);

    expect(response.body.fieldErrors.currentCode.code).toBe('code_expired');
  });
});

describe("the staff's invitations", () => {
  it('can be redeemed although they went to the old address', async () => {
    const { user, codes } = await startChange();
    const { code } = await factories.createInvitation({ email: user.email });
    await changeEmail(user, codes).expect(200);

    expect((await linkMembership(user, code)).body.status).toBe('pending');
  });

  it("skip the new address when it becomes the account's contact", async () => {
    const { user, codes } = await startChange();
    await changeEmail(user, codes).expect(200);

    await requestAs(await factories.createManager())
      .put(`/billing-accounts/${user.billingAccountId}`)
      .send({ ...(await fetchAccount(user)), contactEmails: [codes.email] })
      .expect(200);

    expect(await listEmailedCodes(codes.email)).toEqual([]);
  });
});

describe('the codes', () => {
  it.each(['currentCode', 'newCode'])('rejects a wrong %s', async fieldName => {
    const { user, codes } = await startChange();

    const response = await submitWrongCode(user, codes, fieldName);

    expect(response.body.fieldErrors[fieldName].code).toBe('code_incorrect');
  });

  it('keeps the correct code valid when the other one is wrong', async () => {
    const { user, codes } = await startChange();
    await submitWrongCode(user, codes).expect(422);

    expect((await changeEmail(user, codes)).status).toBe(200);
  });

  it('rejects them for another address', async () => {
    const { user, codes } = await startChange();

    const response = await changeEmail(user, { ...codes, email: generateEmail() });

    expect(response.status).toBe(422);
  });

  it('rejects them at sign-in', async () => {
    const { user, codes } = await startChange();

    const response = await verifyCode({ email: user.email, code: codes.currentCode });

    expect(response.status).toBe(422);
  });

  it('rejects them after 10 minutes', async () => {
    const { user, codes } = await startChange();
    clock.advanceTime(10 * MINUTE_MS);

    const response = await changeEmail(user, codes);

    expect(response.body.fieldErrors.currentCode.code).toBe('code_expired');
  });

  it('compares only five of many concurrent attempts', async () => {
    const { user, codes } = await startChange();

    const responses = await runConcurrently(8, () => submitWrongCode(user, codes));

    expect(countStatuses(responses)).toEqual({ 422: 5, 429: 3 });
  });

  it('rejects them after five wrong attempts', async () => {
    const { user, codes } = await startChange();
    await runConcurrently(5, () => submitWrongCode(user, codes));

    expect((await changeEmail(user, codes)).body.code).toBe('too_many_attempts');
  });
});

describe('POST /me/email/code', () => {
  it('rejects the current address in another spelling', async () => {
    const user = await factories.createUser();

    const response = await requestEmailChange(user, user.email.toUpperCase());

    expect(response.body.fieldErrors.email.code).toBe('email_unchanged');
  });

  it('allows a user 10 requests an hour, whatever the new address', async () => {
    const user = await factories.createUser();

    const responses = await runConcurrently(11, () => requestEmailChange(user));

    expect(countStatuses(responses)).toEqual({ 204: 10, 429: 1 });
  });

  it('sends a new address 10 codes an hour, whoever requests them', async () => {
    const email = generateEmail();

    const responses = await runConcurrently(11, async () =>
      requestEmailChange(await factories.createUser(), email),
    );

    expect(countStatuses(responses)).toEqual({ 204: 10, 429: 1 });
  });

  it('returns 429 after 30 codes in a day', async () => {
    const user = await factories.createUser();
    await setRateLimitUsage(`dailyCodesPerRecipient:changeFrom:${user.email}`, 30);

    expect((await requestEmailChange(user)).status).toBe(429);
  });

  it('returns 503 when the mail server fails', async () => {
    const app = createAppWith({
      mailer: { sendEmail: () => Promise.reject(new Error('Timeout')) },
    });

    const response = await requestAs(await factories.createUser(), app)
      .post('/me/email/code')
      .send({ email: generateEmail() });

    expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });
});

describe('an address in use', () => {
  it.each(['currentCode', 'newCode'])(
    "gets a free address's response to a wrong %s",
    async fieldName => {
      const { user, codes: freeCodes } = await startChange();
      const usedCodes = await receiveChangeCodes(user, (await factories.createUser()).email);

      const freeResponse = await submitWrongCode(user, freeCodes, fieldName);
      const usedResponse = await submitWrongCode(user, usedCodes, fieldName);

      expect(usedResponse.body).toEqual(freeResponse.body);
    },
  );

  it('returns 409 to a user who has both codes', async () => {
    const { user, codes } = await startChange((await factories.createUser()).email.toUpperCase());

    const response = await changeEmail(user, codes);

    expect(response.body).toMatchObject({ status: 409, code: 'email_in_use' });
  });

  it('stays with its owner', async () => {
    const owner = await factories.createUser();
    const { user, codes } = await startChange(owner.email);

    await changeEmail(user, codes);

    expect(await getSignedInUserId(owner.email)).toBe(owner.id);
  });

  it("keeps its owner's sign-in code valid", async () => {
    const owner = await factories.createUser();
    const credentials = await receiveCode(owner.email);

    await startChange(owner.email);

    expect((await verifyCode(credentials)).status).toBe(200);
  });

  it('goes to one of two users who confirm it concurrently', async () => {
    const email = generateEmail();
    const changes = [await startChange(email), await startChange(email)];

    const responses = await Promise.all(changes.map(({ user, codes }) => changeEmail(user, codes)));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });
});
