import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import type { Dependencies } from '../src/dependencies.js';
import type { SignDocument } from '../src/modules/documents/documents.schemas.js';
import { createModules, type Services } from '../src/modules/index.js';
import { loadCaller } from './callers.js';
import { renderDemoPdf, type DemoDocument } from './demo/files.js';
import { MessageLog } from './messageLog.js';

/** Puts documents into a given state, for demo data and test factories. */
export class DocumentFixtures {
  private readonly messageLog = new MessageLog(pino({ level: 'silent' }));
  private readonly services: Services;

  constructor(private readonly dependencies: Dependencies) {
    this.services = createModules({
      ...dependencies,
      mailer: this.messageLog,
      smsSender: this.messageLog,
    }).services;
  }

  async sendDocument(
    senderId: string,
    expertId: string,
    content: DemoDocument,
  ): Promise<SignDocument> {
    const pdf = await renderDemoPdf(this.dependencies.config, content);
    return this.sendPdf(senderId, expertId, content.title, pdf);
  }

  async sendPdf(
    senderId: string,
    expertId: string,
    title: string,
    pdf: Buffer,
  ): Promise<SignDocument> {
    const sender = await loadCaller(this.dependencies.db, senderId);
    const file = { name: title, readContent: () => Promise.resolve(pdf) };
    const upload = await this.services.fileService.storeUpload(senderId, 'pdf', file);
    const { record } = await this.services.documentService.createDocument(sender, {
      clientId: randomUUID(),
      expertId,
      title,
      pdfUrl: upload.id,
    });
    return record;
  }

  async signDocument({ id, expertId }: SignDocument): Promise<SignDocument> {
    const { signingService } = this.services;
    const expert = await loadCaller(this.dependencies.db, expertId);
    const { recipient } = await signingService.requestCode(expert, id, { onValidCode: 'replace' });
    const code = this.messageLog.findLatestCode(recipient);
    if (!code) {
      throw new Error(`No code was sent to ${recipient}`);
    }
    return signingService.signDocument(expert, id, code);
  }

  async declineDocument({ id, expertId }: SignDocument, reason: string): Promise<SignDocument> {
    const expert = await loadCaller(this.dependencies.db, expertId);
    return this.services.documentService.declineDocument(expert, id, reason);
  }

  async withdrawDocument({ id }: SignDocument, staffId: string): Promise<SignDocument> {
    const staff = await loadCaller(this.dependencies.db, staffId);
    return this.services.documentService.withdrawDocument(staff, id);
  }
}
