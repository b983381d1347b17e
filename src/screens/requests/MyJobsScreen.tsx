import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  SegmentedControl,
} from '../../components/common';
import { RequestCard } from '../../components/requests/RequestCard';
import { useJobs } from '../../hooks/requests/useWorkLists';
import { usePositionSharingStore } from '../../stores/positionSharingStore';
import type { ScreenProps } from '../../types/navigation';

const STATUS_GROUPS = ['open', 'closed'] as const;

export function MyJobsScreen({ navigation }: ScreenProps<'MyJobs'>): React.JSX.Element {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof STATUS_GROUPS)[number]>('open');
  const jobsQuery = useJobs({ status });
  const isSharingPosition = usePositionSharingStore(
    ({ requestId, failure }) => requestId !== null && failure === null,
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('jobs.title')}>
          <SegmentedControl
            label={t('requestQueue.filterByStatus')}
            options={STATUS_GROUPS.map(value => ({ value, label: t(`jobs.${value}.tab`) }))}
            value={status}
            onChange={setStatus}
          />
        </ScreenHeader>
      }
      isScrollable={false}
    >
      <PagedList
        key={status}
        query={jobsQuery}
        header={
          isSharingPosition && (
            <Banner icon={Navigation} tone="info" message={t('jobs.sharingPosition')} />
          )
        }
        renderItem={job => (
          <RequestCard
            request={job}
            audience="assignee"
            onPress={() => navigation.navigate('RequestDetail', { requestId: job.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={ClipboardCheck}
            title={t(`jobs.${status}.emptyTitle`)}
            message={t(`jobs.${status}.emptyMessage`)}
          />
        }
      />
    </ScreenLayout>
  );
}
