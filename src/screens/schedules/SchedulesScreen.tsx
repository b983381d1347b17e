import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  PagedList,
  ScreenHeader,
  ScreenLayout,
  UnavailableScreen,
} from '../../components/common';
import { ScheduleCard } from '../../components/schedules/ScheduleCard';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useSchedules } from '../../hooks/schedules/useSchedules';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';

export function SchedulesScreen({
  route,
  navigation,
}: ScreenProps<'Schedules'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const schedulesQuery = useSchedules(section);

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('schedules.title')} />;
  }
  return (
    <ScreenLayout
      header={<ScreenHeader title={t('schedules.title')} subtitle={t(`sections.${section}`)} />}
      footer={
        <Button
          icon={Plus}
          label={t('schedules.new')}
          onPress={() => navigation.navigate('NewSchedule', { section })}
        />
      }
      isScrollable={false}
    >
      <PagedList
        query={schedulesQuery}
        renderItem={schedule => (
          <ScheduleCard
            schedule={schedule}
            onPress={() => navigation.navigate('ScheduleDetail', { scheduleId: schedule.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Repeat}
            title={t('schedules.empty.title')}
            message={t(section === 'school' ? 'schedules.empty.school' : 'schedules.empty.rental')}
          />
        }
      />
    </ScreenLayout>
  );
}
