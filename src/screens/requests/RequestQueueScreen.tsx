import ChartColumn from 'lucide-react-native/icons/chart-column';
import Inbox from 'lucide-react-native/icons/inbox';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Overline,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  SegmentedControl,
  UnavailableScreen,
} from '../../components/common';
import {
  RequestQueueHeader,
  toQueueFilter,
  type QueueSelection,
} from '../../components/requests/RequestQueueHeader';
import { WorkCard } from '../../components/requests/WorkCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useRefreshRequests } from '../../hooks/requests/useRefreshRequests';
import { useRequestQueue, useRequestQueueTotals } from '../../hooks/requests/useWorkLists';
import type { Section } from '../../types/api';
import type { ScreenProps } from '../../types/navigation';
import { getStaffSections, isManager } from '../../utils/memberships/memberships';

export function RequestQueueScreen({
  route,
  navigation,
}: ScreenProps<'RequestQueue'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const { typesBySection } = useServerConfig().requests;
  const user = useCurrentUser();
  const sections = getStaffSections(user).filter(own => typesBySection[own].length > 0);
  const [selection, setSelection] = useState<QueueSelection>({ view: 'open' });
  const searchText = useSearchText();
  const { search } = searchText;
  // A search ignores the filters, so that it also finds a closed request.
  const queueQuery = useRequestQueue({
    section,
    ...(search ? { search } : toQueueFilter(selection)),
  });
  const totalsQuery = useRequestQueueTotals({ section, type: selection.type });
  const refreshRequests = useRefreshRequests();
  const emptyKey = selection.view === 'open' && !selection.type ? 'open' : 'filtered';

  function selectSection(nextSection: Section): void {
    setSelection({ view: selection.view });
    navigation.setParams({ section: nextSection });
  }

  if (!sections.includes(section)) {
    return <UnavailableScreen title={t('staff.tools.RequestQueue.title')} />;
  }
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('staff.tools.RequestQueue.title')}
          subtitle={sections.length > 1 ? undefined : t(`sections.${section}`)}
          action={
            isManager(user, section) && (
              <IconButton
                icon={ChartColumn}
                label={t('requestStatistics.title')}
                onPress={() => navigation.navigate('RequestStatistics', { section })}
              />
            )
          }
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
      <SearchableList
        key={section}
        query={queueQuery}
        searchText={searchText}
        searchPlaceholder={t('requestQueue.search')}
        onRefresh={refreshRequests}
        header={
          search ? (
            <Overline>{t('requestQueue.searchScope')}</Overline>
          ) : (
            <RequestQueueHeader
              totals={totalsQuery.data}
              types={typesBySection[section]}
              selection={selection}
              onChange={setSelection}
            />
          )
        }
        renderItem={request => (
          <WorkCard
            request={request}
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
