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
};

/** The value is a YYYY-MM-DD date, or an empty string. */
export function FormDateField<Values extends FieldValues>({
  minDate,
  maxDate,
  ...pickerProps
}: FormDateFieldProps<Values>): React.JSX.Element {
  const calendar = useCalendar();
  const { value, selectValue, fieldProps, sheetProps } = usePickerField(pickerProps);

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? calendar.formatDay(value) : undefined}
      />
      {sheetProps.isVisible && (
        <DateSheet
          title={sheetProps.title}
          selectedDate={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectValue}
          onDismiss={sheetProps.onDismiss}
        />
      )}
    </View>
  );
}
