import { unescape } from 'node:querystring';
import type { ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import { FileTooLargeError, ValidationError } from '../common/errors.js';

const FILE_NAME_MAX_LENGTH = 120;

/** The client chooses `name`, so it must never be used as a path. */
export type UploadedFile = { name: string; content: Buffer };

/** The OpenAPI request body that `receiveFile` reads. */
export const FILE_UPLOAD_BODY: ZodRequestBody = {
  required: true,
  content: {
    'multipart/form-data': {
      schema: {
        type: 'object',
        required: ['file'],
        properties: { file: { type: 'string', format: 'binary' } },
      },
    },
  },
};

/** React Native percent-encodes file names. A long name keeps its end, which has the extension. */
function sanitizeFileName(name: string): string {
  return unescape(name)
    .slice(-FILE_NAME_MAX_LENGTH)
    .replace(/[\p{Cc}\p{Cs}/\\]/gu, '');
}

/**
 * Reads a multipart body whose only field is "file" into memory. A route calls it after its access
 * and rate limit checks, so that no upload is buffered for a caller who is then refused.
 */
export async function receiveFile(
  req: Request,
  res: Response,
  maxBytes: number,
): Promise<UploadedFile> {
  const { default: multer } = await import('multer');
  const parseMultipartBody = multer({
    limits: { fileSize: maxBytes, files: 1, fields: 0, parts: 1 },
    defParamCharset: 'utf8',
  }).single('file');

  const error = await new Promise<unknown>(resolve => void parseMultipartBody(req, res, resolve));
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new FileTooLargeError(maxBytes);
  }
  if (error || !req.file) {
    throw new ValidationError({
      file: { code: 'invalid', message: 'Expected a multipart body whose only field is "file"' },
    });
  }
  return { name: sanitizeFileName(req.file.originalname), content: req.file.buffer };
}
