import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  SearchableList,
  SegmentedControl,
} from '../../components/common';
import { WorkCard } from '../../components/requests/WorkCard';
import { useSearchText } from '../../hooks/common/useSearchText';
import { useJobs } from '../../hooks/requests/useWorkLists';
import { usePositionSharingStore } from '../../stores/positionSharingStore';
import type { ScreenProps } from '../../types/navigation';
import type { JobFilter } from '../../types/requests';

const VIEWS = ['open', 'late', 'closed'] as const;

type JobView = (typeof VIEWS)[number];

const VIEW_FILTERS: Record<JobView, JobFilter> = {
  open: { status: 'open' },
  late: { status: 'open', due: 'late' },
  closed: { status: 'closed' },
};

export function MyJobsScreen({ navigation }: ScreenProps<'MyJobs'>): React.JSX.Element {
  const { t } = useTranslation();
  const [view, setView] = useState<JobView>('open');
  const searchText = useSearchText();
  const jobsQuery = useJobs({ ...VIEW_FILTERS[view], search: searchText.search });
  const isSharingPosition = usePositionSharingStore(
    ({ requestId, failure }) => requestId !== null && failure === null,
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('jobs.title')}>
          <SegmentedControl
            label={t('requestQueue.filterByStatus')}
            options={VIEWS.map(value => ({ value, label: t(`jobs.${value}.tab`) }))}
            value={view}
            onChange={setView}
          />
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <SearchableList
        key={view}
        query={jobsQuery}
        searchText={searchText}
        searchPlaceholder={t('requestQueue.search')}
        header={
          isSharingPosition && (
            <Banner icon={Navigation} tone="info" message={t('jobs.sharingPosition')} />
          )
        }
        renderItem={job => (
          <WorkCard
            request={job}
            showsAssignee={false}
            onPress={() => navigation.navigate('RequestDetail', { requestId: job.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t(`jobs.${view}.emptyTitle`)}
            message={t(`jobs.${view}.emptyMessage`)}
          />
        }
      />
    </ScreenLayout>
  );
}
