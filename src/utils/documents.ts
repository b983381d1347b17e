import { t } from 'i18next';
import type { SignDocument } from '../types/documents';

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
