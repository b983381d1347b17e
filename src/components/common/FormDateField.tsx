import Calendar from 'lucide-react-native/icons/calendar';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { DateSheet } from './DateSheet';
import { PickerField } from './PickerField';

type FormDateFieldProps<Values extends FieldValues> = FormPickerProps<Values> & {
  minDate?: string;
  maxDate?: string;
  /** For a date that can be years away. The field then always shows the year. */
  hasYearButtons?: boolean;
};

/** The value is a YYYY-MM-DD date, or an empty string. */
export function FormDateField<Values extends FieldValues>({
  minDate,
  maxDate,
  hasYearButtons,
  ...pickerProps
}: FormDateFieldProps<Values>): React.JSX.Element {
  const calendar = useCalendar();
  const { value, selectValue, fieldProps, sheetProps } = usePickerField(pickerProps);

  function formatValue(): string {
    return hasYearButtons ? calendar.formatDate(value) : calendar.formatDay(value);
  }

  return (
    <View>
      <PickerField {...fieldProps} icon={Calendar} valueText={value ? formatValue() : undefined} />
      {sheetProps.isVisible && (
        <DateSheet
          title={sheetProps.title}
          selectedDate={value}
          minDate={minDate}
          maxDate={maxDate}
          hasYearButtons={hasYearButtons}
          onSelect={selectValue}
          onDismiss={sheetProps.onDismiss}
        />
      )}
    </View>
  );
}
