import { useTranslation } from 'react-i18next';
import type { ColumnForm } from '../../hooks/columns/useColumnForm';
import type { ColumnQuestion } from '../../types/columns';
import { findColumns, formatColumnNames, formatSamples } from '../../utils/columns/columns';
import { OptionsField } from './OptionsField';

type UnreadColumnPickerProps = { columnForm: ColumnForm; question: ColumnQuestion };

/** Chooses the field of a column that was not recognised and could change the result. */
export function UnreadColumnPicker({
  columnForm,
  question,
}: UnreadColumnPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { mapping, describeField, lettersByField, assignColumns } = columnForm;
  const { kind, columnLetters } = question;
  const columns = findColumns(mapping, columnLetters);
  const assignedField = mapping.fields.find(({ name }) =>
    lettersByField[name]?.some(letter => columnLetters.includes(letter)),
  )?.name;

  function listOtherLetters(field: string): string[] {
    return lettersByField[field]?.filter(letter => !columnLetters.includes(letter)) ?? [];
  }

  const unreadOption = {
    title: t('columns.unread'),
    isSelected: assignedField === undefined,
    onSelect: () => assignedField && assignColumns(assignedField, listOtherLetters(assignedField)),
  };
  const fieldOptions = mapping.fields.map(({ name, isRepeatable }) => ({
    title: describeField(name).label,
    subtitle: describeField(name).hint,
    isSelected: name === assignedField,
    onSelect: () =>
      assignColumns(
        name,
        isRepeatable ? [...listOtherLetters(name), ...columnLetters] : columnLetters,
      ),
  }));

  return (
    <OptionsField
      label={formatColumnNames(columns)}
      reason={t(`columns.questions.${kind}`)}
      valueText={assignedField ? describeField(assignedField).label : unreadOption.title}
      hint={formatSamples(columns)}
      options={[unreadOption, ...fieldOptions]}
    />
  );
}
