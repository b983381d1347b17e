import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useCalendar } from '../../hooks/common/useCalendar';
import type { FormPickerProps } from '../../hooks/common/usePickerField';
import { DateSheet } from './DateSheet';
import { Field } from './Field';
import { PickerBox } from './PickerBox';
import { TimeSheet } from './TimeSheet';

type FormTimeFieldProps<Values extends FieldValues> = Omit<
  FormPickerProps<Values>,
  'isRequired'
> & {
  minDate?: string;
  maxDate?: string;
  onChange?: (timestamp: string) => void;
};

/** A date and a time in the district's zone. The value is an ISO 8601 timestamp, never empty. */
export function FormTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  validate,
  onChange,
  ...dateRange
}: FormTimeFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const [openSheet, setOpenSheet] = useState<'date' | 'time' | null>(null);
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const date = calendar.getDate(field.value);
  const time = calendar.formatTime(field.value);
  const dateLabel = t('common.dateOf', { label });
  const timeLabel = t('common.timeOf', { label });

  function selectTimestamp(timestamp: string): void {
    field.onChange(timestamp);
    onChange?.(timestamp);
    setOpenSheet(null);
  }

  return (
    <View>
      <Field label={label} hint={hint} error={fieldState.error?.message}>
        <View style={styles.row}>
          <PickerBox
            label={dateLabel}
            icon={Calendar}
            valueText={calendar.formatDay(date)}
            isInvalid={fieldState.invalid}
            style={styles.dateBox}
            onPress={() => setOpenSheet('date')}
          />
          <PickerBox
            label={timeLabel}
            icon={Clock}
            valueText={time}
            isInvalid={fieldState.invalid}
            style={styles.timeBox}
            onPress={() => setOpenSheet('time')}
          />
        </View>
      </Field>
      {openSheet === 'date' && (
        <DateSheet
          {...dateRange}
          title={dateLabel}
          selectedDate={date}
          onSelect={selectedDate => selectTimestamp(calendar.toTimestamp(selectedDate, time))}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'time' && (
        <TimeSheet
          title={timeLabel}
          initialTime={time}
          onSelect={selectedTime => selectTimestamp(calendar.toTimestamp(date, selectedTime))}
          onDismiss={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  dateBox: { flexGrow: 1, flexShrink: 1 },
  timeBox: { minWidth: 104 },
});
