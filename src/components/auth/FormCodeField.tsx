import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { CodeInput } from '../common';

type FormCodeFieldProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  isAutoFocused?: boolean;
  /** Called when the code has all its digits. */
  onComplete?: () => void;
};

export function FormCodeField<Values extends FieldValues>({
  control,
  name,
  label,
  isAutoFocused = false,
  onComplete,
}: FormCodeFieldProps<Values>): React.JSX.Element {
  const { t } = useTranslation();
  const { codeLength } = useServerConfig().limits;
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      validate: code => code.length === codeLength || t('auth.codeIncomplete', { codeLength }),
    },
  });

  function changeCode(code: string): void {
    field.onChange(code);
    if (code.length === codeLength) {
      onComplete?.();
    }
  }

  return (
    <CodeInput
      ref={field.ref}
      label={label}
      length={codeLength}
      value={field.value}
      error={fieldState.error?.message}
      isAutoFocused={isAutoFocused}
      onChange={changeCode}
    />
  );
}
