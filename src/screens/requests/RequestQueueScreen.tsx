import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
} from '../../components/common';
import { RequestCard } from '../../components/requests/RequestCard';
import {
  RequestQueueHeader,
  type QueueSelection,
} from '../../components/requests/RequestQueueHeader';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRefreshRequests } from '../../hooks/requests/useRefreshRequests';
import { useRequestQueue, useRequestQueueTotals } from '../../hooks/requests/useWorkLists';
import type { Section } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { getStaffSections } from '../../utils/memberships/memberships';

export function RequestQueueScreen({
  route,
  navigation,
}: ScreenProps<'RequestQueue'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const { typesBySection } = useServerConfig().requests;
  const sections = getStaffSections(useCurrentUser()).filter(own => typesBySection[own].length > 0);
  const [selection, setSelection] = useState<QueueSelection>({ status: 'open' });
  const queueQuery = useRequestQueue({ ...selection, section });
  const totalsQuery = useRequestQueueTotals({ section, type: selection.type });
  const refreshRequests = useRefreshRequests();
  const emptyKey = selection.status === 'open' && !selection.type ? 'open' : 'filtered';

  function selectSection(nextSection: Section): void {
    setSelection({ status: selection.status });
    navigation.setParams({ section: nextSection });
  }

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('staff.tools.RequestQueue.title')}
          subtitle={sections.length > 1 ? undefined : t(`sections.${section}`)}
        >
          {sections.length > 1 && (
            <SegmentedControl
              label={t('requestQueue.filterBySection')}
              options={sections.map(value => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={selectSection}
            />
          )}
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <PagedList
        key={section}
        query={queueQuery}
        onRefresh={refreshRequests}
        header={
          sections.includes(section) && (
            <RequestQueueHeader
              totals={totalsQuery.data}
              types={typesBySection[section]}
              selection={selection}
              onChange={setSelection}
            />
          )
        }
        renderItem={request => (
          <RequestCard
            request={request}
            audience="staff"
            onPress={() => navigation.navigate('RequestDetail', { requestId: request.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t(`requestQueue.empty.${emptyKey}.title`)}
            message={t(`requestQueue.empty.${emptyKey}.message`)}
          />
        }
      />
    </ScreenLayout>
  );
}
