import { useTranslation } from 'react-i18next';
import { DOCUMENT_APPEARANCE } from '../../config/documentStatuses';
import type { DocumentStatus } from '../../types/documents';
import { Badge } from '../common';

type DocumentStatusBadgeProps = { status: DocumentStatus };

export function DocumentStatusBadge({ status }: DocumentStatusBadgeProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`documents.statuses.${status}.label`)}
      tone={DOCUMENT_APPEARANCE[status].tone}
    />
  );
}
