import { pipeline } from 'node:stream/promises';
import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Response } from 'express';
import type { FileDownload } from './files.service.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

/** The OpenAPI response that `sendStoredFile` writes. */
export const STORED_FILE_RESPONSE: ResponseConfig = {
  description: 'The content of the file',
  content: { 'image/jpeg': BINARY_CONTENT, 'application/pdf': BINARY_CONTENT },
};

function isClientDisconnect(error: unknown): boolean {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'ERR_STREAM_PREMATURE_CLOSE' || code === 'ERR_STREAM_UNABLE_TO_PIPE';
}

/** Streams the result of `fileService.openFile`. */
export async function sendStoredFile(res: Response, file: FileDownload): Promise<void> {
  try {
    res.attachment(file.name).type(file.mediaType).setHeader('Content-Length', file.byteCount);
    await pipeline(file.stream, res);
  } catch (error) {
    file.stream.destroy();
    if (!isClientDisconnect(error)) {
      throw error;
    }
  }
}
