import { readFile } from 'node:fs/promises';
import { unescape } from 'node:querystring';
import type { ZodRequestBody } from '@asteasolutions/zod-to-openapi';
import type { Request, Response } from 'express';
import { BadRequestError, FileTooLargeError, ValidationError } from '../common/errors.js';
import { runWithSpoolDirectory } from '../common/spoolDirectories.js';

const FILE_NAME_MAX_LENGTH = 120;

/** The client chooses `name`, so it must never be used as a path. */
export type UploadedFile = { name: string; content: Buffer };

/** An upload that is not in memory until `readContent` is called. */
export type SpooledFile = { name: string; readContent: () => Promise<Buffer> };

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

/** Writes the file to `directory`, or keeps it in memory when there is none. */
async function parseMultipartFile(
  req: Request,
  res: Response,
  maxBytes: number,
  directory?: string,
): Promise<Express.Multer.File> {
  const { default: multer } = await import('multer');
  const parseMultipartBody = multer({
    dest: directory,
    limits: { fileSize: maxBytes, files: 1, fields: 0, parts: 1 },
    defParamCharset: 'utf8',
  }).single('file');

  // multer waits for events that an already closed request never emits.
  if (req.socket.destroyed) {
    throw new BadRequestError('request_aborted', 'The connection closed before the body was read');
  }
  const error = await new Promise<unknown>(resolve => void parseMultipartBody(req, res, resolve));
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    throw new FileTooLargeError(maxBytes);
  }
  // A failed system call, such as a write to a full disk, is not the client's error.
  if (error instanceof Error && 'syscall' in error) {
    throw error;
  }
  if (error || !req.file) {
    throw new ValidationError({
      file: { code: 'invalid', message: 'Expected a multipart body whose only field is "file"' },
    });
  }
  return req.file;
}

/**
 * Reads a multipart body whose only field is "file" into memory. A route calls it after its access
 * and rate limit checks, so that no upload is buffered for a caller who is then rejected.
 */
export async function receiveFile(
  req: Request,
  res: Response,
  maxBytes: number,
): Promise<UploadedFile> {
  const { originalname, buffer } = await parseMultipartFile(req, res, maxBytes);
  return { name: sanitizeFileName(originalname), content: buffer };
}

/**
 * Like `receiveFile`, but spools the file to disk, so that concurrent uploads use no memory while
 * they arrive or wait. The file is deleted when `processFile` settles.
 */
export function runWithSpooledFile<Result>(
  req: Request,
  res: Response,
  maxBytes: number,
  processFile: (file: SpooledFile) => Promise<Result>,
): Promise<Result> {
  return runWithSpoolDirectory(async directory => {
    const { originalname, path } = await parseMultipartFile(req, res, maxBytes, directory);
    return processFile({ name: sanitizeFileName(originalname), readContent: () => readFile(path) });
  });
}
