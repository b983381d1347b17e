import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScheduleFormValues } from '../../types/schedules';
import { getNextMonthStart } from '../../utils/schedules/scheduleForm';
import { listMonthlyDates } from '../../utils/schedules/schedules';
import { validateCount } from '../../utils/validation';
import { Card, FormDateField, FormTextField, SegmentedControl } from '../common';
import { ChosenDatesField } from './ChosenDatesField';

const DATE_KINDS = ['monthly', 'chosen'] as const;

type DueDateFieldsProps = {
  control: Control<ScheduleFormValues>;
  /** The due dates of the issued and skipped periods, earliest first. */
  closedDates: string[];
};

export function DueDateFields({ control, closedDates }: DueDateFieldsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { limits } = useServerConfig();
  const { field: kindField } = useController({ control, name: 'dateKind' });
  const [firstDueDate, monthCount] = useWatch({ control, name: ['firstDueDate', 'monthCount'] });
  const today = calendar.getToday();
  const lastClosedDate = closedDates.at(-1);
  const firstOpenDate = lastClosedDate ? getNextMonthStart(lastClosedDate, calendar) : '';

  function validateMonthCount(text: string): string | undefined {
    return validateCount(text, limits.scheduleDueDateMaxCount - closedDates.length);
  }

  function validateFirstDueDate(date: string): string | undefined {
    return date < firstOpenDate
      ? t('schedules.form.monthClosed', { month: calendar.formatMonthName(firstOpenDate) })
      : undefined;
  }

  function describeLastDueDate(): string | undefined {
    if (!firstDueDate || validateMonthCount(monthCount.trim())) {
      return undefined;
    }
    const lastDate = listMonthlyDates(firstDueDate, Number(monthCount), calendar).at(-1);
    return lastDate && t('schedules.form.lastDueDate', { date: calendar.formatDate(lastDate) });
  }

  return (
    <Card title={t('schedules.form.when')}>
      <SegmentedControl
        label={t('schedules.form.when')}
        options={DATE_KINDS.map(value => ({
          value,
          label: t(`schedules.form.dateKinds.${value}`),
        }))}
        value={kindField.value}
        onChange={kindField.onChange}
      />
      {kindField.value === 'chosen' ? (
        <ChosenDatesField control={control} minDate={today} isRequired={!lastClosedDate} />
      ) : (
        <>
          <FormDateField
            control={control}
            name="firstDueDate"
            label={t(lastClosedDate ? 'schedules.form.nextDueDate' : 'schedules.form.firstDueDate')}
            minDate={firstOpenDate > today ? firstOpenDate : today}
            validate={validateFirstDueDate}
            isRequired
          />
          <FormTextField
            control={control}
            name="monthCount"
            rules={{ isRequired: true, validate: validateMonthCount }}
            label={t(
              lastClosedDate ? 'schedules.form.remainingMonthCount' : 'schedules.form.monthCount',
            )}
            hint={describeLastDueDate()}
            inputMode="numeric"
            selectTextOnFocus
          />
        </>
      )}
      <FormTextField
        control={control}
        name="leadDayCount"
        rules={{
          isRequired: true,
          validate: text => validateCount(text, limits.scheduleMaxLeadDayCount, 0),
        }}
        label={t('schedules.form.leadDayCount')}
        hint={t('schedules.form.leadDayHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
    </Card>
  );
}
