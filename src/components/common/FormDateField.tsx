import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useCalendar } from '../../hooks/common/useCalendar';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { getMonth } from '../../utils/dates';
import { BottomSheet } from './BottomSheet';
import { MonthGrid } from './MonthGrid';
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
  const initialMonth = getMonth(value || minDate || calendar.getToday());
  const [month, setMonth] = useState(initialMonth);

  function openSheet(): void {
    setMonth(initialMonth);
    fieldProps.onPress();
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon={Calendar}
        valueText={value ? calendar.formatDay(value) : undefined}
        onPress={openSheet}
      />
      <BottomSheet {...sheetProps}>
        <MonthGrid
          month={month}
          selectedDate={value}
          minDate={minDate}
          maxDate={maxDate}
          onMonthChange={setMonth}
          onSelect={selectValue}
        />
      </BottomSheet>
    </View>
  );
}
