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
  type DocumentRow,
  type WithdrawalCause,
} from './documents.repository.js';
import { deleteExpertCodes, deleteFailureRecord } from './signing.repository.js';

/** The steps that the lifecycle module runs inside its own transactions. */
export class DocumentLifecycleService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly fileService: FileService,
    private readonly notifier: DocumentNotifier,
  ) {}

  /** Withdraws the documents that a former expert can no longer sign. */
  async applyRevocation(transaction: Transaction, membership: Membership): Promise<void> {
    if (isExpertMembership(membership)) {
      const documents = await lockAwaitingDocuments(transaction, membership.userId);
      await this.withdrawDocuments(transaction, documents, {
        withdrawalReason: 'membership_revoked',
      });
    }
  }

  /** A signature names the expert's current address, so a code sent to the old one must not sign. */
  applyEmailChange(transaction: Transaction, userId: string): Promise<void> {
    return deleteExpertCodes(transaction, userId);
  }

  /** Signed documents are retained. Awaiting ones are withdrawn, and stay listed without their PDF. */
  async deleteUserData(transaction: Transaction, userId: string): Promise<void> {
    const awaitingDocuments = await lockAwaitingDocuments(transaction, userId);
    const deletedDocuments = await deleteUnsignedDocuments(transaction, userId);
    await this.withdrawDocuments(transaction, awaitingDocuments, {
      withdrawalReason: 'account_deleted',
      fileId: null,
    });
    await this.notifier.notifyDeleted(
      transaction,
      deletedDocuments.map(document => document.id),
    );

    const fileIds = [...awaitingDocuments, ...deletedDocuments].flatMap(
      ({ fileId }) => fileId ?? [],
    );
    await this.fileService.deleteFiles(transaction, fileIds);
    await deleteFailureRecord(transaction, userId);
  }

  private async withdrawDocuments(
    transaction: Transaction,
    documents: DocumentRow[],
    cause: WithdrawalCause,
  ): Promise<void> {
    const closedAt = this.dependencies.clock.now();
    for (const { id } of documents) {
      const document = await closeDocument(transaction, id, {
        status: 'withdrawn',
        closedAt,
        ...cause,
      });
      await this.notifier.notifyStatus(transaction, document);
    }
  }
}
