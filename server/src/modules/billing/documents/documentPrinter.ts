import type { Section } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { getCurrentIssuer, getEnvironmentIssuer } from '../issuers/currentIssuer.js';
import { findIssuerByVersion } from '../issuers/issuers.repository.js';
import type { Issuer } from '../issuers/issuers.schemas.js';
import type { PdfBody, Recipient } from './pdfContent.js';
import { getCurrentRecipient, type DocumentSnapshot } from './snapshots.repository.js';

/** Adds the issuer and the recipient to a document's body, and renders it in the thread pool. */
export class DocumentPrinter {
  constructor(private readonly dependencies: Dependencies) {}

  async printWithSnapshot(
    body: PdfBody,
    section: Section,
    { issuerVersion, recipient }: DocumentSnapshot,
  ): Promise<Buffer> {
    const { db, config } = this.dependencies;
    const issuer = await findIssuerByVersion(db, section, issuerVersion);
    return this.renderPdf(body, section, issuer ?? getEnvironmentIssuer(config), recipient);
  }

  async printWithCurrentNames(body: PdfBody, section: Section, accountId: string): Promise<Buffer> {
    const { db, config } = this.dependencies;
    const issuer = await getCurrentIssuer(db, config, section);
    return this.renderPdf(body, section, issuer, await getCurrentRecipient(db, accountId));
  }

  private async renderPdf(
    body: PdfBody,
    section: Section,
    issuer: Issuer,
    recipient: Recipient,
  ): Promise<Buffer> {
    const pdf = await this.dependencies.taskRunner.runTask('renderBillingPdf', {
      ...body,
      issuer,
      recipient,
      recipientLabel: section === 'school' ? 'Student' : 'Billed to',
      externalIdLabel: section === 'school' ? 'Student ID' : 'Account ID',
    });
    return Buffer.from(pdf);
  }
}
