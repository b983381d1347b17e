import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it, vi } from 'vitest';
import { createProductionAdapters } from '../../src/adapters/productionAdapters.js';
import { DAY_MS } from '../../src/common/dates.js';
import { uploadUrlSchema } from '../../src/modules/files/files.schemas.js';
import { attachFiles, createImage, listStoredPaths, uploadFile } from '../support/files.js';
import { clock, db, factories, fileStorage, runJob, services } from '../support/testServer.js';

const PHOTO = await createImage().jpeg().toBuffer();
const UPLOAD_EXPIRED = { status: 409, code: 'upload_expired' };

const { fileService } = services;

async function createUserWithUpload(createUser = factories.createUser) {
  const user = await createUser();
  const { body: upload } = await uploadFile(user, PHOTO, { name: 'tap.png' });
  return { user, upload };
}

async function createAttachedFile() {
  const { user, upload } = await createUserWithUpload();
  const [file] = await attachFiles(user, [upload]);
  return file;
}

function deleteFile(file) {
  return db.transaction().execute(transaction => fileService.deleteFiles(transaction, [file.id]));
}

describe('uploadUrlSchema', () => {
  it("parses an upload's url to its id", async () => {
    const { upload } = await createUserWithUpload();

    expect(uploadUrlSchema.parse(upload.url)).toBe(upload.id);
  });

  it.each(['/uploads/', '/uploads/../me', `https://example.org/uploads/${randomUUID()}`])(
    'rejects %s',
    url => {
      expect(uploadUrlSchema.safeParse(url).success).toBe(false);
    },
  );
});

describe('attaching', () => {
  it('returns the files in the given order', async () => {
    const { user, upload } = await createUserWithUpload();
    const { body: laterUpload } = await uploadFile(user, PHOTO, { name: 'sink.jpg' });

    const files = await attachFiles(user, [laterUpload, upload]);

    expect(files.map(file => file.name)).toEqual(['sink.jpg', 'tap.jpg']);
  });

  it('lets the owning module open the file', async () => {
    const file = await createAttachedFile();

    const { stream } = await fileService.openFile(file.id);

    expect(await buffer(stream)).toHaveLength(file.byteCount);
  });

  it("rejects another user's upload", async () => {
    const { upload } = await createUserWithUpload();
    const otherUser = await factories.createUser();

    await expect(attachFiles(otherUser, [upload])).rejects.toMatchObject(UPLOAD_EXPIRED);
  });

  it('gives an upload to one of two concurrent records', async () => {
    const { user, upload } = await createUserWithUpload();

    const results = await Promise.allSettled([
      attachFiles(user, [upload]),
      attachFiles(user, [upload]),
    ]);

    expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects an upload that is listed twice', async () => {
    const { user, upload } = await createUserWithUpload();

    await expect(attachFiles(user, [upload, upload])).rejects.toMatchObject({ status: 422 });
  });

  it('rejects a photo where a PDF is expected', async () => {
    const { user, upload } = await createUserWithUpload();

    await expect(attachFiles(user, [upload], 'pdf')).rejects.toMatchObject({ status: 422 });
  });

  it("accepts a guest's upload from the user whom it was transferred to", async () => {
    const { user: guest, upload } = await createUserWithUpload(factories.createGuest);
    const user = await factories.createUser();

    await db
      .transaction()
      .execute(transaction => fileService.transferUserData(transaction, guest.id, user.id));

    expect(await attachFiles(user, [upload])).toHaveLength(1);
  });
});

describe('purging', () => {
  it.each([
    [DAY_MS, 2],
    [DAY_MS + 1, 0],
  ])('after %i ms, leaves %i variants of an unattached photo', async (ageMs, expectedCount) => {
    const { upload } = await createUserWithUpload();
    clock.advanceTime(ageMs);

    await runJob('purge_files');

    expect(await listStoredPaths(upload)).toHaveLength(expectedCount);
  });

  it('reports a purged upload as expired', async () => {
    const { user, upload } = await createUserWithUpload();
    clock.advanceTime(2 * DAY_MS);

    await runJob('purge_files');

    await expect(attachFiles(user, [upload])).rejects.toMatchObject(UPLOAD_EXPIRED);
  });

  it('keeps an attached file', async () => {
    const file = await createAttachedFile();
    clock.advanceTime(2 * DAY_MS);

    await runJob('purge_files');

    expect(await listStoredPaths(file)).toHaveLength(2);
  });

  it('stops serving a deleted file before it is purged', async () => {
    const file = await createAttachedFile();

    await deleteFile(file);

    await expect(fileService.openFile(file.id)).rejects.toMatchObject({ status: 404 });
  });

  it('removes a deleted file in the run after a failed one', async () => {
    const file = await createAttachedFile();
    await deleteFile(file);
    vi.spyOn(fileStorage, 'deleteFile').mockRejectedValueOnce(new Error('EIO'));
    await expect(runJob('purge_files')).rejects.toThrow('EIO');

    await runJob('purge_files');

    expect(await listStoredPaths(file)).toEqual([]);
  });
});

it.each([
  ['is unset', undefined],
  ['names a file', import.meta.filename],
])('fails to start when FILE_STORAGE_DIRECTORY %s', (_description, directory) => {
  const environment = {
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'quadra@example.org',
    BANK_IBAN: 'DE00 0000 0000 0000 0000 00',
    FILE_STORAGE_DIRECTORY: directory,
  };

  expect(() => createProductionAdapters(environment)).toThrow('FILE_STORAGE_DIRECTORY');
});
