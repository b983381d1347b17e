import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useOwnRequests, type OwnRequestFilter } from '../../hooks/requests/useOwnRequests';
import { useUnreadReportIds } from '../../hooks/requests/useUnreadReportIds';
import { PagedList } from '../common';
import { RequestCard } from './RequestCard';
import { UnsentRequests } from './UnsentRequests';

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
  const navigation = useNavigation();
  const { query, unsentRequests } = useOwnRequests(filter);
  const unreadReportIds = useUnreadReportIds();
  const hasUnsentRequests = unsentRequests.length > 0;

  return (
    <PagedList
      query={query}
      header={
        <>
          {header}
          <UnsentRequests requests={unsentRequests} />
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
