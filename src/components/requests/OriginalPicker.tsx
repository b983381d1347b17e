import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useRequestCommand } from '../../hooks/requests/useRequestDetail';
import { useRequestQueue } from '../../hooks/requests/useWorkLists';
import type { RequestDetail, ServiceRequest } from '../../types/requests';
import { AppText, ConfirmDialog, EmptyState, SearchableList } from '../common';
import { WorkCard } from './WorkCard';

type OriginalPickerProps = { request: RequestDetail; onMarked: () => void };

/** Lists the open reports that `request` can be a duplicate of, and marks it after a confirmation. */
export function OriginalPicker({ request, onMarked }: OriginalPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { id: requestId, section, type } = request;
  const searchText = useSearchText();
  const reportsQuery = useRequestQueue({
    section,
    type,
    status: 'open',
    search: searchText.search,
  });
  const command = useRequestCommand(requestId, { showsErrorToast: true });
  const [original, setOriginal] = useState<ServiceRequest | null>(null);
  const candidates = reportsQuery.data?.filter(
    report => report.id !== requestId && !report.isDuplicate,
  );

  function markDuplicate(originalId: string): void {
    command.mutate(
      { action: 'mark-duplicate', body: { originalId } },
      { onSuccess: onMarked, onSettled: () => setOriginal(null) },
    );
  }

  return (
    <>
      <SearchableList
        query={{ ...reportsQuery, data: candidates }}
        searchText={searchText}
        searchPlaceholder={t('requests.duplicate.search')}
        header={<AppText color="mutedText">{t('requests.duplicate.question')}</AppText>}
        renderItem={report => <WorkCard request={report} onPress={() => setOriginal(report)} />}
        emptyState={
          <EmptyState
            icon={Copy}
            title={t('requests.duplicate.emptyTitle')}
            message={t('requests.duplicate.emptyMessage')}
          />
        }
      />
      {original && (
        <ConfirmDialog
          isVisible
          title={t('requests.duplicate.dialogTitle', { number: original.number })}
          message={t('requests.duplicate.dialogMessage', {
            number: request.number,
            originalNumber: original.number,
          })}
          confirmLabel={t('requests.duplicate.confirm')}
          confirmVariant="primary"
          isLoading={command.isPending}
          onConfirm={() => markDuplicate(original.id)}
          onDismiss={() => setOriginal(null)}
        />
      )}
    </>
  );
}
