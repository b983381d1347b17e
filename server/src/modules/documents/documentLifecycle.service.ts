import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileService } from '../files/files.service.js';
import type { Membership } from '../users/users.schemas.js';
import type { DocumentNotifier } from './documentNotifier.js';
import { isExpertMembership } from './documents.access.js';
import {
  closeDocument,
  deleteUnsignedDocuments,
  lockAwaitingDocuments,
} from './documents.repository.js';
import { deleteFailureRecord } from './signing.repository.js';

/** The steps that the lifecycle module runs inside its own transactions. */
export class DocumentLifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly fileService: FileService,
    private readonly notifier: DocumentNotifier,
  ) {}

  /** Withdraws the documents that a former expert can no longer sign. */
  async applyRevocation(transaction: Transaction, membership: Membership): Promise<void> {
    if (!isExpertMembership(membership)) {
      return;
    }
    const closedAt = this.dependencies.clock.now();
    for (const { id } of await lockAwaitingDocuments(transaction, membership.userId)) {
      const document = await closeDocument(transaction, id, { status: 'withdrawn', closedAt });
      await this.notifier.notifyStatus(transaction, document);
    }
  }

  /** Signed documents are retained. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const documents = await deleteUnsignedDocuments(transaction, userId);
    const documentIds = documents.map(document => document.id);
    const fileIds = documents.map(document => document.fileId);
    await this.notifier.deleteNotifications(transaction, documentIds);
    await this.fileService.deleteFiles(transaction, fileIds);
    await deleteFailureRecord(transaction, userId);
  }
}
