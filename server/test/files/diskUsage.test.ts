import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { countStatuses, runConcurrently } from '../support/concurrency.js';
import { listStoredPaths, uploadFile } from '../support/files.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { getRequest, postRequestAction, submitRequest } from '../support/requests.js';
import { db, factories, fileStorage, logEntries, runJob } from '../support/testServer.js';

/** Its two variants are stored in about 55 kB. */
const NOISY_PHOTO = await sharp(randomBytes(200 * 200 * 3), {
  raw: { width: 200, height: 200, channels: 3 },
})
  .png()
  .toBuffer();

beforeEach(() => db.deleteFrom('rateLimits').execute());

function setUsedMegabytes(key, megabytes) {
  return setRateLimitUsage(key, megabytes * 1024);
}

describe('quotas', () => {
  it.each([
    ['a guest', 'photoQuotaPerGuest', 40, factories.createGuest],
    ['a user without a membership', 'photoQuotaPerGuest', 40, factories.createUser],
    ['a member', 'photoQuotaPerMember', 500, factories.createParent],
  ])('rejects %s with %s at %i MB', async (_description, limitName, megabytes, createUser) => {
    const user = await createUser();
    await setUsedMegabytes(`${limitName}:${user.id}`, megabytes);

    const response = await uploadFile(user, NOISY_PHOTO);

    expect(response.body).toMatchObject({ status: 413, code: 'upload_quota_exceeded' });
  });

  it.each([
    ['guestPhotoQuotaPerIp:127.0.0.1', 100],
    ['totalGuestPhotoQuota:all', 1024],
  ])('rejects a new guest with %s at %i MB', async (key, megabytes) => {
    await setUsedMegabytes(key, megabytes);

    const response = await uploadFile(await factories.createGuest(), NOISY_PHOTO);

    expect(response.body.code).toBe('upload_quota_exceeded');
  });

  it("accepts a member's photo when the guests' quota is used up", async () => {
    await setUsedMegabytes('totalGuestPhotoQuota:all', 1024);

    const response = await uploadFile(await factories.createParent(), NOISY_PHOTO);

    expect(response.status).toBe(201);
  });

  it('stores only the concurrent uploads that fit into the last 128 kB', async () => {
    const guest = await factories.createGuest();
    await setUsedMegabytes(`photoQuotaPerGuest:${guest.id}`, 39.875);

    const responses = await runConcurrently(10, () => uploadFile(guest, NOISY_PHOTO));

    expect(countStatuses(responses)).toEqual({ 201: 2, 413: 8 });
  });
});

describe("a closed report's photos", () => {
  async function closeReport(type, action) {
    const { section } = factories.createRequestBody({ type });
    const author = await factories.createAuthor({ section });
    const actors = { cancel: author, reject: await factories.createStaff({ section }) };
    const { body: upload } = await uploadFile(author, NOISY_PHOTO);
    const { body: report } = await submitRequest({ author, type, photos: [upload.url] });
    await postRequestAction(actors[action], report, action, { reason: 'Not a problem' });
    return { author, report, upload };
  }

  it.each([
    [0, 'city_problem', 'reject'],
    [0, 'city_problem', 'cancel'],
    [2, 'problem', 'reject'],
  ])('keeps %i files of a %s after "%s"', async (expectedCount, type, action) => {
    const { upload } = await closeReport(type, action);

    await runJob('purge_files');

    expect(await listStoredPaths(upload)).toHaveLength(expectedCount);
  });

  it('returns a rejected city report without photos', async () => {
    const { author, report } = await closeReport('city_problem', 'reject');

    expect(await getRequest(author, report)).toMatchObject({ status: 'rejected', photos: [] });
  });
});

describe('a full disk', () => {
  async function uploadToFullDisk() {
    const writeFile = fileStorage.writeFile.bind(fileStorage);
    const writeSpy = vi.spyOn(fileStorage, 'writeFile').mockImplementation(async (key, content) => {
      await writeFile(key, content.subarray(0, 100));
      throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
    });
    const response = await uploadFile(await factories.createGuest(), NOISY_PHOTO);
    return { response, storageKey: writeSpy.mock.lastCall[0] };
  }

  it('returns 507', async () => {
    const { response } = await uploadToFullDisk();

    expect(response.body).toMatchObject({ status: 507, code: 'server_storage_full' });
  });

  it('logs the cause', async () => {
    await uploadToFullDisk();

    expect(logEntries.map(entry => entry.err?.code)).toContain('ENOSPC');
  });

  it('deletes the partial file', async () => {
    const { storageKey } = await uploadToFullDisk();

    expect(await listStoredPaths({ id: storageKey })).toEqual([]);
  });
});
