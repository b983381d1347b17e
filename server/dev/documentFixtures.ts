import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import type { Dependencies } from '../src/dependencies.js';
import type { SignDocument } from '../src/modules/documents/documents.schemas.js';
import { createModules, type Services } from '../src/modules/index.js';
import { loadCaller } from './callers.js';
import { uploadDemoPdf, type DemoDocument } from './demo/files.js';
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
    const sender = await loadCaller(this.dependencies.db, senderId);
    const upload = await uploadDemoPdf(this.dependencies, senderId, content);
    const { record } = await this.services.documentService.createDocument(sender, {
      clientId: randomUUID(),
      expertId,
      title: content.title,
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
