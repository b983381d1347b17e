import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import {
  api,
  clock,
  createAppWith,
  db,
  factories,
  logEntries,
  messageLog,
  runJob,
  services,
} from '../support/testServer.js';

function requestCode(body) {
  return api.post('/auth/code/request').send(body);
}

async function storeCode(code, email = generateEmail()) {
  await requestCode({ email }).expect(204);
  const codeHash = services.oneTimeCodeService.hashCode(email, code);
  await db.updateTable('signInCodes').set({ codeHash }).where('recipient', '=', email).execute();
  return email;
}

describe('POST /auth/code/request', () => {
  it.each([
    [{ email: 'no-at-sign' }, 'email', 'invalid_email'],
    [{ phone: '12' }, 'phone', 'invalid_phone'],
    [{ phone: '+49 151 2345' }, 'phone', 'invalid_phone'],
    [{ email: 42 }, 'email', 'invalid'],
    [{}, 'email', 'required'],
  ])('returns a field error for %j', async (body, field, expectedCode) => {
    const response = await requestCode(body);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors[field].code).toBe(expectedCode);
  });

  it('rejects a phone number when no SMS sender is configured', async () => {
    const app = createAppWith({ smsSender: null });

    const response = await supertest(app)
      .post('/auth/code/request')
      .send({ phone: '+4915123456789' });

    expect(response.body.fieldErrors.phone.code).toBe('phone_sign_in_disabled');
  });

  it('returns 429 for the eleventh code to one address within an hour', async () => {
    const email = generateEmail();
    await runConcurrently(10, () => requestCode({ email }).expect(204));

    const response = await requestCode({ email });

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('accepts 600 families behind one IP address', async () => {
    const responses = await runConcurrently(600, () => requestCode({ email: generateEmail() }));

    expect(countStatuses(responses)).toEqual({ 204: 600 });
  });

  it('returns 503 when the email cannot be sent', async () => {
    vi.spyOn(messageLog, 'sendEmail').mockRejectedValue(new Error('Connection refused'));

    const response = await requestCode({ email: generateEmail() });

    expect(response.body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });
});

describe('POST /auth/code/verify', () => {
  it('creates a user without a display name on first use', async () => {
    const { email, code } = await receiveCode();

    const response = await verifyCode({ email, code });

    expect(response.body.user).toMatchObject({ email, displayName: null, memberships: [] });
  });

  it('returns an existing user with their memberships', async () => {
    const parent = await factories.createParent();

    const response = await verifyCode(await receiveCode(parent.email));

    expect(response.body.user).toMatchObject({
      id: parent.id,
      memberships: [{ section: 'school', billingAccountName: 'Mia Novak' }],
    });
  });

  it('ignores case and surrounding spaces in an email address', async () => {
    await requestCode({ email: 'Mira.K@Example.org ' });

    const response = await verifyCode({
      email: 'mira.k@example.org',
      code: messageLog.findLatestCode('mira.k@example.org'),
    });

    expect(response.body.user.email).toBe('mira.k@example.org');
  });

  it('keeps one attempt counter for every spelling of an email address', async () => {
    const email = await storeCode('111111', 'ana.b@example.org');
    await runConcurrently(5, () => verifyCode({ email: 'Ana.B@Example.org ', code: '222222' }));

    const response = await verifyCode({ email, code: '111111' });

    expect(response.body).toMatchObject({ status: 429, code: 'too_many_attempts' });
  });

  it('reports that the fifth wrong code was the last attempt', async () => {
    const email = await storeCode('111111');
    await runConcurrently(4, () => verifyCode({ email, code: '222222' }));

    const response = await verifyCode({ email, code: '222222' });

    expect(response.body.fieldErrors.code.code).toBe('last_attempt_incorrect');
  });

  it('stores a phone number in E.164', async () => {
    await requestCode({ phone: '0151 234-56789' });

    const response = await verifyCode({
      phone: '+49 151 23456789',
      code: messageLog.findLatestCode('+4915123456789'),
    });

    expect(response.body.user.phone).toBe('+4915123456789');
  });

  it.each([
    ['004271', 200],
    ['4271', 422],
  ])('for %s when the code is 004271, returns %i', async (code, expectedStatus) => {
    const email = await storeCode('004271');

    const response = await verifyCode({ email, code });

    expect(response.status).toBe(expectedStatus);
  });

  it('evaluates only five of 20 concurrent wrong codes', async () => {
    const email = await storeCode('111111');

    const responses = await runConcurrently(20, () => verifyCode({ email, code: '222222' }));

    expect(countStatuses(responses)).toEqual({ 422: 5, 429: 15 });
  });

  it('accepts a code only once', async () => {
    const credentials = await receiveCode();

    const responses = await runConcurrently(3, () => verifyCode(credentials));

    expect(countStatuses(responses)).toEqual({ 200: 1, 422: 2 });
  });

  it('rejects a code after 10 minutes', async () => {
    const credentials = await receiveCode();
    clock.advanceTime(10 * MINUTE_MS);

    const response = await verifyCode(credentials);

    expect(response.body.fieldErrors.code.code).toBe('code_expired');
  });

  it('logs neither the code nor the access token', async () => {
    const credentials = await receiveCode();
    const { accessToken } = (await verifyCode(credentials)).body;

    await api.get('/me').auth(accessToken, { type: 'bearer' });

    expect(JSON.stringify(logEntries)).not.toMatch(
      new RegExp(`\\b${credentials.code}\\b|${accessToken}`),
    );
  });
});

describe('delete_expired_codes', () => {
  it('deletes a code that has expired', async () => {
    const { email } = await receiveCode();
    clock.advanceTime(11 * MINUTE_MS);

    await runJob('delete_expired_codes');

    expect(
      await db.selectFrom('signInCodes').selectAll().where('recipient', '=', email).execute(),
    ).toEqual([]);
  });
});

it('does not lock the user against inserts that reference it', async () => {
  const user = await factories.createUser();
  // A foreign key check takes this lock.
  const referenceQuery = db
    .selectFrom('users')
    .select('id')
    .where('id', '=', user.id)
    .forKeyShare()
    .noWait();

  const rows = await db.transaction().execute(async transaction => {
    await services.userService.findOrCreateUser(transaction, { kind: 'email', value: user.email });
    return referenceQuery.execute();
  });

  expect(rows).toEqual([{ id: user.id }]);
});
