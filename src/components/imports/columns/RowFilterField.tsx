import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ColumnForm } from '../../../hooks/imports/useColumnForm';
import type { FileColumn } from '../../../types/imports';
import { formatColumnName, toggleValue } from '../../../utils/imports/columns';
import { Field, OptionRow } from '../../common';

type RowFilterFieldProps = { columnForm: ColumnForm; column: FileColumn; values: string[] };

/** Chooses the rows to import by their value in a column such as "Role" or "Status". */
export function RowFilterField({
  columnForm,
  column,
  values,
}: RowFilterFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: columnForm.form.control,
    name: `excludedValuesByLetter.${column.letter}`,
    defaultValue: [],
    rules: {
      validate: excludedValues =>
        values.some(value => !excludedValues.includes(value)) || t('columns.rowFilter.required'),
    },
  });
  const label = t('columns.rowFilter.label', { name: formatColumnName(column) });

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="group" aria-label={label}>
        {values.map(value => (
          <OptionRow
            key={value}
            role="checkbox"
            title={value || t('columns.empty')}
            isSelected={!field.value.includes(value)}
            onPress={() => field.onChange(toggleValue(field.value, value))}
          />
        ))}
      </View>
    </Field>
  );
}
