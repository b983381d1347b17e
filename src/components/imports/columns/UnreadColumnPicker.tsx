import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ColumnForm } from '../../../hooks/imports/useColumnForm';
import type { ColumnFormValues, ColumnQuestion, FileColumn } from '../../../types/imports';
import { formatColumnName, formatSamples } from '../../../utils/imports/columns';
import { OptionsField } from './OptionsField';

type UnreadColumnPickerProps = {
  columnForm: ColumnForm;
  column: FileColumn;
  questionKind: ColumnQuestion['kind'];
};

function findField(
  lettersByField: ColumnFormValues['lettersByField'],
  letter: string,
): string | undefined {
  return Object.keys(lettersByField).find(field => lettersByField[field]?.includes(letter));
}

/** Chooses the field of a column that was not recognised and could change the result. */
export function UnreadColumnPicker({
  columnForm,
  column,
  questionKind,
}: UnreadColumnPickerProps): React.JSX.Element {
  const { t } = useTranslation();
  const { form, mapping, describeField, lettersByField, assignColumns } = columnForm;
  const { letter } = column;
  const assignedField = findField(lettersByField, letter);
  const { field: unreadField, fieldState } = useController({
    control: form.control,
    name: `isUnreadByLetter.${letter}`,
    rules: {
      validate: (isUnread, values) =>
        isUnread ||
        findField(values.lettersByField, letter) !== undefined ||
        t('columns.unreadRequired'),
    },
  });

  function listOtherLetters(field: string): string[] {
    return lettersByField[field]?.filter(otherLetter => otherLetter !== letter) ?? [];
  }

  function markUnread(): void {
    unreadField.onChange(true);
    if (assignedField) {
      assignColumns(assignedField, listOtherLetters(assignedField));
    }
  }

  const options = [
    {
      title: t('columns.unread'),
      isSelected: unreadField.value && !assignedField,
      onSelect: markUnread,
    },
    ...mapping.fields.map(({ name, isRepeatable }) => ({
      title: describeField(name).label,
      subtitle: describeField(name).hint,
      isSelected: name === assignedField,
      onSelect: () =>
        assignColumns(name, isRepeatable ? [...listOtherLetters(name), letter] : [letter]),
    })),
  ];

  return (
    <OptionsField
      label={formatColumnName(column)}
      reason={t(`columns.questions.${questionKind}`)}
      valueText={options.find(option => option.isSelected)?.title}
      hint={formatSamples([column])}
      error={fieldState.error?.message}
      options={options}
    />
  );
}
