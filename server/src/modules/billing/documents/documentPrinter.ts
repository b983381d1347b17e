import type { Section } from '../../../common/schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { getCurrentIssuer, getEnvironmentIssuer } from '../issuers/currentIssuer.js';
import { findIssuerByVersion } from '../issuers/issuers.repository.js';
import type { Issuer } from '../issuers/issuers.schemas.js';
import type { PdfBody, PdfContent, PdfParties, Recipient } from './pdfContent.js';
import { getCurrentRecipient, type DocumentSnapshot } from './snapshots.repository.js';

export type IssuedDocument = { body: PdfBody; snapshot: DocumentSnapshot };

function createParties(section: Section, issuer: Issuer, recipient: Recipient): PdfParties {
  return {
    issuer,
    recipient,
    recipientLabel: section === 'school' ? 'Student' : 'Billed to',
    externalIdLabel: section === 'school' ? 'Student ID' : 'Account ID',
  };
}

/** Adds the issuer and the recipient to a document's body, and renders it in the thread pool. */
export class DocumentPrinter {
  constructor(private readonly dependencies: Dependencies) {}

  async printWithSnapshot(
    body: PdfBody,
    section: Section,
    snapshot: DocumentSnapshot,
  ): Promise<Buffer> {
    return this.renderPdf({ ...body, ...(await this.getSnapshotParties(section, snapshot)) });
  }

  async printWithCurrentNames(body: PdfBody, section: Section, accountId: string): Promise<Buffer> {
    const { db, config } = this.dependencies;
    const issuer = await getCurrentIssuer(db, config, section);
    const recipient = await getCurrentRecipient(db, accountId);
    return this.renderPdf({ ...body, ...createParties(section, issuer, recipient) });
  }

  async printAsOnePdf(documents: IssuedDocument[], section: Section): Promise<Buffer> {
    const contents: PdfContent[] = [];
    for (const { body, snapshot } of documents) {
      contents.push({ ...body, ...(await this.getSnapshotParties(section, snapshot)) });
    }
    return Buffer.from(await this.dependencies.taskRunner.runTask('renderCombinedPdf', contents));
  }

  private async getSnapshotParties(
    section: Section,
    { issuerVersion, recipient }: DocumentSnapshot,
  ): Promise<PdfParties> {
    const { db, config } = this.dependencies;
    const issuer = await findIssuerByVersion(db, section, issuerVersion);
    return createParties(section, issuer ?? getEnvironmentIssuer(config), recipient);
  }

  private async renderPdf(content: PdfContent): Promise<Buffer> {
    return Buffer.from(await this.dependencies.taskRunner.runTask('renderBillingPdf', content));
  }
}
