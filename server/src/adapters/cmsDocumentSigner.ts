import type { DocumentSigner, SignatureRequest } from './documentSigner.js';
import type { SigningCredentials } from './signingCredentials.js';

/** Signs with the operator's key, which it holds in memory. */
export class CmsDocumentSigner implements DocumentSigner {
  readonly expiresAt: Date;
  private readonly validFrom: Date;

  constructor(readonly credentials: SigningCredentials) {
    const chain = [credentials.certificate, ...credentials.issuerCertificates];
    this.validFrom = new Date(Math.max(...chain.map(({ validFrom }) => Date.parse(validFrom))));
    this.expiresAt = new Date(Math.min(...chain.map(({ validTo }) => Date.parse(validTo))));
  }

  canSignAt(instant: Date): boolean {
    return this.validFrom <= instant && instant <= this.expiresAt;
  }

  async createSignature(request: SignatureRequest): Promise<Buffer> {
    // pkijs is loaded on first use, which keeps it out of the start-up time.
    const { createCmsSignature } = await import('./cmsSignature.js');
    return createCmsSignature(this.credentials, request);
  }
}
