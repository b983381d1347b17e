import type { LucideIcon } from 'lucide-react-native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useScheduleAction } from '../../hooks/schedules/useScheduleMutations';
import type { BillingSchedule, ScheduleAction } from '../../types/schedules';
import { joinNames } from '../../utils/text';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog, type ButtonVariant } from '../common';

const BUTTON_APPEARANCE: Record<ScheduleAction, { icon?: LucideIcon; variant: ButtonVariant }> = {
  pause: { icon: Pause, variant: 'secondary' },
  resume: { icon: Play, variant: 'primary' },
  end: { variant: 'text' },
};

type ScheduleActionButtonProps = { schedule: BillingSchedule; action: ScheduleAction };

export function ScheduleActionButton({
  schedule,
  action,
}: ScheduleActionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const scheduleAction = useScheduleAction(schedule.id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await scheduleAction.mutateAsync(action);
    showToast(t(`schedules.actions.${action}.done`));
  });
  const today = calendar.getToday();
  const heldDates = schedule.periods
    .filter(
      ({ status, issueDate, dueDate }) =>
        status === 'planned' && issueDate <= today && dueDate >= today,
    )
    .map(period => calendar.formatShortDate(period.dueDate));

  return (
    <>
      <Button
        {...BUTTON_APPEARANCE[action]}
        label={t(`schedules.actions.${action}.label`)}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`schedules.actions.${action}.title`)}
        message={
          action === 'resume' && heldDates.length > 0
            ? t('schedules.actions.resume.immediateMessage', { dates: joinNames(heldDates) })
            : t(`schedules.actions.${action}.message`)
        }
        confirmLabel={t(`schedules.actions.${action}.confirm`)}
        confirmVariant={action === 'end' ? 'destructive' : 'primary'}
      />
    </>
  );
}
