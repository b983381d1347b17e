import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { createMinimalPdf } from '../../dev/minimalPdf.js';
import { db, requestAs, services, storageDirectory } from './testServer.js';

export const MINIMAL_PDF = Buffer.from(createMinimalPdf());

export function createImage({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function uploadFile(user, content, { kind = 'photo', name = 'upload' } = {}) {
  return requestAs(user).post('/uploads').query({ kind }).attach('file', content, name);
}

export function attachFiles(user, uploads, kind = 'photo') {
  const attachment = { userId: user.id, fileIds: uploads.map(upload => upload.id), kind };
  return db
    .transaction()
    .execute(transaction => services.fileService.attachFiles(transaction, attachment));
}

export async function listStoredPaths(upload) {
  const paths = await readdir(storageDirectory, { recursive: true });
  return paths.filter(path => path.includes(upload.id));
}
