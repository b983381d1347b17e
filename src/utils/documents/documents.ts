import { t } from 'i18next';
import type { CodeDelivery, SignDocument, SigningState } from '../../types/documents';
import type { RemoteFile } from '../../types/files';

export type DocumentAudience = 'expert' | 'staff';

/** "From Hanna Berg" for the expert, and "To Amara Okafor" for staff. */
export function describeOtherParty(
  { senderName, expertName }: SignDocument,
  audience: DocumentAudience,
): string {
  return audience === 'expert'
    ? t('documents.from', { name: senderName ?? t('documents.unnamedSender') })
    : t('documents.to', { name: expertName });
}

/** "14:05" */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

export function describeReusedCode({ recipient, remainingSeconds }: CodeDelivery): string {
  return t('documents.signing.keptCode', { recipient, count: Math.floor(remainingSeconds / 60) });
}

export function canSign({ isAvailable, remainingLockSeconds }: SigningState): boolean {
  return isAvailable && remainingLockSeconds === 0;
}

export function getPdfFile({ pdfUrl, title }: SignDocument): RemoteFile {
  return { path: pdfUrl, name: `${title}.pdf`, mimeType: 'application/pdf' };
}

export function getSignedPdfFile({ signedPdfUrl, title }: SignDocument): RemoteFile | null {
  const name = `${t('documents.files.signedName', { title })}.pdf`;
  return signedPdfUrl ? { path: signedPdfUrl, name, mimeType: 'application/pdf' } : null;
}

/** Verification tools pair a detached signature with its file by this name. */
export function getSignatureFile(document: SignDocument): RemoteFile | null {
  if (!document.signatureUrl) {
    return null;
  }
  return {
    path: document.signatureUrl,
    name: `${getPdfFile(document).name}.p7s`,
    mimeType: 'application/pkcs7-signature',
  };
}
