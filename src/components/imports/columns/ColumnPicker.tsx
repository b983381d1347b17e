import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ColumnForm } from '../../../hooks/imports/useColumnForm';
import type { ColumnFormValues, ColumnMapping } from '../../../types/imports';
import {
  findColumns,
  formatColumnName,
  formatColumnNames,
  formatSamples,
  toggleValue,
} from '../../../utils/imports/columns';
import { OptionsField } from './OptionsField';

type ColumnPickerProps = { columnForm: ColumnForm; field: ColumnMapping['fields'][number] };

/** Chooses the columns that fill one field. */
export function ColumnPicker({ columnForm, field }: ColumnPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { form, mapping, describeField, lettersByField, assignColumns } = columnForm;
  const { name, isRepeatable } = field;
  const { label, hint } = describeField(name);
  const letters = lettersByField[name] ?? [];
  const columns = findColumns(mapping, letters);
  const question = mapping.questions.find(candidate => candidate.field === name);
  const alternatives = mapping.requiredFields.find(([firstField]) => firstField === name);

  function isAnswered(values: ColumnFormValues['lettersByField']): boolean {
    return values[name] !== null && (alternatives?.some(other => values[other]?.length) ?? true);
  }

  const { fieldState } = useController({
    control: form.control,
    name: `lettersByField.${name}`,
    rules: {
      validate: (_letters, values) => isAnswered(values.lettersByField) || t('columns.required'),
    },
  });

  const columnOptions = mapping.columns.map(column => ({
    title: formatColumnName(column),
    subtitle: formatSamples([column]),
    isSelected: letters.includes(column.letter),
    onSelect: () =>
      assignColumns(name, isRepeatable ? toggleValue(letters, column.letter) : [column.letter]),
  }));
  const noColumnOption = {
    title: t('columns.none'),
    isSelected: letters.length === 0 && isAnswered(lettersByField),
    onSelect: () => assignColumns(name, []),
  };
  const hasNoColumnOption = !isRepeatable && alternatives?.length !== 1;
  const emptyText = noColumnOption.isSelected ? noColumnOption.title : undefined;

  return (
    <OptionsField
      label={label}
      reason={
        question &&
        t(`columns.questions.${question.kind}`, {
          hint,
          names: formatColumnNames(findColumns(mapping, question.columnLetters)),
        })
      }
      valueText={columns.length > 0 ? formatColumnNames(columns) : emptyText}
      hint={columns.length > 0 ? formatSamples(columns) : hint}
      error={fieldState.error?.message}
      options={hasNoColumnOption ? [...columnOptions, noColumnOption] : columnOptions}
      isMultiple={isRepeatable}
    />
  );
}
