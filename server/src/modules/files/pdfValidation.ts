import { constants, inflateSync } from 'node:zlib';
import type { PDFDocument } from '@cantoo/pdf-lib';
import { ValidationError } from '../../common/errors.js';
import { PDF_STRUCTURE_MAX_BYTES } from './files.limits.js';

// PDF readers tolerate some bytes before the header.
const HEADER_SEARCH_BYTES = 1024;
const END_MARKER = '%%EOF';
/** Matches up to the first data byte of an object stream or a cross-reference stream. */
const STRUCTURE_STREAM_PATTERN = /\/Type\s*\/(?:ObjStm|XRef)\b.{0,1000}?stream\r?\n/gs;
/** Matches a whole stream, with the same start as above if it is one of those. */
const STREAM_PATTERN = new RegExp(
  String.raw`(?:(${STRUCTURE_STREAM_PATTERN.source})|>>\s*stream\r?\n).*?endstream`,
  'gs',
);
/** pdf-lib's decryption errors have no class of their own. */
const ENCRYPTION_ERROR_PATTERN = /password|encryption/i;

function rejectPdf(code: string, message: string): never {
  throw new ValidationError({ file: { code, message } });
}

/** pdf-lib repairs a truncated file without an error, so the end marker is required. */
function removePadding(content: Buffer): Buffer {
  if (!content.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-')) {
    rejectPdf('not_a_pdf', 'The file has no "%PDF-" header');
  }
  const markerIndex = content.lastIndexOf(END_MARKER);
  if (markerIndex === -1) {
    rejectPdf('pdf_damaged', `The file has no "${END_MARKER}" marker`);
  }
  if (content.includes('endobj', markerIndex)) {
    rejectPdf('pdf_damaged', `The file has objects after its last "${END_MARKER}" marker`);
  }
  return content.subarray(0, markerIndex + END_MARKER.length);
}

/** Returns 0 for data that is not deflated, and Infinity for data over the limit. */
function getInflatedLength(data: Buffer): number {
  try {
    return inflateSync(data, {
      maxOutputLength: PDF_STRUCTURE_MAX_BYTES,
      finishFlush: constants.Z_SYNC_FLUSH,
    }).length;
  } catch (error) {
    return error instanceof RangeError ? Infinity : 0;
  }
}

/** pdf-lib inflates these streams with no limit, and outside the heap that the thread pool limits. */
function assertStructureSize(pdf: Buffer): void {
  let byteCount = 0;
  for (const match of pdf.toString('latin1').matchAll(STRUCTURE_STREAM_PATTERN)) {
    byteCount += getInflatedLength(pdf.subarray(match.index + match[0].length));
    if (byteCount > PDF_STRUCTURE_MAX_BYTES) {
      rejectPdf('pdf_too_complex', `The object streams exceed ${PDF_STRUCTURE_MAX_BYTES} bytes`);
    }
  }
}

/** pdf-lib decrypts every stream, with about 15 times its size in memory. The page tree needs none of these. */
function emptyContentStreams(pdf: Buffer): Buffer {
  const text = pdf
    .toString('latin1')
    .replace(STREAM_PATTERN, (stream, structureStart?: string) =>
      structureStart ? stream : '>> stream\nendstream',
    );
  return Buffer.from(text, 'latin1');
}

async function parsePdf(pdf: Buffer): Promise<PDFDocument> {
  const { ParseSpeeds, PDFDocument } = await import('@cantoo/pdf-lib');
  const options = { parseSpeed: ParseSpeeds.Fastest, updateMetadata: false };
  try {
    const document = await PDFDocument.load(pdf, { ...options, ignoreEncryption: true });
    if (!document.isEncrypted) {
      return document;
    }
    // The empty password opens a file that has only an owner password.
    return await PDFDocument.load(emptyContentStreams(pdf), { ...options, password: '' });
  } catch (error) {
    const needsPassword = ENCRYPTION_ERROR_PATTERN.test(String(error));
    rejectPdf(
      needsPassword ? 'pdf_password_required' : 'pdf_damaged',
      `The file cannot be opened: ${String(error)}`,
    );
  }
}

function hasReadablePage(document: PDFDocument): boolean {
  try {
    return document.getPages().length > 0;
  } catch {
    return false;
  }
}

/** A thread task. Throws ValidationError for the field "file". */
export async function validatePdf(content: Uint8Array): Promise<void> {
  const pdf = removePadding(Buffer.from(content.buffer, content.byteOffset, content.byteLength));
  assertStructureSize(pdf);
  if (!hasReadablePage(await parsePdf(pdf))) {
    rejectPdf('pdf_no_pages', 'The file has no readable page');
  }
}
