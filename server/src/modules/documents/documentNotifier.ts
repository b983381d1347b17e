import type { Transaction } from '../../database/connection.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { NotificationServices } from '../notifications/notifications.module.js';
import type { NotificationDraft } from '../notifications/notifications.schemas.js';
import type { DocumentRow } from './documents.repository.js';

/** "expert_left" is a withdrawal that staff did not make, as reported to its sender. */
type DocumentEvent = DocumentRow['status'] | 'expert_left';

function composeEmail(
  event: DocumentEvent,
  { title, expertName }: DocumentRow,
): NotificationDraft['email'] {
  switch (event) {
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
    case 'expert_left':
      return {
        subject: `Not signed: ${title}`,
        text: `“${title}” was withdrawn without a signature, because ${expertName} is no longer an expert in Quadra.`,
      };
  }
}

function composeNotification(
  userId: string,
  event: DocumentEvent,
  document: DocumentRow,
): NotificationDraft {
  const { id, expertId, expertName, title } = document;
  return {
    userId,
    kind: `document_${event}`,
    category: 'documents',
    topic: 'documents',
    section: 'expert',
    refId: id,
    subject: userId === expertId ? title : `${title} · ${expertName}`,
    email: composeEmail(event, document),
  };
}

export class DocumentNotifier {
  constructor(private readonly services: MembershipServices & NotificationServices) {}

  /** Notifies whoever did not set the document's new status, and refreshes every reader's app. */
  async notifyStatus(transaction: Transaction, document: DocumentRow): Promise<void> {
    const { status, expertId } = document;
    if (status === 'awaiting') {
      await this.notifyUsers(transaction, [expertId], status, document);
    } else if (status === 'withdrawn') {
      await this.notifyWithdrawal(transaction, document);
    } else {
      await this.notifySender(transaction, status, document);
    }
    await this.publishChange(transaction, document);
  }

  async publishChange(transaction: Transaction, { expertId }: DocumentRow): Promise<void> {
    await this.services.pushService.publishChange(transaction, {
      userIds: [expertId],
      topic: 'documents',
    });
    await this.broadcastToStaff(transaction);
  }

  async notifyDeleted(transaction: Transaction, documentIds: string[]): Promise<void> {
    if (documentIds.length > 0) {
      await this.deleteNotifications(transaction, documentIds);
      await this.broadcastToStaff(transaction);
    }
  }

  private async notifyWithdrawal(transaction: Transaction, document: DocumentRow): Promise<void> {
    const { id, expertId, withdrawalReason } = document;
    await this.deleteNotifications(transaction, [id]);
    if (withdrawalReason !== 'account_deleted') {
      await this.notifyUsers(transaction, [expertId], 'withdrawn', document);
    }
    if (withdrawalReason) {
      await this.notifySender(transaction, 'expert_left', document);
    }
  }

  /** Notifies all staff when the sender is no longer one of them. */
  private async notifySender(
    transaction: Transaction,
    event: DocumentEvent,
    document: DocumentRow,
  ): Promise<void> {
    const staffIds = await this.services.membershipService.listStaffIds(transaction, 'expert');
    const userIds = staffIds.includes(document.senderId) ? [document.senderId] : staffIds;
    await this.notifyUsers(transaction, userIds, event, document);
  }

  private notifyUsers(
    transaction: Transaction,
    userIds: string[],
    event: DocumentEvent,
    document: DocumentRow,
  ): Promise<void> {
    return this.services.notificationService.createNotifications(
      transaction,
      userIds.map(userId => composeNotification(userId, event, document)),
    );
  }

  private broadcastToStaff(transaction: Transaction): Promise<void> {
    return this.services.pushService.broadcastChange(transaction, {
      audience: 'staff:expert',
      topic: 'documents',
    });
  }

  private deleteNotifications(transaction: Transaction, documentIds: string[]): Promise<void> {
    return this.services.notificationService.deleteRecordNotifications(transaction, {
      refIds: documentIds,
      topic: 'documents',
    });
  }
}
