import { ValidationError } from '../../common/errors.js';

// PDF readers tolerate some bytes before the header and after the end-of-file marker.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 4096;

/** Checks the markers at both ends of `content`. The pages are not parsed. */
export function assertCompletePdf(content: Buffer): void {
  if (!content.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-')) {
    throw new ValidationError({
      file: { code: 'not_a_pdf', message: 'The file has no "%PDF-" header' },
    });
  }
  if (!content.subarray(-TRAILER_SEARCH_BYTES).includes('%%EOF')) {
    throw new ValidationError({
      file: { code: 'pdf_damaged', message: 'The file does not end with "%%EOF"' },
    });
  }
}
