import type { ResponseConfig } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import { streamBody } from '../../common/streams.js';
import type { FileDownload } from './files.service.js';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

/** The OpenAPI response that `sendStoredFile` writes. */
export const STORED_FILE_RESPONSE: ResponseConfig = {
  description: 'The content of the file',
  content: { 'image/jpeg': BINARY_CONTENT, 'application/pdf': BINARY_CONTENT },
};

/** Unlike `req.fresh`, this ignores "Cache-Control: no-cache", which fetch adds to a conditional request. */
function hasCurrentCopy(req: Request, etag: string): boolean {
  return req.get('If-None-Match')?.includes(etag) ?? false;
}

/** Streams the result of `fileService.openFile`, or returns 304 when the client has that content. */
export async function sendStoredFile(res: Response, file: FileDownload): Promise<void> {
  try {
    res.setHeader('ETag', file.etag);
    if (hasCurrentCopy(res.req, file.etag)) {
      res.status(304).end();
      return;
    }
    res.attachment(file.name).type(file.mediaType).setHeader('Content-Length', file.byteCount);
    if (res.req.method === 'HEAD') {
      res.end();
      return;
    }
    await streamBody(res, file.stream);
  } finally {
    file.stream.destroy();
  }
}
