import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { FormTextField } from '../../common';

type NoteFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isRequired?: boolean;
};

/** Text for an entry of the invoice's history. */
export function NoteField<Values extends FieldValues>({
  isRequired,
  ...fieldProps
}: NoteFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  return (
    <FormTextField
      {...fieldProps}
      rules={{ isRequired, maxLength: limits.invoiceNoteMaxLength }}
      hint={t('billing.noteHint')}
      multiline
    />
  );
}
