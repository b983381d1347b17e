import { describe, expect, it } from 'vitest';
import { revokeMembership } from '../support/memberships.js';
import { deliverQueuedEmails, listNotifications } from '../support/notifications.js';
import { capturePushMessage } from '../support/push.js';
import { factories, messageLog, requestAs } from '../support/testServer.js';

function deleteAccount(user) {
  return requestAs(user).delete('/me').expect(204);
}

describe.each([
  ['membership_revoked', revokeMembership],
  ['account_deleted', deleteAccount],
])('an awaiting document after %s', (withdrawalReason, removeExpert) => {
  it('is withdrawn with that reason', async () => {
    const { expert, staff, document } = await factories.createDocument();

    await removeExpert(expert);

    const { body } = await requestAs(staff).get(`/documents/${document.id}`);
    expect(body).toMatchObject({ status: 'withdrawn', withdrawalReason });
  });

  it('notifies its sender', async () => {
    const { expert, staff, document } = await factories.createDocument();

    await removeExpert(expert);

    expect(await listNotifications(staff)).toMatchObject([
      { kind: 'document_expert_left', refId: document.id },
    ]);
  });

  it('emails its sender', async () => {
    const { expert, staff } = await factories.createDocument();

    await removeExpert(expert);
    await deliverQueuedEmails();

    expect(messageLog.listMessages(staff.email)).toMatchObject([
      { subject: 'Not signed: Mentoring agreement' },
    ]);
  });
});

describe('after an account deletion', () => {
  it('returns 404 for the PDF of the withdrawn document', async () => {
    const { expert, staff, document } = await factories.createDocument();

    await deleteAccount(expert);

    expect((await requestAs(staff).get(document.pdfUrl)).status).toBe(404);
  });

  it('returns a name for an expert who had none', async () => {
    const expert = await factories.createMember({ section: 'expert', displayName: null });
    const { staff, document } = await factories.createDocument({ expert });

    await deleteAccount(expert);

    const { body } = await requestAs(staff).get(`/documents/${document.id}`);
    expect(body.expertName).toBe('Deleted account');
  });

  it('publishes an erased document to staff', async () => {
    const { expert } = await factories.createDocument({ status: 'declined' });
    const colleague = await factories.createMember({ section: 'expert', role: 'staff' });

    const message = await capturePushMessage(colleague, () => deleteAccount(expert));

    expect(message.topics).toContain('documents');
  });
});
