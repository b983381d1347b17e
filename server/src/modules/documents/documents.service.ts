import { Readable } from 'node:stream';
import { assertStaff, type AuthenticatedUser } from '../../common/access.js';
import type { Creation } from '../../common/creation.js';
import { NotFoundError, ValidationError } from '../../common/errors.js';
import { createPage, decodeCursor, type Page } from '../../common/pagination.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileServices } from '../files/files.module.js';
import type { FileDownload } from '../files/files.service.js';
import type { MembershipServices } from '../memberships/memberships.module.js';
import type { UserServices } from '../users/users.module.js';
import type { DocumentNotifier } from './documentNotifier.js';
import {
  assertAwaiting,
  assertAwaitingUser,
  assertDocumentVisible,
  getPdfFileId,
  isExpertMembership,
} from './documents.access.js';
import { toSignDocument } from './documents.mapper.js';
import {
  closeDocument,
  findDocument,
  findSentDocument,
  findSignature,
  insertDocument,
  listDocumentPage,
  listRecipientPage,
  lockDocument,
  type DocumentOutcome,
  type DocumentRow,
} from './documents.repository.js';
import {
  documentCursorSchema,
  recipientCursorSchema,
  SIGNATURE_MEDIA_TYPE,
  type CreateDocumentBody,
  type ListDocumentsQuery,
  type ListRecipientsQuery,
  type Recipient,
  type SignDocument,
} from './documents.schemas.js';
import type { SignedPdfService } from './signedPdfs.service.js';
import { requireSigner } from './signerAvailability.js';

/** A path separator would cut the name short in Content-Disposition. */
function getPdfName(title: string): string {
  return `${title.replace(/[/\\]/g, '-')}.pdf`;
}

export class DocumentService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: FileServices & MembershipServices & UserServices,
    private readonly notifier: DocumentNotifier,
    private readonly signedPdfService: SignedPdfService,
  ) {}

  async listDocuments(
    user: AuthenticatedUser,
    { scope, status, cursor, limit }: ListDocumentsQuery,
  ): Promise<Page<SignDocument>> {
    if (scope === 'all') {
      assertStaff(user, 'expert');
    } else if (!user.memberships.some(isExpertMembership)) {
      return { items: [], nextCursor: null };
    }
    const rows = await listDocumentPage(this.dependencies.db, {
      expertId: scope === 'own' ? user.id : undefined,
      status,
      cursor: decodeCursor(cursor, documentCursorSchema),
      limit: limit + 1,
    });
    const page = createPage(rows, limit, ({ isAwaiting, createdAt, id }) => ({
      isAwaiting,
      createdAt,
      id,
    }));
    return { ...page, items: page.items.map(toSignDocument) };
  }

  async listRecipients(
    user: AuthenticatedUser,
    { search, cursor, limit }: ListRecipientsQuery,
  ): Promise<Page<Recipient>> {
    assertStaff(user, 'expert');
    const recipients = await listRecipientPage(this.dependencies.db, {
      search,
      cursor: decodeCursor(cursor, recipientCursorSchema),
      limit: limit + 1,
    });
    return createPage(recipients, limit, ({ name, id }) => ({ name, id }));
  }

  async getDocument(user: AuthenticatedUser, documentId: string): Promise<SignDocument> {
    const document = await this.getVisibleRow(user, documentId);
    return toSignDocument(await this.signedPdfService.addSignedPdf(document));
  }

  async openPdf(user: AuthenticatedUser, documentId: string): Promise<FileDownload> {
    const document = await this.getVisibleRow(user, documentId);
    const file = await this.services.fileService.openFile(getPdfFileId(document));
    return { ...file, name: getPdfName(document.title) };
  }

  async openSignedPdf(user: AuthenticatedUser, documentId: string): Promise<FileDownload> {
    const document = await this.getVisibleRow(user, documentId);
    const fileId = await this.signedPdfService.getFileId(document);
    const file = await this.services.fileService.openFile(fileId);
    return { ...file, name: getPdfName(`${document.title} (signed)`) };
  }

  async openSignature(user: AuthenticatedUser, documentId: string): Promise<FileDownload> {
    const document = await this.getVisibleRow(user, documentId);
    const signature = await findSignature(this.dependencies.db, documentId);
    if (!signature) {
      throw new NotFoundError('Signature of document', documentId);
    }
    return {
      name: `${getPdfName(document.title)}.p7s`,
      mediaType: SIGNATURE_MEDIA_TYPE,
      stream: Readable.from(signature),
      byteCount: signature.length,
      etag: `"${documentId}-signature"`,
    };
  }

  async createDocument(
    user: AuthenticatedUser,
    { clientId, expertId, title, pdfUrl: fileId }: CreateDocumentBody,
  ): Promise<Creation<SignDocument>> {
    const { db, clock } = this.dependencies;
    const { fileService, userService } = this.services;
    assertStaff(user, 'expert');
    requireSigner(this.dependencies);

    return db.transaction().execute(async transaction => {
      // A concurrent replay waits for this lock, and then finds the original.
      await userService.lockUser(transaction, user.id);
      const original = await findSentDocument(transaction, user.id, clientId);
      if (original) {
        return { record: toSignDocument(original), isReplay: true };
      }

      await this.lockActiveExpert(transaction, expertId);
      await fileService.attachFiles(transaction, {
        userId: user.id,
        fileIds: [fileId],
        kind: 'pdf',
      });
      const document = await insertDocument(transaction, {
        senderId: user.id,
        clientId,
        expertId,
        title,
        fileId,
        createdAt: clock.now(),
      });
      await this.notifier.notifyStatus(transaction, document);
      return { record: toSignDocument(document), isReplay: false };
    });
  }

  async declineDocument(
    user: AuthenticatedUser,
    documentId: string,
    declineReason: string,
  ): Promise<SignDocument> {
    return this.dependencies.db.transaction().execute(async transaction => {
      assertAwaitingUser(user, documentId, await lockDocument(transaction, documentId));
      return this.applyOutcome(transaction, documentId, { status: 'declined', declineReason });
    });
  }

  async withdrawDocument(user: AuthenticatedUser, documentId: string): Promise<SignDocument> {
    return this.dependencies.db.transaction().execute(async transaction => {
      const document = await lockDocument(transaction, documentId);
      assertDocumentVisible(user, documentId, document);
      assertStaff(user, 'expert');
      assertAwaiting(document);
      return this.applyOutcome(transaction, documentId, { status: 'withdrawn' });
    });
  }

  private async getVisibleRow(user: AuthenticatedUser, documentId: string): Promise<DocumentRow> {
    const document = await findDocument(this.dependencies.db, documentId);
    assertDocumentVisible(user, documentId, document);
    return document;
  }

  /** A concurrent revocation waits for `transaction`, and so also withdraws the new document. */
  private async lockActiveExpert(transaction: Transaction, expertId: string): Promise<void> {
    const { membershipService } = this.services;
    const memberships = await membershipService.lockActiveMemberships(transaction, expertId);
    if (!memberships.some(isExpertMembership)) {
      throw new ValidationError({
        expertId: {
          code: 'not_an_active_expert',
          message: `User ${expertId} is not an active expert`,
        },
      });
    }
  }

  private async applyOutcome(
    transaction: Transaction,
    documentId: string,
    outcome: DocumentOutcome,
  ): Promise<SignDocument> {
    const closedAt = this.dependencies.clock.now();
    const document = await closeDocument(transaction, documentId, { ...outcome, closedAt });
    await this.notifier.notifyStatus(transaction, document);
    return toSignDocument(document);
  }
}
