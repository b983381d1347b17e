import Mail from 'lucide-react-native/icons/mail';
import type { ComponentProps } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import { FormTextField } from './FormTextField';

/** Another person's email address, so the phone does not offer the user's own. */
export function FormEmailField<Values extends FieldValues>({
  rules,
  ...fieldProps
}: ComponentProps<typeof FormTextField<Values>>): React.JSX.Element {
  const { limits } = useServerConfig();
  return (
    <FormTextField
      rules={{ ...rules, maxLength: limits.emailMaxLength }}
      icon={Mail}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
