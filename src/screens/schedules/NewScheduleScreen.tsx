import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableScreen } from '../../components/common';
import { ScheduleForm } from '../../components/schedules/ScheduleForm';
import { useCurrentUser } from '../../hooks/auth/useCurrentUser';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { useCreateSchedule } from '../../hooks/schedules/useScheduleMutations';
import type { ScreenProps } from '../../types/navigation';
import { isManager } from '../../utils/memberships/memberships';
import { replaceScreen } from '../../utils/navigation';
import { createScheduleValues } from '../../utils/schedules/scheduleForm';
import { showToast } from '../../utils/toasts';

export function NewScheduleScreen({
  route,
  navigation,
}: ScreenProps<'NewSchedule'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const user = useCurrentUser();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  // Created once, so that the first due date does not move while the form is open over midnight.
  const [initialValues] = useState(() =>
    createScheduleValues(section, limits.defaultLeadDayCount, calendar),
  );
  const createSchedule = useCreateSchedule(section);

  if (!isManager(user, section)) {
    return <UnavailableScreen title={t('schedules.new')} />;
  }
  return (
    <ScheduleForm
      section={section}
      initialValues={initialValues}
      onSubmit={async fields => {
        const schedule = await createSchedule.mutateAsync(fields);
        showToast(t('schedules.saved'));
        replaceScreen(navigation, 'ScheduleDetail', { scheduleId: schedule.id });
      }}
    />
  );
}
