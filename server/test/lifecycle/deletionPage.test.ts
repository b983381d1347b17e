import supertest from 'supertest';
import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import {
  createWrongCode,
  receiveDeletionCode,
  submitDeletionForm,
} from '../support/accountCodes.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import {
  api,
  clock,
  createAppWith,
  factories,
  logEntries,
  requestAs,
} from '../support/testServer.js';

async function startDeletion() {
  const user = await factories.createParent();
  return { user, fields: await receiveDeletionCode(user.email) };
}

function submitWrongCode({ email, code }) {
  return submitDeletionForm({ email, code: createWrongCode(code) });
}

/** Returns what a visitor without the mailbox sees, with a placeholder for the address. */
async function listVisibleResponses(email) {
  const codeResponse = await submitDeletionForm({ email });
  const guessResponse = await submitWrongCode(await receiveDeletionCode(email));
  return [codeResponse, guessResponse].map(({ status, text }) => ({
    status,
    text: text.replaceAll(email, 'ADDRESS'),
  }));
}

it('names the app and its operator', async () => {
  const response = await api.get('/delete-account').expect('content-type', /html/);

  expect(response.text).toMatch(/Delete your Quadra account[^]*Linden District Services/);
});

describe('the correct code', () => {
  it('deletes the account', async () => {
    const { user, fields } = await startDeletion();

    const response = await submitDeletionForm(fields);

    expect(response.text).toContain('Your account is deleted');
    expect((await requestAs(user).get('/me')).status).toBe(401);
  });

  it("logs the user's id", async () => {
    const { user, fields } = await startDeletion();

    await submitDeletionForm(fields).expect(200);

    expect(logEntries).toContainEqual(expect.objectContaining({ userId: user.id }));
  });

  it('reports that an address has no account', async () => {
    const response = await submitDeletionForm(await receiveDeletionCode(generateEmail()));

    expect(response.text).toContain('There is nothing to delete');
  });

  it('returns 409 to the only admin', async () => {
    const admin = await factories.createAdmin();

    const response = await submitDeletionForm(await receiveDeletionCode(admin.email)).expect(409);

    expect(response.text).toContain('You are the only admin');
  });

  it('works once', async () => {
    const { fields } = await startDeletion();
    await submitDeletionForm(fields).expect(200);

    expect((await submitDeletionForm(fields)).text).toContain('was already used');
  });

  it('is rejected after 10 minutes', async () => {
    const { fields } = await startDeletion();
    clock.advanceTime(10 * MINUTE_MS);

    expect((await submitDeletionForm(fields)).text).toContain('That code has expired');
  });

  it('is rejected after five wrong attempts', async () => {
    const { fields } = await startDeletion();
    await runConcurrently(5, () => submitWrongCode(fields));

    const response = await submitDeletionForm(fields).expect(429);

    expect(response.text).toContain('Too many wrong codes');
  });

  it("is rejected for another user's address", async () => {
    const { fields } = await startDeletion();
    const { email } = await factories.createUser();

    expect((await submitDeletionForm({ ...fields, email })).status).toBe(422);
  });

  it('is rejected at sign-in', async () => {
    const { fields } = await startDeletion();

    expect((await verifyCode(fields)).status).toBe(422);
  });
});

describe('a visitor without the code', () => {
  it('deletes nothing', async () => {
    const { user, fields } = await startDeletion();

    await submitWrongCode(fields).expect(422);

    expect((await requestAs(user).get('/me')).status).toBe(200);
  });

  it('cannot use a sign-in code', async () => {
    const { email } = await factories.createUser();

    expect((await submitDeletionForm(await receiveCode(email))).status).toBe(422);
  });

  it('gets the same pages for an address with and without an account', async () => {
    const { email } = await factories.createUser();

    expect(await listVisibleResponses(email)).toEqual(await listVisibleResponses(generateEmail()));
  });

  it('can request 10 codes an hour for an address', async () => {
    const email = generateEmail();

    const responses = await runConcurrently(11, () => submitDeletionForm({ email }));

    expect(countStatuses(responses)).toEqual({ 200: 10, 429: 1 });
  });

  it('is told when to retry after 30 codes in a day', async () => {
    const email = generateEmail();
    await setRateLimitUsage(`dailyCodesPerRecipient:deletion:${email}`, 30);

    const response = await submitDeletionForm({ email }).expect(429);

    expect(response.text).toContain('Try again in 60 min');
  });

  it("does not use up the address's sign-in codes", async () => {
    const email = generateEmail();
    await runConcurrently(11, () => submitDeletionForm({ email }));

    expect((await api.post('/auth/code/request').send({ email })).status).toBe(204);
  });

  it('is asked for all digits of an incomplete code', async () => {
    const response = await submitDeletionForm({ email: generateEmail(), code: '12' }).expect(422);

    expect(response.text).toContain('Enter the 6 digits');
  });
});

describe('text on the page', () => {
  it('escapes an invalid address', async () => {
    const response = await submitDeletionForm({ email: '"><b>Mia</b>' }).expect(422);

    expect(response.text).toContain('value="&quot;&gt;&lt;b&gt;Mia&lt;/b&gt;"');
  });

  it('escapes a valid address', async () => {
    const response = await submitDeletionForm({ email: "o'neil&lt@example.org" }).expect(200);

    expect(response.text).toContain('We sent a code to o&#39;neil&amp;lt@example.org');
  });

  it("escapes the operator's name", async () => {
    const app = createAppWith({ config: { OPERATOR_NAME: '<b>Berg</b> & Sons' } });

    const response = await supertest(app).get('/delete-account');

    expect(response.text).toContain('&lt;b&gt;Berg&lt;/b&gt; &amp; Sons');
  });
});
