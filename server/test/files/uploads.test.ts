import { beforeEach, describe, expect, it } from 'vitest';
import { MEGABYTE } from '../../src/common/limits.js';
import { attachFiles, createImage, MINIMAL_PDF, uploadFile } from '../support/files.js';
import { setRateLimitUsage } from '../support/rateLimitUsage.js';
import { api, db, factories, requestAs } from '../support/testServer.js';

const PHOTO = await createImage().jpeg().toBuffer();

beforeEach(() => db.deleteFrom('rateLimits').execute());

async function uploadPdf(content, name = 'Certificate.pdf') {
  const staff = await factories.createMember({ role: 'staff' });
  return { staff, response: await uploadFile(staff, content, { kind: 'pdf', name }) };
}

describe('access', () => {
  it('requires an access token', async () => {
    const response = await api.post('/uploads').attach('file', PHOTO, 'photo.jpg');

    expect(response.status).toBe(401);
  });

  it.each([
    ['photo', 201],
    ['pdf', 403],
  ])("for a guest's %s, returns %i", async (kind, expectedStatus) => {
    const response = await uploadFile(await factories.createGuest(), PHOTO, { kind });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['member', 403],
    ['executor', 403],
    ['staff', 201],
    ['manager', 201],
  ])('for a PDF from role %s, returns %i', async (role, expectedStatus) => {
    const user = await factories.createMember({ role });

    const response = await uploadFile(user, MINIMAL_PDF, { kind: 'pdf' });

    expect(response.status).toBe(expectedStatus);
  });

  it("hides a user's upload from an admin", async () => {
    const upload = await factories.createPhotoUpload({ userId: (await factories.createUser()).id });
    const admin = await factories.createUser({ roles: ['admin'] });

    const response = await requestAs(admin).get(upload.url);

    expect(response.status).toBe(404);
  });

  it('stops serving an upload once it is attached', async () => {
    const user = await factories.createUser();
    const { body: upload } = await uploadFile(user, PHOTO);
    await attachFiles(user, [upload]);

    const response = await requestAs(user).get(upload.url);

    expect(response.status).toBe(404);
  });
});

describe('rate limits', () => {
  it.each([
    ['uploadsPerUser', 299, 201, factories.createUser],
    ['uploadsPerUser', 300, 429, factories.createUser],
    ['uploadsPerGuest', 29, 201, factories.createGuest],
    ['uploadsPerGuest', 30, 429, factories.createGuest],
  ])('with %s at %i, returns %i', async (limitName, requestCount, expectedStatus, createUser) => {
    const user = await createUser();
    await setRateLimitUsage(`${limitName}:${user.id}`, requestCount);

    const response = await uploadFile(user, PHOTO);

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [299, 201],
    [300, 429],
  ])(
    'after %i guest uploads from one address, returns %i',
    async (requestCount, expectedStatus) => {
      await setRateLimitUsage('guestUploadsPerIp:127.0.0.1', requestCount);

      const response = await uploadFile(await factories.createGuest(), PHOTO);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('PDFs', () => {
  it('serves a PDF unchanged', async () => {
    const { staff, response } = await uploadPdf(MINIMAL_PDF);

    const download = await requestAs(staff).get(response.body.url);

    expect(download.type).toBe('application/pdf');
    expect(download.body).toEqual(MINIMAL_PDF);
  });

  it.each([
    ['Lease v1.2.PDF', 'Lease v1.2.pdf'],
    ['my page.html', 'my page.html.pdf'],
    ['a%0D%0Ab c%00.pdf', 'ab c.pdf'],
  ])('serves the upload "%s" as the attachment "%s"', async (name, expectedName) => {
    const { staff, response } = await uploadPdf(MINIMAL_PDF, name);

    const download = await requestAs(staff).get(response.body.url);

    expect(download.headers['content-disposition']).toBe(`attachment; filename="${expectedName}"`);
  });

  it('has no thumbnail', async () => {
    const { staff, response } = await uploadPdf(MINIMAL_PDF);

    const download = await requestAs(staff).get(`${response.body.url}?variant=thumbnail`);

    expect(download.status).toBe(404);
  });

  it.each([
    ['a photo', 'not_a_pdf', PHOTO],
    ['a truncated PDF', 'pdf_damaged', MINIMAL_PDF.subarray(0, 10)],
  ])('rejects %s with code %s', async (_description, expectedCode, content) => {
    const { response } = await uploadPdf(content);

    expect(response.status).toBe(422);
    expect(response.body.fieldErrors.file.code).toBe(expectedCode);
  });

  it.each([
    [20 * MEGABYTE, 201],
    [20 * MEGABYTE + 1, 413],
  ])('for %i bytes, returns %i', async (byteCount, expectedStatus) => {
    const { response } = await uploadPdf(Buffer.concat([MINIMAL_PDF], byteCount));

    expect(response.status).toBe(expectedStatus);
  });
});

it('rejects a body without a file', async () => {
  const user = await factories.createUser();

  const response = await requestAs(user).post('/uploads').send({ file: 'photo.jpg' });

  expect(response.status).toBe(422);
});
