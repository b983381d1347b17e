import type { DocumentSigner, SignatureRequest } from './documentSigner.js';
import { isValidAt, type SigningCredentials } from './signingCredentials.js';

/** Signs with the operator's key, which it holds in memory. */
export class CmsDocumentSigner implements DocumentSigner {
  constructor(readonly credentials: SigningCredentials) {}

  canSignAt(instant: Date): boolean {
    const { certificate, issuerCertificates } = this.credentials;
    return [certificate, ...issuerCertificates].every(candidate => isValidAt(candidate, instant));
  }

  async createSignature(request: SignatureRequest): Promise<Buffer> {
    // pkijs is loaded on first use, which keeps it out of the start-up time.
    const { createCmsSignature } = await import('./cmsSignature.js');
    return createCmsSignature(this.credentials, request);
  }
}
