import { expect, it } from 'vitest';
import { deliverQueuedEmails } from '../support/notifications.js';
import { getRequest, postRequestAction } from '../support/requests.js';
import { factories, messageLog, requestAs, services } from '../support/testServer.js';

it('returns 404 for the download of a removed attachment', async () => {
  const { author, staff, attachmentUrl } = await factories.createAttachedRequest();

  await requestAs(staff).delete(attachmentUrl).expect(200);

  expect((await requestAs(author).get(attachmentUrl)).status).toBe(404);
});

it('erases the file', async () => {
  const { staff, attachmentUrl, fileId } = await factories.createAttachedRequest();

  await requestAs(staff).delete(attachmentUrl);

  await expect(services.fileService.openFile(fileId)).rejects.toThrow('was not found');
});

it('records who removed it, without the name of the file', async () => {
  const { author, staff, request, attachmentUrl } = await factories.createAttachedRequest();

  await requestAs(staff).delete(attachmentUrl);

  expect((await getRequest(author, request)).events).toMatchObject([
    { kind: 'submitted' },
    { kind: 'attachment_removed', actorName: 'Hanna Berg', text: null },
  ]);
});

it('emails the author a correction', async () => {
  const { author, staff, request, attachmentUrl } = await factories.createAttachedRequest();
  await requestAs(staff).delete(attachmentUrl);

  await deliverQueuedEmails();

  expect(messageLog.listMessages(author.email).map(message => message.subject)).toContain(
    `A document was taken back: Certificate · request ${request.number}`,
  );
});

it('applies to a rejected request', async () => {
  const { staff, request, attachmentUrl } = await factories.createAttachedRequest();
  await postRequestAction(staff, request, 'reject', { reason: 'Wrong child.' });

  expect((await requestAs(staff).delete(attachmentUrl)).status).toBe(200);
});

it('returns 404 under the URL of another request', async () => {
  const { staff, request, attachmentUrl } = await factories.createAttachedRequest();
  const other = await factories.createRequest({ type: 'certificate' });

  const response = await requestAs(staff).delete(
    attachmentUrl.replace(request.id, other.request.id),
  );

  expect(response.status).toBe(404);
});
