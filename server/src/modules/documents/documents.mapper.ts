import type { DocumentRow } from './documents.repository.js';
import type { SignDocument } from './documents.schemas.js';

export function toSignDocument(row: DocumentRow): SignDocument {
  const { id, expertId, expertName, senderName, title, status, declineReason } = row;
  const isSigned = status === 'signed';
  const closedAt = row.closedAt?.toISOString() ?? null;
  return {
    id,
    expertId,
    expertName,
    senderName,
    title,
    status,
    pdfUrl: `/documents/${id}/pdf`,
    signatureUrl: isSigned ? `/documents/${id}/signature` : null,
    signedPdfUrl: row.hasSignedPdf ? `/documents/${id}/signed-pdf` : null,
    createdAt: row.createdAt.toISOString(),
    signedAt: isSigned ? closedAt : null,
    closedAt,
    declineReason,
    withdrawalReason: row.withdrawalReason,
  };
}
