import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { DocumentRow } from './documents.repository.js';

function composeEmail({ status, title, expertName }: DocumentRow): NotificationDraft['email'] {
  switch (status) {
    case 'awaiting':
      return {
        subject: `Please sign: ${title}`,
        text: `“${title}” is waiting for your signature. Open the Quadra app to read it, and then sign or decline it.`,
      };
    case 'signed':
      return {
        subject: `Signed: ${title}`,
        text: `“${title}” was signed by ${expertName}. Open the Quadra app to download it with its signature file.`,
      };
    case 'declined':
      return {
        subject: `Declined: ${title}`,
        text: `“${title}” was declined by ${expertName}. Open the Quadra app to read the reason.`,
      };
    case 'withdrawn':
      return {
        subject: `Withdrawn: ${title}`,
        text: `“${title}” was withdrawn. You no longer need to sign it.`,
      };
  }
}

function composeNotification(userId: string, document: DocumentRow): NotificationDraft {
  const { id, expertId, expertName, status, title } = document;
  return {
    userId,
    kind: `document_${status}`,
    category: 'documents',
    topic: 'documents',
    section: 'expert',
    refId: id,
    subject: userId === expertId ? title : `${title} · ${expertName}`,
    email: composeEmail(document),
  };
}

/** The expert's answer goes to the sender, or to all staff when the sender has left. */
function getNotifiedUserIds(
  { status, expertId, senderId }: DocumentRow,
  staffIds: string[],
): string[] {
  if (status === 'awaiting' || status === 'withdrawn') {
    return [expertId];
  }
  return staffIds.includes(senderId) ? [senderId] : staffIds;
}

export class DocumentNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  /** Notifies the other party of the document's new status, and refreshes every reader's app. */
  async notifyStatus(transaction: Transaction, document: DocumentRow): Promise<void> {
    const { membershipService, notificationService, pushService } = this.services;
    if (document.status === 'withdrawn') {
      await this.deleteNotifications(transaction, [document.id]);
    }
    const staffIds = await membershipService.listStaffIds(transaction, 'expert');
    await notificationService.createNotifications(
      transaction,
      getNotifiedUserIds(document, staffIds).map(userId => composeNotification(userId, document)),
    );
    await pushService.publishChange(transaction, {
      userIds: [document.expertId, ...staffIds],
      topic: 'documents',
    });
  }

  deleteNotifications(transaction: Transaction, documentIds: string[]): Promise<void> {
    return this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: documentIds,
      topic: 'documents',
    });
  }
}
