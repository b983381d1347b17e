import { describe, expect, it } from 'vitest';
import { runConcurrently } from '../support/concurrency.js';
import { getSubmissionResult, postRequestAction } from '../support/requests.js';
import { clock, db, factories, requestAs } from '../support/testServer.js';

function insertEvents(request, count, event) {
  const row = { ...event, requestId: request.id, createdAt: clock.now() };
  return db.insertInto('requestEvents').values(Array(count).fill(row)).execute();
}

describe('comments', () => {
  it.each(['author', 'staff', 'executor'])('adds one from the %s', async role => {
    const job = await factories.createJob();

    const { body } = await postRequestAction(job[role], job.request, 'comments', { text: 'Hello' });

    expect(body.events.at(-1)).toMatchObject({ kind: 'commented', text: 'Hello', isOwn: true });
  });

  it('stores a repeated client id once', async () => {
    const { author, request } = await factories.createRequest();
    const comment = { text: 'Hello', clientId: 'first' };
    await postRequestAction(author, request, 'comments', comment);

    const { body } = await postRequestAction(author, request, 'comments', comment);

    expect(body.events.map(event => event.kind)).toEqual(['submitted', 'commented']);
  });

  it.each([
    [0, 422],
    [2000, 200],
    [2001, 422],
  ])('for %i characters, returns %i', async (length, expectedStatus) => {
    const { author, request } = await factories.createRequest();

    const response = await postRequestAction(author, request, 'comments', {
      text: 'a'.repeat(length),
    });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [199, 200],
    [200, 409],
  ])('after %i comments returns %i', async (count, expectedStatus) => {
    const { author, request } = await factories.createRequest();
    await insertEvents(request, count, { kind: 'commented', text: 'Hello' });

    const response = await postRequestAction(author, request, 'comments', { text: 'Hello' });

    expect(response.status).toBe(expectedStatus);
  });
});

describe('photos', () => {
  async function createProblemWithPhoto() {
    const author = await factories.createTenant();
    const { url } = await factories.createPhotoUpload({ userId: author.id });
    return factories.createJob({ author, type: 'problem', photos: [url] });
  }

  it.each([
    [5, 'created'],
    [6, 'photos too_many'],
  ])('for a report with %i of them, returns "%s"', async (count, expectedResult) => {
    const author = await factories.createTenant();
    const uploads = await runConcurrently(count, () =>
      factories.createPhotoUpload({ userId: author.id }),
    );
    const photos = uploads.map(upload => upload.url);

    expect(await getSubmissionResult({ author, type: 'problem', photos })).toBe(expectedResult);
  });

  it('rejects another user’s upload', async () => {
    const otherUser = await factories.createUser();
    const { url } = await factories.createPhotoUpload({ userId: otherUser.id });

    expect(await getSubmissionResult({ type: 'problem', photos: [url] })).toBe(
      '409 upload_expired',
    );
  });

  it.each(['author', 'staff', 'executor'])('serves one to the %s', async role => {
    const job = await createProblemWithPhoto();

    expect((await requestAs(job[role]).get(job.request.photos[0])).type).toBe('image/jpeg');
  });

  it('returns 404 to another tenant', async () => {
    const { request } = await createProblemWithPhoto();
    const otherTenant = await factories.createTenant();

    expect((await requestAs(otherTenant).get(request.photos[0])).status).toBe(404);
  });

  it('returns 404 under the URL of another request', async () => {
    const { request } = await createProblemWithPhoto();
    const other = await factories.createRequest();
    const path = request.photos[0].replace(request.id, other.request.id);

    expect((await requestAs(other.author).get(path)).status).toBe(404);
  });
});

describe('attachments', () => {
  async function attachPdf(staff, request) {
    const { url } = await factories.createPdfUpload({ userId: staff.id });
    return postRequestAction(staff, request, 'attachments', { url });
  }

  it('delivers a PDF to the author', async () => {
    const { author, staff, request } = await factories.createRequest({ type: 'certificate' });
    const { body } = await attachPdf(staff, request);

    const response = await requestAs(author).get(body.events.at(-1).attachmentUrl);

    expect(response.type).toBe('application/pdf');
  });

  it('returns 404 to another parent', async () => {
    const { staff, request } = await factories.createRequest({ type: 'certificate' });
    const { body } = await attachPdf(staff, request);
    const otherParent = await factories.createParent();

    const response = await requestAs(otherParent).get(body.events.at(-1).attachmentUrl);

    expect(response.status).toBe(404);
  });

  it.each([
    [9, 200],
    [10, 409],
  ])('after %i attachments returns %i', async (count, expectedStatus) => {
    const { staff, request } = await factories.createRequest({ type: 'certificate' });
    const { id: fileId } = await factories.createPdfUpload({ userId: staff.id });
    await insertEvents(request, count, { kind: 'attached', fileId });

    expect((await attachPdf(staff, request)).status).toBe(expectedStatus);
  });
});
