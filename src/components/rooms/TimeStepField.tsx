import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { BottomSheet, PickerField, SlotGrid } from '../common';

const COLUMN_COUNT = 4;

type TimeStepFieldProps<Values extends FieldValues> = FormPickerProps<Values> & {
  /** The HH:mm values to choose from. */
  times: string[];
};

export function TimeStepField<Values extends FieldValues>({
  times,
  ...pickerProps
}: TimeStepFieldProps<Values>): React.JSX.Element {
  const { value, selectValue, fieldProps, sheetProps } = usePickerField(pickerProps);
  return (
    <View>
      <PickerField {...fieldProps} valueText={value} />
      <BottomSheet {...sheetProps}>
        <SlotGrid
          label={pickerProps.label}
          columnCount={COLUMN_COUNT}
          slots={times.map(time => ({ value: time, label: time, isSelected: time === value }))}
          onPress={slot => selectValue(slot.value)}
        />
      </BottomSheet>
    </View>
  );
}
