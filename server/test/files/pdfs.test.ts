import { deflateSync } from 'node:zlib';
import { PDFDocument } from '@cantoo/pdf-lib';
import { expect, it } from 'vitest';
import { createMinimalPdf } from '../../dev/minimalPdf.js';
import { MEGABYTE } from '../../src/common/limits.js';
import { ThreadPool } from '../../src/threads/threadPool.js';
import { MINIMAL_PDF, uploadFile } from '../support/files.js';
import { createEncryptedPdf } from '../support/samplePdfs.js';
import { factories } from '../support/testServer.js';

async function createPdfWithoutPages() {
  const document = await PDFDocument.create();
  return Buffer.from(await document.save({ addDefaultPage: false }));
}

function createPdfWithObjectStream(inflatedByteCount) {
  const data = deflateSync(Buffer.alloc(inflatedByteCount)).toString('latin1');
  const dictionary = `<< /Type /ObjStm /N 0 /First 0 /Filter /FlateDecode /Length ${data.length} >>`;
  const object = `\n4 0 obj ${dictionary} stream\n${data}\nendstream endobj`;
  return Buffer.from(createMinimalPdf(object), 'latin1');
}

function appendBytes(bytes) {
  return Buffer.concat([MINIMAL_PDF, Buffer.from(bytes)]);
}

async function uploadPdf(content) {
  return uploadFile(await factories.createMember({ role: 'staff' }), content, { kind: 'pdf' });
}

it.each([
  ['only an owner password', await createEncryptedPdf({ ownerPassword: 'owner' })],
  ['4,096 NUL bytes of padding', appendBytes(Buffer.alloc(4096))],
  ['a web page after its end', appendBytes('<p>Download complete</p>'.repeat(1000))],
  ['a line before its header', Buffer.concat([Buffer.from('\ufeff\r\n'), MINIMAL_PDF])],
  ['an object stream of 1 MB', createPdfWithObjectStream(MEGABYTE)],
])('accepts a PDF with %s', async (_description, content) => {
  const response = await uploadPdf(content);

  expect(response.status).toBe(201);
});

it.each([
  ['a password to open', 'pdf_password_required', await createEncryptedPdf({ userPassword: 'x' })],
  ['an empty page tree', 'pdf_no_pages', await createPdfWithoutPages()],
  ['only its markers', 'pdf_no_pages', Buffer.from('%PDF-1.4\n%%EOF\n')],
  ['no end marker', 'pdf_damaged', MINIMAL_PDF.subarray(0, -10)],
  ['a truncated update', 'pdf_damaged', appendBytes('4 0 obj null endobj\n5 0 obj <<')],
  ['an object stream of 33 MB', 'pdf_too_complex', createPdfWithObjectStream(33 * MEGABYTE)],
])('rejects a PDF with %s as %s', async (_description, expectedCode, content) => {
  const response = await uploadPdf(content);

  expect(response.body.fieldErrors.file.code).toBe(expectedCode);
});

it("accepts a 19 MB scan with an owner password within a thread's heap limit", async () => {
  const byteCount = 19 * MEGABYTE;
  const content = Buffer.concat([
    await createEncryptedPdf({ ownerPassword: 'owner' }),
    Buffer.from(`\n99 0 obj << /Subtype /Image /Length ${byteCount} >> stream\n`),
    Buffer.alloc(byteCount, 'x'),
    Buffer.from('\nendstream endobj\n%%EOF\n'),
  ]);

  await expect(new ThreadPool().runTask('validatePdf', content)).resolves.toBeUndefined();
});
