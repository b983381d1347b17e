import { useTranslation } from 'react-i18next';
import { RemovedRecordScreen, ScreenFallback } from '../../components/common';
import type { ListedRecordQuery } from '../../hooks/common/useListedRecord';
import type { SignDocument } from '../../types/documents';

type DocumentFallbackProps = { query: ListedRecordQuery<SignDocument> };

export function DocumentFallback({ query }: DocumentFallbackProps): React.JSX.Element {
  const { t } = useTranslation();
  const title = t('documents.document');
  return query.isNotFound ? (
    <RemovedRecordScreen title={title} message={t('documents.removedMessage')} />
  ) : (
    <ScreenFallback title={title} query={query} />
  );
}
