export type SignatureRequest = {
  documentId: string;
  /** The SHA-256 digest of the PDF, or of the byte ranges around an embedded signature. */
  pdfDigest: Buffer;
  signer: { id: string; name: string; email: string | null; phone: string | null };
  /** Null for an embedded signature: PAdES keeps the time in the PDF, and forbids this attribute. */
  signedAt: Date | null;
};

export interface DocumentSigner {
  /** The earliest expiry in the certificate chain. */
  readonly expiresAt: Date;
  /** False outside the validity period of the certificate chain. */
  canSignAt(instant: Date): boolean;
  /** Returns a detached CMS signature in DER. */
  createSignature(request: SignatureRequest): Promise<Buffer>;
}
