import { describe, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { completeEmailChange } from '../support/accountCodes.js';
import { receiveCode, requestCode, startSigning, submitCode } from '../support/signing.js';
import { clock, factories, messageLog } from '../support/testServer.js';

/** Requests a code while the mailer fails. Returns the code of the failed message. */
async function requestFailingCode(scenario) {
  const sendEmail = vi.spyOn(messageLog, 'sendEmail').mockRejectedValue(new Error('Timeout'));
  await requestCode(scenario).expect(503);
  const [code] = sendEmail.mock.lastCall[0].text.match(/^\d{6}/);
  sendEmail.mockRestore();
  return code;
}

function requestCodeIfNeeded(scenario) {
  return requestCode(scenario).query({ onValidCode: 'keep' });
}

describe('after a new code fails to be sent', () => {
  it('accepts the delivered code', async () => {
    const signing = await startSigning();
    await requestFailingCode(signing);

    const { body } = await submitCode(signing, signing.code);

    expect(body.status).toBe('signed');
  });

  it('accepts the new code, which may have arrived', async () => {
    const signing = await startSigning();
    const code = await requestFailingCode(signing);

    const { body } = await submitCode(signing, code);

    expect(body.status).toBe('signed');
  });

  it.each([
    ['is delivered', receiveCode],
    ['fails too', requestFailingCode],
  ])('rejects the new code once the next one %s', async (_outcome, requestNextCode) => {
    const signing = await startSigning();
    const code = await requestFailingCode(signing);
    await requestNextCode(signing);

    expect((await submitCode(signing, code)).status).toBe(422);
  });
});

describe('onValidCode=keep', () => {
  it('returns the remaining time of the delivered code', async () => {
    const signing = await startSigning();
    clock.advanceTime(4 * MINUTE_MS);

    const { body } = await requestCodeIfNeeded(signing);

    expect(body).toMatchObject({ isNew: false, remainingSeconds: 360 });
  });

  it('leaves the delivered code valid', async () => {
    const signing = await startSigning();

    await requestCodeIfNeeded(signing).expect(200);

    expect((await submitCode(signing, signing.code)).status).toBe(200);
  });

  it('replaces an expired code', async () => {
    const signing = await startSigning();
    clock.advanceTime(10 * MINUTE_MS);

    expect((await requestCodeIfNeeded(signing)).body.isNew).toBe(true);
  });

  it('replaces a code that failed to be sent', async () => {
    const scenario = await factories.createDocument();
    await requestFailingCode(scenario);

    expect((await requestCodeIfNeeded(scenario)).body.isNew).toBe(true);
  });

  it('returns 423 during the lock', async () => {
    const signing = await startSigning();
    await factories.lockSigning({ expertId: signing.expert.id, durationSeconds: 60 });

    expect((await requestCodeIfNeeded(signing)).status).toBe(423);
  });
});

describe("after a change of the expert's address", () => {
  it('rejects the code that the old address received', async () => {
    const signing = await startSigning();

    await completeEmailChange(signing.expert);

    expect((await submitCode(signing, signing.code)).status).toBe(422);
  });

  it('sends a new code despite onValidCode=keep', async () => {
    const signing = await startSigning();
    const recipient = await completeEmailChange(signing.expert);

    const { body } = await requestCodeIfNeeded(signing);

    expect(body).toMatchObject({ recipient, isNew: true });
  });
});
