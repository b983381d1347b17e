import { ImportFileError } from './sheet.js';

/** `encoding` is a WHATWG label. An unknown label and an invalid byte give the same error. */
export function decodeText(content: Uint8Array, encoding = 'utf-8'): string {
  try {
    const decoder = new TextDecoder(encoding, { fatal: true });
    // Without `stream`, Node 20 decodes windows-1252 as ISO 8859-1, which has no euro sign.
    return decoder.decode(content, { stream: decoder.encoding === 'windows-1252' });
  } catch {
    throw new ImportFileError(
      'import_invalid_encoding',
      `The file is not valid ${encoding.toUpperCase()}`,
    );
  }
}
