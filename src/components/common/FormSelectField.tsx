import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { BottomSheet } from './BottomSheet';
import { ListRow } from './ListRow';
import { PickerField } from './PickerField';
import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

export type SelectOption = { value: string; label: string; description?: string };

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
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option === selectedOption}
              onPress={() => selectValue(option.value)}
              style={styles.option}
            >
              <ListRow
                leading={<SelectionMark shape="radio" isSelected={option === selectedOption} />}
                title={option.label}
                titleVariant="label"
                subtitle={option.description}
              />
            </Touchable>
          ))}
        </View>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  option: { justifyContent: 'center', paddingVertical: spacing.md },
});
