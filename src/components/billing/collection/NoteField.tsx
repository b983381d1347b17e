import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { FormTextField } from '../../common';

type NoteFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  /** Says who can read the text. By default, that is everyone who can see the invoice. */
  hint?: string;
  isRequired?: boolean;
};

/** The note or the reason of a manager's action. */
export function NoteField<Values extends FieldValues>({
  hint,
  isRequired,
  ...fieldProps
}: NoteFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const { limits } = useServerConfig();
  return (
    <FormTextField
      {...fieldProps}
      rules={{ isRequired, maxLength: limits.invoiceNoteMaxLength }}
      hint={hint ?? t('billing.noteHint')}
      multiline
    />
  );
}
