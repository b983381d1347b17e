import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { BottomSheet } from './BottomSheet';
import { OptionRow } from './OptionRow';
import { PickerField } from './PickerField';

type SelectOption = { value: string; label: string; description?: string };

type FormSelectFieldProps<Values extends FieldValues> = FormPickerProps<Values> & {
  options: SelectOption[];
};

/** One choice from a short list. */
export function FormSelectField<Values extends FieldValues>({
  options,
  ...pickerProps
}: FormSelectFieldProps<Values>): React.JSX.Element {
  const { value, selectValue, fieldProps, sheetProps } = usePickerField(pickerProps);
  const selectedOption = options.find(option => option.value === value);

  return (
    <View>
      <PickerField {...fieldProps} valueText={selectedOption?.label} />
      <BottomSheet {...sheetProps}>
        <View role="radiogroup" aria-label={pickerProps.label}>
          {options.map(option => (
            <OptionRow
              key={option.value}
              role="radio"
              title={option.label}
              subtitle={option.description}
              isSelected={option === selectedOption}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}
