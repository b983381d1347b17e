import { createHash, createPrivateKey, randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDocumentSigner } from '../../src/adapters/productionAdapters.js';
import { addMilliseconds, DAY_MS } from '../../src/common/dates.js';
import {
  createTemporaryDirectory,
  generateCredentials,
  verifySignature,
} from '../support/openssl.js';

const pdf = Buffer.from('%PDF-1.4\n%%EOF\n');

function configureSigner({ keyPem, certificatePem }) {
  const directory = createTemporaryDirectory({ keyPem, certificatePem });
  return createDocumentSigner({
    SIGNING_KEY_FILE: join(directory, 'keyPem'),
    SIGNING_CERTIFICATE_FILE: join(directory, 'certificatePem'),
  });
}

function signPdf(credentials, name = 'Amara Okafor') {
  return configureSigner(credentials).createSignature({
    documentId: randomUUID(),
    pdfDigest: createHash('sha256').update(pdf).digest(),
    signer: { id: randomUUID(), name, email: 'amara@example.org', phone: '+4915123456789' },
    signedAt: new Date(),
  });
}

describe('a signature', () => {
  it.each([
    'rsa:2048',
    'ec -pkeyopt ec_paramgen_curve:P-256',
    'ec -pkeyopt ec_paramgen_curve:P-384',
    'ec -pkeyopt ec_paramgen_curve:P-521',
  ])('verifies with key type %s', async keyType => {
    const credentials = generateCredentials({ keyType });

    const signature = await signPdf(credentials);

    expect(verifySignature({ ...credentials, pdf, signature }).status).toBe(0);
  });

  it('verifies against the root of a certificate chain', async () => {
    const root = generateCredentials({ name: 'Root' });
    const intermediate = generateCredentials({ name: 'Intermediate', issuer: root });
    const { keyPem, certificatePem } = generateCredentials({ issuer: intermediate });

    const signature = await signPdf({
      keyPem,
      certificatePem: certificatePem + intermediate.certificatePem,
    });

    expect(verifySignature({ ...root, pdf, signature }).status).toBe(0);
  });

  it("does not verify against another operator's certificate", async () => {
    const signature = await signPdf(generateCredentials());

    const { stderr } = verifySignature({ ...generateCredentials(), pdf, signature });

    expect(stderr).toContain('Verification failure');
  });

  it("does not verify after the signer's name is changed", async () => {
    const credentials = generateCredentials();
    const signature = await signPdf(credentials);

    signature.write('Clara', signature.indexOf('Amara'));

    expect(verifySignature({ ...credentials, pdf, signature }).stderr).toContain(
      'Verification failure',
    );
  });

  it('stores a name of any script as UTF-8', async () => {
    const signature = await signPdf(generateCredentials(), 'Zoë Иванова 𠮷田');

    expect(signature.includes('Zoë Иванова 𠮷田')).toBe(true);
  });
});

describe('start-up', () => {
  it('has no signer without the two settings', () => {
    expect(createDocumentSigner({})).toBeNull();
  });

  it('rejects a key without a certificate', () => {
    expect(() => createDocumentSigner({ SIGNING_KEY_FILE: 'key.pem' })).toThrow(
      'SIGNING_CERTIFICATE_FILE: Required',
    );
  });

  it('names an unreadable file', () => {
    const path = join(createTemporaryDirectory({}), 'missing.pem');

    expect(() =>
      createDocumentSigner({ SIGNING_KEY_FILE: path, SIGNING_CERTIFICATE_FILE: path }),
    ).toThrow(`SIGNING_KEY_FILE "${path}" is not a readable file`);
  });

  it('rejects the key of another certificate', () => {
    const credentials = { ...generateCredentials(), keyPem: generateCredentials().keyPem };

    expect(() => configureSigner(credentials)).toThrow('does not match the first certificate');
  });

  it('rejects an encrypted key', () => {
    const credentials = generateCredentials();
    const keyPem = createPrivateKey(credentials.keyPem).export({
      type: 'pkcs8',
      format: 'pem',
      cipher: 'aes-256-cbc',
      passphrase: 'test passphrase',
    });

    expect(() => configureSigner({ ...credentials, keyPem })).toThrow('not an unencrypted PEM');
  });

  it.each([
    ['keyPem', 'text', 'not an unencrypted PEM private key'],
    ['certificatePem', 'text', 'has no PEM certificate'],
    ['certificatePem', '-----BEGIN CERTIFICATE-----\nAAAA\n-----END CERTIFICATE-----', 'malformed'],
  ])('rejects %s with content %j', (name, content, expectedMessage) => {
    expect(() => configureSigner({ ...generateCredentials(), [name]: content })).toThrow(
      expectedMessage,
    );
  });

  it.each(['rsa:1024', 'ed25519'])('rejects key type %s', keyType => {
    expect(() => configureSigner(generateCredentials({ keyType }))).toThrow('must be an RSA key');
  });

  it.each([
    ['has expired', 2],
    ['is not valid yet', -1],
  ])('succeeds without signing when the certificate %s', (_description, dayOffset) => {
    const credentials = generateCredentials();
    vi.setSystemTime(addMilliseconds(new Date(), dayOffset * DAY_MS));
    onTestFinished(() => void vi.useRealTimers());

    const signer = configureSigner(credentials);

    expect(signer.canSignAt(new Date())).toBe(false);
  });
});
