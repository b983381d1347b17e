import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Overline, PagedList } from '../../components/common';
import { UnsentRequestCard } from '../../components/requestForms/UnsentRequestCard';
import { RequestCard } from '../../components/requests/RequestCard';
import { useQueue } from '../../hooks/queue/useQueue';
import { useOwnRequests, type OwnRequestFilter } from '../../hooks/requestForms/useOwnRequests';
import { useUnreadReportIds } from '../../hooks/requests/useUnreadReportIds';
import type { UnsentRequest } from '../../types/requestForms';

type OwnRequestListProps = {
  filter: OwnRequestFilter;
  header?: ReactNode;
  /** The heading of the sent requests. */
  title: string;
  emptyState: ReactElement;
};

/** The user's requests, under those that are still in the offline queue. */
export function OwnRequestList({
  filter,
  header,
  title,
  emptyState,
}: OwnRequestListProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queue = useQueue();
  const { query, unsentRequests } = useOwnRequests(filter);
  const unreadReportIds = useUnreadReportIds();
  const hasUnsentRequests = unsentRequests.length > 0;

  function editRequest({ clientId, payload: { section, type } }: UnsentRequest): void {
    navigation.navigate('RequestForm', { section, type, draft: clientId });
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          {hasUnsentRequests && <Overline>{t('requestForms.unsent.title')}</Overline>}
          {unsentRequests.map(request => (
            <UnsentRequestCard
              key={request.clientId}
              request={request}
              onRetry={() => queue.retryItem(request.clientId)}
              onEdit={() => editRequest(request)}
              onDiscard={() => queue.discardItem(request.clientId)}
            />
          ))}
        </>
      }
      getGroupTitle={() => title}
      renderItem={request => (
        <RequestCard
          request={request}
          unreadCount={unreadReportIds.filter(id => id === request.id).length}
          onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
        />
      )}
      emptyState={hasUnsentRequests ? <></> : emptyState}
    />
  );
}
