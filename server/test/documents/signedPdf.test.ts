import { degrees, PDFDocument, PDFName } from '@cantoo/pdf-lib';
import { describe, expect, it } from 'vitest';
import { MINIMAL_PDF } from '../support/files.js';
import { printSignature, verifySignature } from '../support/openssl.js';
import {
  createCertifiedPdf,
  createEncryptedPdf,
  createLockedPdf,
  createPdf,
} from '../support/samplePdfs.js';
import { startSigning, submitCode } from '../support/signing.js';
import { createAppWith, db, dependencies, factories, requestAs } from '../support/testServer.js';

const certificatePem = dependencies.documentSigner.credentials.certificate.toString();
const plainPdf = await createPdf();
const failingTaskRunner = { runTask: () => Promise.reject(new Error('Thread exited')) };

function requestSignedPdf({ expert, document }, app?) {
  return requestAs(expert, app).get(`/documents/${document.id}/signed-pdf`);
}

function createSignedDocument(pdf?) {
  return factories.createDocument({ status: 'signed', pdf });
}

async function signPdf(pdf?) {
  return (await requestSignedPdf(await createSignedDocument(pdf)).expect(200)).body;
}

/** Returns each embedded signature with the bytes that it covers, oldest first. */
function extractSignatures(pdf) {
  return [...pdf.toString('latin1').matchAll(/\/ByteRange \[0 (\d+) (\d+) (\d+) *\]/g)].map(
    match => {
      const [start, end, tailLength] = match.slice(1).map(Number);
      return {
        pdf: Buffer.concat([pdf.subarray(0, start), pdf.subarray(end, end + tailLength)]),
        signature: Buffer.from(pdf.toString('latin1', start + 1, end - 1), 'hex'),
        endOffset: end + tailLength,
      };
    },
  );
}

function verifySignatures(pdf) {
  return extractSignatures(pdf).map(
    files => verifySignature({ ...files, certificatePem }).status === 0,
  );
}

async function getSignatureField(pdf) {
  return (await PDFDocument.load(pdf)).getForm().getFields().at(-1).acroField;
}

/** As after an upgrade from a release without signed copies. */
async function createDocumentWithoutCopy(pdf = plainPdf) {
  const scenario = await createSignedDocument(pdf);
  await db.deleteFrom('signedPdfs').where('documentId', '=', scenario.document.id).execute();
  return scenario;
}

describe('the embedded signature', () => {
  it.each([
    ['a cross-reference table', undefined],
    ['a cross-reference stream', plainPdf],
    ['no cross-reference section', MINIMAL_PDF],
    ['bytes before the header', Buffer.concat([Buffer.from('junk\n'), plainPdf])],
    ['padding after the end', Buffer.concat([plainPdf, Buffer.alloc(4096)])],
  ])('verifies for a PDF with %s', async (_name, pdf) => {
    expect(verifySignatures(await signPdf(pdf))).toEqual([true]);
  });

  it('covers the file to its last byte', async () => {
    const pdf = await signPdf(plainPdf);

    expect(extractSignatures(pdf)[0].endOffset).toBe(pdf.length);
  });

  it('does not verify after one changed byte', async () => {
    const pdf = await signPdf(plainPdf);

    pdf[100] ^= 1;

    expect(verifySignatures(pdf)).toEqual([false]);
  });

  it('keeps an earlier signature valid', async () => {
    const signedPdf = await signPdf(plainPdf);

    expect(verifySignatures(await signPdf(signedPdf))).toEqual([true, true]);
  });

  it('names the signer', async () => {
    const field = await getSignatureField(await signPdf(plainPdf));

    expect(field.V().lookup(PDFName.of('Name')).decodeText()).toBe('Amara Okafor');
  });

  it("has neither a signingTime nor the signer's address", async () => {
    const [{ signature }] = extractSignatures(await signPdf(plainPdf));

    const attributes = printSignature(signature);

    expect(attributes).toContain('signingCertificateV2');
    expect(attributes).not.toMatch(/signingTime|emailAddress/);
  });

  it.each([
    [0, { y: 12 }],
    [270, { x: 12 }],
  ])(
    'is shown at the bottom edge of a page rotated by %i degrees',
    async (angle, expectedOrigin) => {
      const pdf = await createPdf(document => document.getPage(0).setRotation(degrees(angle)));

      const field = await getSignatureField(await signPdf(pdf));

      expect(field.getWidgets()[0].getRectangle()).toMatchObject(expectedOrigin);
    },
  );

  it("is shown above an earlier expert's", async () => {
    const field = await getSignatureField(await signPdf(await signPdf(plainPdf)));

    expect(field.getWidgets()[0].getRectangle()).toMatchObject({ y: 24 });
  });

  it('is invisible in a PDF whose certification permits signing', async () => {
    const field = await getSignatureField(await signPdf(await createCertifiedPdf(2)));

    expect(field.getWidgets()[0].getRectangle()).toMatchObject({ width: 0, height: 0 });
  });
});

describe('GET /documents/:id/signed-pdf', () => {
  it.each([
    ['encrypted', () => createEncryptedPdf({ ownerPassword: 'owner' })],
    ['certified against changes', () => createCertifiedPdf(1)],
    ['locked by its signature', createLockedPdf],
  ])('returns 409, and is not offered, for a PDF that is %s', async (_name, createSample) => {
    const scenario = await createSignedDocument(await createSample());

    const response = await requestSignedPdf(scenario);

    expect(response.body).toMatchObject({ status: 409, code: 'signature_not_embeddable' });
    expect(scenario.document).toMatchObject({
      signedPdfUrl: null,
      signatureUrl: expect.any(String),
    });
  });

  it.each(['awaiting', 'declined'])('returns 404 for status %s', async status => {
    const scenario = await factories.createDocument({ status, pdf: plainPdf });

    expect((await requestSignedPdf(scenario)).status).toBe(404);
  });

  it('returns the stored copy after the signing key is removed', async () => {
    const scenario = await createSignedDocument(plainPdf);

    const response = await requestSignedPdf(scenario, createAppWith({ documentSigner: null }));

    expect(verifySignatures(response.body)).toEqual([true]);
  });

  it('creates one copy for concurrent first downloads', async () => {
    const scenario = await createDocumentWithoutCopy();

    const [first, second] = await Promise.all([
      requestSignedPdf(scenario).expect(200),
      requestSignedPdf(scenario).expect(200),
    ]);

    expect(first.body.equals(second.body)).toBe(true);
  });

  it('returns 503 when there is neither a copy nor a key', async () => {
    const scenario = await createDocumentWithoutCopy();

    const response = await requestSignedPdf(scenario, createAppWith({ documentSigner: null }));

    expect(response.body).toMatchObject({ status: 503, code: 'signing_unavailable' });
  });

  it('creates the copy that failed at signing', async () => {
    const scenario = await startSigning({ pdf: plainPdf });
    const failingApp = createAppWith({ taskRunner: failingTaskRunner });
    await submitCode(scenario, scenario.code, failingApp).expect(200);

    const response = await requestSignedPdf(scenario);

    expect(verifySignatures(response.body)).toEqual([true]);
  });
});

describe('GET /documents/:id of a signed document without a copy', () => {
  async function getSignedPdfUrl({ expert, document }, app?) {
    const response = await requestAs(expert, app).get(`/documents/${document.id}`).expect(200);
    return response.body.signedPdfUrl;
  }

  it('creates and offers the copy', async () => {
    const scenario = await createDocumentWithoutCopy();

    expect(await getSignedPdfUrl(scenario)).toBe(`/documents/${scenario.document.id}/signed-pdf`);
  });

  it('offers none for an encrypted PDF', async () => {
    const pdf = await createEncryptedPdf({ ownerPassword: 'owner' });

    expect(await getSignedPdfUrl(await createDocumentWithoutCopy(pdf))).toBeNull();
  });

  it.each([
    ['without a signing key', { documentSigner: null }],
    ['when embedding fails', { taskRunner: failingTaskRunner }],
  ])('offers none %s', async (_name, overrides) => {
    const scenario = await createDocumentWithoutCopy();

    expect(await getSignedPdfUrl(scenario, createAppWith(overrides))).toBeNull();
  });
});
