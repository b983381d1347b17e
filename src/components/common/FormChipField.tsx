import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { usePickerField, type FormPickerProps } from '../../hooks/common/usePickerField';
import { Chip } from './Chip';
import { Field } from './Field';

type FormChipFieldProps<Values extends FieldValues> = FormPickerProps<Values> & {
  options: { value: string; label: string }[];
};

/** One choice from a few short options, all of them visible. */
export function FormChipField<Values extends FieldValues>({
  options,
  ...pickerProps
}: FormChipFieldProps<Values>): React.JSX.Element {
  const { value, selectValue, fieldProps } = usePickerField(pickerProps);
  const { label, hint, error } = fieldProps;

  return (
    <Field label={label} hint={hint} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
