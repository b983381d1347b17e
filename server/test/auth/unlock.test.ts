import { describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../../src/common/dates.js';
import { generateEmail } from '../factories/users.js';
import { createWrongCode } from '../support/accountCodes.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { receiveCode, verifyCode } from '../support/signIn.js';
import { api, clock, messageLog } from '../support/testServer.js';

function requestCode(body) {
  return api.post('/auth/code/request').send(body);
}

function listUnlockKeys(email) {
  return messageLog
    .listMessages(email)
    .flatMap(message => message.text.match(/(?<=unlockKey=)\S+/) ?? []);
}

function failDeliveries() {
  return vi.spyOn(messageLog, 'sendEmail').mockRejectedValue(new Error('Connection refused'));
}

async function createLimitedAddress(limitName = 'dailyCodesPerRecipient', requestCount = 30) {
  const email = generateEmail();
  await setRateLimitUsage(`${limitName}:${email}`, requestCount);
  return email;
}

async function receiveUnlockKey() {
  const email = await createLimitedAddress();
  await requestCode({ email }).expect(429);
  return { email, unlockKey: listUnlockKeys(email)[0] };
}

async function receivePrivateCode(holder) {
  await requestCode(holder).expect(204);
  return { ...holder, code: messageLog.findLatestCode(holder.email) };
}

function exhaustAttempts(credentials, attemptCount = 5) {
  const wrongCredentials = { ...credentials, code: createWrongCode(credentials.code) };
  return runConcurrently(attemptCount, () => verifyCode(wrongCredentials));
}

describe('sending a key', () => {
  it.each([
    ['hourlyCodesPerRecipient', 10],
    ['dailyCodesPerRecipient', 30],
  ])('sends a key when %s is used up', async (limitName, requestCount) => {
    const email = await createLimitedAddress(limitName, requestCount);

    const response = await requestCode({ email });

    expect(response.body).toMatchObject({ code: 'rate_limited', isUnlockKeySent: true });
    expect(listUnlockKeys(email)).toHaveLength(1);
  });

  it("sends a key when someone has used up a code's attempts", async () => {
    const credentials = await receiveCode();
    await exhaustAttempts(credentials);

    const response = await verifyCode(credentials);

    expect(response.body).toMatchObject({ code: 'too_many_attempts', isUnlockKeySent: true });
    expect(listUnlockKeys(credentials.email)).toHaveLength(1);
  });

  it('sends ten codes and one key for 100 requests', async () => {
    const email = generateEmail();

    await runConcurrently(100, () => requestCode({ email }));

    expect(messageLog.listMessages(email)).toHaveLength(11);
  });

  it('sends another key once the first was used', async () => {
    const holder = await receiveUnlockKey();
    await verifyCode(await receivePrivateCode(holder)).expect(200);

    await requestCode({ email: holder.email });

    expect(listUnlockKeys(holder.email)).toHaveLength(2);
  });
});

describe('using a key', () => {
  it("keeps the holder's code valid while someone else guesses", async () => {
    const credentials = await receivePrivateCode(await receiveUnlockKey());
    await exhaustAttempts({ ...credentials, unlockKey: undefined }, 10);

    const response = await verifyCode(credentials);

    expect(response.body.user.email).toBe(credentials.email);
  });

  it("rejects the holder's code without the key", async () => {
    const { email, code } = await receivePrivateCode(await receiveUnlockKey());

    const response = await verifyCode({ email, code });

    expect(response.status).toBe(422);
  });

  it('allows the holder five attempts for a code', async () => {
    const credentials = await receivePrivateCode(await receiveUnlockKey());

    const responses = await exhaustAttempts(credentials, 8);

    expect(countStatuses(responses)).toEqual({ 422: 5, 429: 3 });
  });

  it('accepts a key in lowercase and without hyphens', async () => {
    const credentials = await receivePrivateCode(await receiveUnlockKey());
    const unlockKey = credentials.unlockKey.toLowerCase().replaceAll('-', ' ');

    const response = await verifyCode({ ...credentials, unlockKey });

    expect(response.status).toBe(200);
  });

  it("rejects another recipient's key", async () => {
    const { unlockKey } = await receiveUnlockKey();

    const response = await requestCode({ email: generateEmail(), unlockKey });

    expect(response.body.fieldErrors.unlockKey.code).toBe('unlock_key_invalid');
  });

  it('rejects a key after a sign-in with it', async () => {
    const holder = await receiveUnlockKey();
    await verifyCode(await receivePrivateCode(holder)).expect(200);

    const response = await requestCode(holder);

    expect(response.body.fieldErrors.unlockKey.code).toBe('unlock_key_invalid');
  });

  it('rejects a key after two hours', async () => {
    const holder = await receiveUnlockKey();
    clock.advanceTime(2 * HOUR_MS);

    const response = await requestCode(holder);

    expect(response.body.fieldErrors.unlockKey.code).toBe('unlock_key_invalid');
  });
});

describe('a failed send', () => {
  it('does not count toward the limits', async () => {
    const email = await createLimitedAddress('dailyCodesPerRecipient', 29);
    await setRateLimitUsage(`hourlyCodesPerRecipient:${email}`, 9);
    const failure = failDeliveries();
    await requestCode({ email }).expect(503);
    failure.mockRestore();

    const response = await requestCode({ email });

    expect(response.status).toBe(204);
  });

  it('keeps the earlier code valid', async () => {
    const credentials = await receiveCode();
    failDeliveries();
    await requestCode({ email: credentials.email }).expect(503);

    const response = await verifyCode(credentials);

    expect(response.status).toBe(200);
  });

  it('gives no further attempts', async () => {
    const credentials = await receiveCode();
    await exhaustAttempts(credentials);
    const failure = failDeliveries();
    await requestCode({ email: credentials.email }).expect(503);
    failure.mockRestore();

    const response = await verifyCode(credentials);

    expect(response.body.code).toBe('too_many_attempts');
  });

  it('of a key is repeated with the next request', async () => {
    const email = await createLimitedAddress();
    const failure = failDeliveries();
    await requestCode({ email }).expect(503);
    failure.mockRestore();

    await requestCode({ email });

    expect(listUnlockKeys(email)).toHaveLength(1);
  });
});
