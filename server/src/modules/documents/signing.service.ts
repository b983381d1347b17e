import { createHash } from 'node:crypto';
import type { AuthenticatedUser } from '../../common/access.js';
import { ValidationError } from '../../common/errors.js';
import { RateLimiter } from '../../common/rateLimiter.js';
import type { Transaction } from '../../database/connection.js';
import type { Dependencies } from '../../dependencies.js';
import type { AuthServices } from '../auth/auth.module.js';
import { getContact } from '../auth/contacts.js';
import type { FileServices } from '../files/files.module.js';
import type { UserServices } from '../users/users.module.js';
import type { Contact, User } from '../users/users.schemas.js';
import type { DocumentNotifier } from './documentNotifier.js';
import { assertAwaitingUser, getPdfFileId } from './documents.access.js';
import { SIGNING_CODES_PER_USER } from './documents.limits.js';
import { toSignDocument } from './documents.mapper.js';
import {
  closeDocument,
  findDocument,
  lockDocument,
  type DocumentRow,
} from './documents.repository.js';
import type {
  CodeDelivery,
  RequestCodeQuery,
  SignDocument,
  SigningState,
} from './documents.schemas.js';
import type { SignedPdfService } from './signedPdfs.service.js';
import { findAvailableSigner, requireSigner } from './signerAvailability.js';
import {
  deleteFailureRecord,
  findMatchingCode,
  findValidDeliveredCode,
  upsertSigningCode,
  type SigningCodeRow,
} from './signing.repository.js';
import { assertUnlocked, getAttemptState, recordFailure } from './signingAttempts.js';

function getCodeScope(documentId: string): string {
  return `document:${documentId}`;
}

export class SigningService {
  private readonly codeLimiter: RateLimiter;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly services: AuthServices & FileServices & UserServices,
    private readonly notifier: DocumentNotifier,
    private readonly signedPdfService: SignedPdfService,
  ) {
    this.codeLimiter = new RateLimiter(dependencies.pool, SIGNING_CODES_PER_USER);
  }

  async getState(userId: string): Promise<SigningState> {
    const { db, clock, documentSigner } = this.dependencies;
    return {
      ...(await getAttemptState(db, userId, clock.now())),
      isAvailable: findAvailableSigner(this.dependencies) !== null,
      certificateExpiresAt: documentSigner?.expiresAt.toISOString() ?? null,
    };
  }

  async requestCode(
    user: AuthenticatedUser,
    documentId: string,
    { onValidCode }: RequestCodeQuery,
  ): Promise<CodeDelivery> {
    const { db, clock } = this.dependencies;
    const document = await findDocument(db, documentId);
    assertAwaitingUser(user, documentId, document);
    requireSigner(this.dependencies);
    assertUnlocked(await getAttemptState(db, user.id, clock.now()));

    const contact = getContact(await this.services.userService.getUser(user.id));
    const keptCode =
      onValidCode === 'keep'
        ? await findValidDeliveredCode(db, documentId, clock.now())
        : undefined;
    const expiresAt =
      keptCode?.expiresAt ??
      (await this.codeLimiter.runCounted(user.id, () => this.sendNewCode(user, document, contact)));
    return {
      kind: contact.kind,
      recipient: contact.value,
      isNew: !keptCode,
      remainingSeconds: Math.ceil((expiresAt.getTime() - clock.now().getTime()) / 1000),
    };
  }

  async signDocument(
    user: AuthenticatedUser,
    documentId: string,
    code: string,
  ): Promise<SignDocument> {
    const { db, clock } = this.dependencies;
    const { oneTimeCodeService, userService } = this.services;
    requireSigner(this.dependencies);
    const expert = await userService.getUser(user.id);
    const codeHash = oneTimeCodeService.hashCode(getCodeScope(documentId), code);

    // A wrong code is reported after the commit, because an exception would roll its count back.
    const result = await db.transaction().execute(async transaction => {
      const document = await this.lockSignableDocument(transaction, user, documentId);
      const signingCode = await findMatchingCode(transaction, documentId, codeHash);
      return signingCode
        ? { document: await this.storeSignature(transaction, document, expert, signingCode) }
        : { attemptState: await recordFailure(transaction, user.id, clock.now()) };
    });
    if (result.document) {
      return toSignDocument(await this.signedPdfService.addSignedPdf(result.document));
    }

    assertUnlocked(result.attemptState);
    const message = `The code does not match. Remaining attempts: ${result.attemptState.remainingAttemptCount}`;
    throw new ValidationError({ code: { code: 'code_incorrect', message } });
  }

  /** Returns the code's expiry. The PDF is hashed here, so that signing reads no file under row locks. */
  private async sendNewCode(
    user: AuthenticatedUser,
    document: DocumentRow,
    contact: Contact,
  ): Promise<Date> {
    const { oneTimeCodeService } = this.services;
    const pdfDigest = await this.hashFile(getPdfFileId(document));
    const { code, codeHash, expiresAt } = oneTimeCodeService.generateCode(
      getCodeScope(document.id),
    );
    const row = { documentId: document.id, codeHash, pdfDigest, expiresAt };

    // A message can arrive although sending it timed out, so a failure leaves both codes valid.
    await this.storeCode(user, { ...row, isDelivered: false });
    await oneTimeCodeService.sendCode(contact, {
      code,
      subject: 'Your Quadra signing code',
      description: `your Quadra code to sign “${document.title}”`,
    });
    await this.storeCode(user, { ...row, isDelivered: true });
    return expiresAt;
  }

  private storeCode(user: AuthenticatedUser, code: SigningCodeRow): Promise<void> {
    return this.dependencies.db.transaction().execute(async transaction => {
      await this.lockSignableDocument(transaction, user, code.documentId);
      await upsertSigningCode(transaction, code);
    });
  }

  /** The lock on the user serializes an expert's attempts, across documents and server processes. */
  private async lockSignableDocument(
    transaction: Transaction,
    user: AuthenticatedUser,
    documentId: string,
  ): Promise<DocumentRow> {
    await this.services.userService.lockUser(transaction, user.id);
    const document = await lockDocument(transaction, documentId);
    assertAwaitingUser(user, documentId, document);
    assertUnlocked(await getAttemptState(transaction, user.id, this.dependencies.clock.now()));
    return document;
  }

  private async storeSignature(
    transaction: Transaction,
    { id: documentId, expertName }: DocumentRow,
    expert: User,
    { pdfDigest, expiresAt }: SigningCodeRow,
  ): Promise<DocumentRow> {
    const signedAt = this.dependencies.clock.now();
    if (expiresAt <= signedAt) {
      throw new ValidationError({
        code: { code: 'code_expired', message: `The code expired at ${expiresAt.toISOString()}` },
      });
    }

    const signature = await requireSigner(this.dependencies).createSignature({
      documentId,
      pdfDigest,
      signer: { id: expert.id, name: expertName, email: expert.email, phone: expert.phone },
      signedAt,
    });
    const document = await closeDocument(transaction, documentId, {
      status: 'signed',
      signerName: expertName,
      signature,
      closedAt: signedAt,
    });
    await deleteFailureRecord(transaction, expert.id);
    await this.notifier.notifyStatus(transaction, document);
    return document;
  }

  private async hashFile(fileId: string): Promise<Buffer> {
    const { stream } = await this.services.fileService.openFile(fileId);
    const hash = createHash('sha256');
    for await (const chunk of stream) {
      hash.update(chunk as Buffer);
    }
    return hash.digest();
  }
}
