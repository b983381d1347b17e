import { useTranslation } from 'react-i18next';
import { ScreenFallback } from '../../components/common';
import { ScheduleForm } from '../../components/schedules/ScheduleForm';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useScheduleEditor } from '../../hooks/schedules/useScheduleMutations';
import type { ScreenProps } from '../../types/navigation';
import { closeScreen } from '../../utils/navigation';
import { getScheduleValues } from '../../utils/schedules/scheduleForm';
import { showToast } from '../../utils/toasts';

export function EditScheduleScreen({
  route,
  navigation,
}: ScreenProps<'EditSchedule'>): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const {
    query: scheduleQuery,
    remoteChanges,
    saveRecord,
  } = useScheduleEditor(route.params.scheduleId);

  if (!scheduleQuery.data) {
    return <ScreenFallback title={t('schedules.edit')} query={scheduleQuery} />;
  }
  const schedule = scheduleQuery.data;
  return (
    <ScheduleForm
      section={schedule.section}
      schedule={schedule}
      initialValues={getScheduleValues(schedule, calendar)}
      remoteChanges={remoteChanges}
      onSubmit={async fields => {
        await saveRecord(fields);
        showToast(t('schedules.saved'));
        closeScreen(navigation);
      }}
    />
  );
}
