import { DateTime } from 'luxon';
import { ConflictError, NotFoundError } from '../../common/errors.js';
import type { Config } from '../../config.js';
import type { Dependencies } from '../../dependencies.js';
import type { FileService } from '../files/files.service.js';
import type { DocumentNotifier } from './documentNotifier.js';
import { getPdfFileId } from './documents.access.js';
import type { DocumentRow } from './documents.repository.js';
import { insertSignature } from './pdfSignature/signaturePlaceholder.js';
import { findSignedPdf, insertSignedPdf } from './signedPdfs.repository.js';
import { findAvailableSigner, requireSigner } from './signerAvailability.js';

type SignedDocument = DocumentRow & { closedAt: Date };

function assertSigned(document: DocumentRow): asserts document is SignedDocument {
  if (document.status !== 'signed') {
    throw new NotFoundError('Signed PDF of document', document.id);
  }
}

function composeStatement({ expertName, closedAt }: SignedDocument, config: Config): string {
  const time = DateTime.fromJSDate(closedAt, { zone: config.TIME_ZONE }).setLocale('en-GB');
  const signedAt = time.toFormat("d MMMM yyyy 'at' HH:mm ZZZZ");
  return `Signed by ${expertName} with a one-time code on ${signedAt}. Attested by ${config.OPERATOR_NAME}.`;
}

/** Creates and stores a signed document's copy that has the operator's signature embedded. */
export class SignedPdfService {
  constructor(
    private readonly dependencies: Dependencies,
    private readonly fileService: FileService,
    private readonly notifier: DocumentNotifier,
  ) {}

  /**
   * Gives a signed document its copy if that is missing, as it is when an earlier release signed it.
   * A failure leaves the document usable with its detached signature, and the next call tries again.
   */
  async addSignedPdf(document: DocumentRow): Promise<DocumentRow> {
    const isMissing = document.status === 'signed' && !document.hasSignedPdf;
    if (!isMissing || !findAvailableSigner(this.dependencies)) {
      return document;
    }
    try {
      return { ...document, hasSignedPdf: (await this.findOrCreateFileId(document)) !== null };
    } catch (error) {
      this.dependencies.logger.error(
        { err: error, documentId: document.id },
        'Embedding a signature failed',
      );
      return document;
    }
  }

  async getFileId(document: DocumentRow): Promise<string> {
    const fileId = await this.findOrCreateFileId(document);
    if (!fileId) {
      throw new ConflictError(
        'signature_not_embeddable',
        `The PDF of document ${document.id} is encrypted, or permits no further signature`,
      );
    }
    return fileId;
  }

  /** Returns null when the PDF permits no further signature. */
  private async findOrCreateFileId(document: DocumentRow): Promise<string | null> {
    const { db } = this.dependencies;
    assertSigned(document);
    if (!(await findSignedPdf(db, document.id))) {
      await this.createSignedPdf(document);
    }
    return (await findSignedPdf(db, document.id))?.signedFileId ?? null;
  }

  /** Of concurrent calls, the first copy is kept, and the others expire as unattached uploads. */
  private async createSignedPdf(document: SignedDocument): Promise<void> {
    const { id: documentId, senderId: userId, title } = document;
    const pdf = await this.embedSignature(document);
    const upload =
      pdf &&
      (await this.fileService.storeUpload(userId, 'pdf', {
        name: title,
        readContent: () => Promise.resolve(pdf),
      }));

    await this.dependencies.db.transaction().execute(async transaction => {
      const isFirst = await insertSignedPdf(transaction, {
        documentId,
        signedFileId: upload?.id ?? null,
      });
      if (isFirst && upload) {
        await this.fileService.attachFiles(transaction, {
          userId,
          fileIds: [upload.id],
          kind: 'pdf',
        });
        await this.notifier.publishChange(transaction, document);
      }
    });
  }

  private async embedSignature(document: SignedDocument): Promise<Buffer | null> {
    const { clock, config, taskRunner } = this.dependencies;
    const { id: documentId, expertId, expertName } = document;
    const signer = requireSigner(this.dependencies);
    const { stream } = await this.fileService.openFile(getPdfFileId(document));
    const preparedPdf = await taskRunner.runTask('preparePdfSignature', {
      pdf: Buffer.concat((await stream.toArray()) as Buffer[]),
      documentId,
      signerName: expertName,
      statement: composeStatement(document, config),
      createdAt: clock.now(),
    });
    if (!preparedPdf) {
      return null;
    }

    const signature = await signer.createSignature({
      documentId,
      pdfDigest: Buffer.from(preparedPdf.digest),
      // This copy is for passing on, so only the detached signature has the contact details.
      signer: { id: expertId, name: expertName, email: null, phone: null },
      signedAt: null,
    });
    return insertSignature(preparedPdf, signature);
  }
}
