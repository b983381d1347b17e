import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/common/dates.js';
import { connectDatabase } from '../../src/database/connection.js';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { printSignature, verifySignature } from '../support/openssl.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import {
  getState,
  receiveCode,
  requestCode,
  startSigning,
  submitCode,
} from '../support/signing.js';
import {
  clock,
  createAppWith,
  db,
  dependencies,
  factories,
  messageLog,
  requestAs,
} from '../support/testServer.js';

const certificatePem = dependencies.documentSigner.credentials.certificate.toString();

function submitWrongCodes(signing, count) {
  return runConcurrently(count, () => submitCode(signing, signing.wrongCode));
}

async function createLockedSigning() {
  const signing = await startSigning();
  await submitWrongCodes(signing, 3);
  return signing;
}

async function downloadFiles(user, { pdfUrl, signatureUrl }) {
  const pdfResponse = await requestAs(user).get(pdfUrl).responseType('blob').expect(200);
  const signatureResponse = await requestAs(user)
    .get(signatureUrl)
    .responseType('blob')
    .expect(200);
  return { pdf: pdfResponse.body, signature: signatureResponse.body };
}

describe('POST /documents/:id/sign/code', () => {
  it('emails a code that names the document', async () => {
    const { expert } = await startSigning();

    expect(messageLog.listMessages(expert.email)[0].text).toMatch(
      /^\d{6} is your Quadra code to sign “Mentoring agreement”/,
    );
  });

  it('sends an SMS to an expert without an email address', async () => {
    const phone = '+4915123450001';
    const expert = await factories.createMember({ section: 'expert', email: null, phone });

    await startSigning({ expert });

    expect(messageLog.listMessages(phone)).toMatchObject([{ subject: 'SMS' }]);
  });

  it('returns 503 for an expert without an email address when there is no SMS sender', async () => {
    const expert = await factories.createMember({
      section: 'expert',
      email: null,
      phone: '+4915123450002',
    });
    const scenario = await factories.createDocument({ expert });

    const { body } = await requestCode(scenario, createAppWith({ smsSender: null }));

    expect(body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });

  it('returns 503 when the email fails', async () => {
    const scenario = await factories.createDocument();
    vi.spyOn(messageLog, 'sendEmail').mockRejectedValue(new Error('Connection refused'));

    const { body } = await requestCode(scenario);

    expect(body).toMatchObject({ status: 503, code: 'code_delivery_failed' });
  });

  it('is rate limited', async () => {
    const scenario = await factories.createDocument();
    await setRateLimitUsage(`signingCodesPerUser:${scenario.expert.id}`, 30);

    expect((await requestCode(scenario)).status).toBe(429);
  });
});

describe('POST /documents/:id/sign', () => {
  it('signs with the emailed code', async () => {
    const signing = await startSigning();

    const { body } = await submitCode(signing, signing.code);

    expect(body).toMatchObject({
      status: 'signed',
      signedAt: clock.now().toISOString(),
      signatureUrl: `/documents/${signing.document.id}/signature`,
    });
  });

  it('accepts a code once', async () => {
    const signing = await startSigning();

    const responses = await runConcurrently(10, () => submitCode(signing, signing.code));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 9 });
  });

  it('rejects a code after 10 minutes', async () => {
    const signing = await startSigning();
    clock.advanceTime(10 * MINUTE_MS);

    const { body } = await submitCode(signing, signing.code);

    expect(body.fieldErrors.code.code).toBe('code_expired');
  });

  it('rejects the code of another document', async () => {
    const { expert, code } = await startSigning();

    const { body } = await submitCode(await factories.createDocument({ expert }), code);

    expect(body.fieldErrors.code.code).toBe('code_incorrect');
  });

  it('rejects a code that a new one replaced', async () => {
    const signing = await startSigning();
    await receiveCode(signing);

    expect((await submitCode(signing, signing.code)).status).toBe(422);
  });

  it.each(['12345', 'abcdef', 123456, null])('does not count the malformed code %j', async code => {
    const signing = await startSigning();

    await submitCode(signing, code).expect(422);

    expect((await getState(signing)).remainingAttemptCount).toBe(3);
  });

  it('returns 403 to staff who have the code', async () => {
    const { staff, document, code } = await startSigning();

    expect((await submitCode({ expert: staff, document }, code)).status).toBe(403);
  });

  it('has one winner against a concurrent decline and withdrawal', async () => {
    const signing = await startSigning();
    const path = `/documents/${signing.document.id}`;

    const responses = await Promise.all([
      submitCode(signing, signing.code),
      requestAs(signing.expert).post(`${path}/decline`).send({ reason: 'The fee is wrong.' }),
      requestAs(signing.staff).post(`${path}/withdraw`),
    ]);

    expect(countStatuses(responses)).toBeOneOf([
      { 200: 1, 409: 2 },
      { 200: 1, 404: 2 },
    ]);
  });
});

describe('the signing lock', () => {
  it('starts with the third wrong code and lasts 15 minutes', async () => {
    const signing = await startSigning();
    await submitWrongCodes(signing, 2);

    const { body } = await submitCode(signing, signing.wrongCode);

    expect(body).toMatchObject({ status: 423, code: 'signing_locked', retryAfterSeconds: 900 });
  });

  it('rejects the right code, with the remaining time', async () => {
    const signing = await createLockedSigning();
    clock.advanceTime(5 * MINUTE_MS);

    const { body } = await submitCode(signing, signing.code);

    expect(body).toMatchObject({ status: 423, retryAfterSeconds: 600 });
  });

  it('keeps its count when a new code is requested', async () => {
    const signing = await startSigning();
    await submitWrongCodes(signing, 2);
    const { wrongCode } = await receiveCode(signing);

    expect((await submitCode(signing, wrongCode)).status).toBe(423);
  });

  it("rejects a new code for any of the expert's documents", async () => {
    const { expert } = await createLockedSigning();

    expect((await requestCode(await factories.createDocument({ expert }))).status).toBe(423);
  });

  it('does not affect another expert', async () => {
    await createLockedSigning();

    expect((await requestCode(await factories.createDocument())).status).toBe(200);
  });

  it('survives a server restart', async () => {
    const signing = await createLockedSigning();
    const connection = connectDatabase(dependencies.config.DATABASE_URL, dependencies.logger);
    onTestFinished(() => connection.pool.end());
    vi.resetModules();
    const { createApp } = await import('../../src/app.js');

    const response = await submitCode(
      signing,
      signing.code,
      createApp({ ...dependencies, ...connection }),
    );

    expect(response.status).toBe(423);
  });

  it('compares three of 50 concurrent guesses at two documents', async () => {
    const first = await startSigning();
    const second = await startSigning({ expert: first.expert });

    const responses = await Promise.all([
      submitWrongCodes(first, 25),
      submitWrongCodes(second, 25),
    ]);

    expect(countStatuses(responses.flat())).toEqual({ 422: 2, 423: 48 });
  });

  it('is not extended by a further guess', async () => {
    const signing = await createLockedSigning();
    clock.advanceTime(14 * MINUTE_MS);

    await submitWrongCodes(signing, 1);

    expect((await getState(signing)).remainingLockSeconds).toBe(60);
  });

  it('allows three new attempts when it ends', async () => {
    const signing = await createLockedSigning();
    clock.advanceTime(15 * MINUTE_MS);

    const responses = await submitWrongCodes(await receiveCode(signing), 3);

    expect(countStatuses(responses)).toEqual({ 422: 2, 423: 1 });
  });

  it('resets its count after a signature', async () => {
    const signing = await startSigning();
    await submitWrongCodes(signing, 2);

    await submitCode(signing, signing.code).expect(200);

    expect((await getState(signing)).remainingAttemptCount).toBe(3);
  });
});

describe('a signed document', () => {
  it.each(['expert', 'staff'])('passes openssl cms -verify as downloaded by %s', async role => {
    const scenario = await factories.createDocument({ status: 'signed' });

    const files = await downloadFiles(scenario[role], scenario.document);

    expect(verifySignature({ ...files, certificatePem }).status).toBe(0);
  });

  it('fails openssl cms -verify when one byte of the PDF changes', async () => {
    const { expert, document } = await factories.createDocument({ status: 'signed' });
    const files = await downloadFiles(expert, document);

    files.pdf[1000] ^= 1;

    expect(verifySignature({ ...files, certificatePem }).stderr).toContain('content verify error');
  });

  it('has the signer and the time as signed attributes', async () => {
    const { expert, document } = await factories.createDocument({ status: 'signed' });
    const { signature } = await downloadFiles(expert, document);

    const [signedAttributes] = /signedAttrs:.*signatureAlgorithm:/s.exec(printSignature(signature));

    expect(signedAttributes).toContain('Amara Okafor');
    expect(signedAttributes).toContain(expert.email);
    expect(signedAttributes).toContain('Jan  8 09:00:00 2027 GMT');
  });

  it("keeps the signer's name after a profile change", async () => {
    const { expert, document } = await factories.createDocument({ status: 'signed' });
    await requestAs(expert).patch('/me').send({ displayName: 'Clara Stone' }).expect(200);

    const { body } = await requestAs(expert).get(`/documents/${document.id}`);

    expect(body.expertName).toBe('Amara Okafor');
  });

  it.each([
    ['expert', 'sign/code'],
    ['expert', 'decline'],
    ['staff', 'withdraw'],
  ])('returns 409 when %s call %s', async (role, action) => {
    const scenario = await factories.createDocument({ status: 'signed' });

    const { body } = await requestAs(scenario[role])
      .post(`/documents/${scenario.document.id}/${action}`)
      .send({ reason: 'The fee is wrong.' });

    expect(body).toMatchObject({ status: 409, code: 'document_already_signed' });
  });

  it('is read-only in the database', async () => {
    const { document } = await factories.createDocument({ status: 'signed' });

    const update = db.updateTable('documents').set({ title: 'Loan' }).where('id', '=', document.id);

    await expect(update.execute()).rejects.toThrow('is signed and read-only');
  });
});

describe('without a usable key', () => {
  it('reports that signing is unavailable', async () => {
    const state = await getState(
      await factories.createDocument(),
      createAppWith({ documentSigner: null }),
    );

    expect(state.isAvailable).toBe(false);
  });

  it('returns 503 for a code request', async () => {
    const { body } = await requestCode(
      await factories.createDocument(),
      createAppWith({ documentSigner: null }),
    );

    expect(body).toMatchObject({ status: 503, code: 'signing_unavailable' });
  });

  it('returns 503 once the certificate has expired', async () => {
    clock.setTime('2048-12-31T23:59:00Z');
    const signing = await startSigning();
    clock.advanceTime(2 * MINUTE_MS);

    const { body } = await submitCode(signing, signing.code);

    expect(body).toMatchObject({ status: 503, code: 'signing_unavailable' });
  });
});
