import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { ScheduleFormValues } from '../../types/schedules';
import { Button, DateSheet, Field, IconButton, ListRow } from '../common';

type ChosenDatesFieldProps = {
  control: Control<ScheduleFormValues>;
  minDate: string;
  isRequired: boolean;
};

export function ChosenDatesField({
  control,
  minDate,
  isRequired,
}: ChosenDatesFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name: 'chosenDates',
    rules: { required: isRequired && t('schedules.form.dateRequired') },
  });
  const dates = field.value;

  function addDate(date: string): void {
    field.onChange([...new Set([...dates, date])].sort());
    setIsSheetOpen(false);
  }

  return (
    <Field label={t('schedules.form.dueDates')} error={fieldState.error?.message}>
      <View>
        {dates.map(date => (
          <ListRow
            key={date}
            title={calendar.formatDate(date)}
            titleVariant="label"
            trailing={
              <IconButton
                icon={X}
                label={t('schedules.form.removeDate', { date: calendar.formatDate(date) })}
                onPress={() => field.onChange(dates.filter(otherDate => otherDate !== date))}
              />
            }
          />
        ))}
      </View>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('schedules.form.addDate')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet
          title={t('schedules.form.addDate')}
          selectedDate={dates.at(-1) ?? ''}
          minDate={minDate}
          onSelect={addDate}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </Field>
  );
}
