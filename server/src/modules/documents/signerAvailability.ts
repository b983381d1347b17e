import type { DocumentSigner } from '../../adapters/documentSigner.js';
import { ServiceUnavailableError } from '../../common/errors.js';
import type { Dependencies } from '../../dependencies.js';

/** Returns null without a key, and outside the validity period of its certificate. */
export function findAvailableSigner({
  documentSigner,
  clock,
}: Dependencies): DocumentSigner | null {
  return documentSigner?.canSignAt(clock.now()) ? documentSigner : null;
}

export function requireSigner(dependencies: Dependencies): DocumentSigner {
  const signer = findAvailableSigner(dependencies);
  if (!signer) {
    throw new ServiceUnavailableError(
      'signing_unavailable',
      'No signing key with a valid certificate is configured',
    );
  }
  return signer;
}
