import { createImage, MINIMAL_PDF } from '../support/files.js';
import { services } from '../support/testServer.js';

const CONTENT_BY_KIND = { pdf: MINIMAL_PDF, photo: await createImage().jpeg().toBuffer() };

/** A minimal unattached upload of `user`, which is faster to store than the factories' demo files. */
export function createUpload(user, kind) {
  const file = { name: 'upload', readContent: async () => CONTENT_BY_KIND[kind] };
  return services.fileService.storeUpload(user.id, kind, file);
}
