import { createHash } from 'node:crypto';
import type { SignatureDetails } from './signatureField.js';

/** A PDF whose signature is still zeros. `digest` covers every other byte. */
export type PreparedPdf = { pdf: Uint8Array; digest: Uint8Array; contentsOffset: number };

/** Holds a chain of about ten certificates. */
const SIGNATURE_MAX_BYTES = 16_384;
const EMPTY_HEX_SIGNATURE = '00'.repeat(SIGNATURE_MAX_BYTES);

/** Unlike `Buffer.from(bytes)`, it copies nothing. */
function viewAsBuffer({ buffer, byteOffset, byteLength }: Uint8Array): Buffer {
  return Buffer.from(buffer, byteOffset, byteLength);
}

/** Replaces the last /ByteRange in place, so that no offset changes. */
function completeByteRange(pdf: Buffer): PreparedPdf {
  const contents = `<${EMPTY_HEX_SIGNATURE}>`;
  const start = pdf.lastIndexOf(contents);
  const end = start + contents.length;
  const rangeStart = pdf.indexOf('[', pdf.lastIndexOf('/ByteRange', start)) + 1;
  const rangeLength = pdf.indexOf(']', rangeStart) - rangeStart;
  pdf.write(`0 ${start} ${end} ${pdf.length - end}`.padEnd(rangeLength), rangeStart);

  const digest = createHash('sha256')
    .update(pdf.subarray(0, start))
    .update(pdf.subarray(end))
    .digest();
  return { pdf, digest, contentsOffset: start + 1 };
}

/** A thread task. Returns null for a PDF that permits no further signature. */
export async function preparePdfSignature({
  pdf,
  ...details
}: SignatureDetails & { pdf: Uint8Array }): Promise<PreparedPdf | null> {
  // Imported on first use, because pdf-lib would add to every start-up.
  const { appendUpdate } = await import('./incrementalUpdate.js');
  const { addSignatureField } = await import('./signatureField.js');
  const updatedPdf = await appendUpdate(viewAsBuffer(pdf), document =>
    addSignatureField(document, details, EMPTY_HEX_SIGNATURE),
  );
  return updatedPdf && completeByteRange(updatedPdf);
}

export function insertSignature({ pdf, contentsOffset }: PreparedPdf, signature: Buffer): Buffer {
  if (signature.length > SIGNATURE_MAX_BYTES) {
    throw new RangeError(
      `The signature has ${signature.length} bytes; the limit is ${SIGNATURE_MAX_BYTES}`,
    );
  }
  const signedPdf = viewAsBuffer(pdf);
  signedPdf.write(signature.toString('hex'), contentsOffset);
  return signedPdf;
}
