import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { validateText, type TextRules } from '../../utils/validation';
import { Field } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

type FormTextFieldProps<Values extends FieldValues> = TextBoxProps & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  rules?: TextRules;
  hint?: string;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  rules = {},
  hint,
  ...textBoxProps
}: FormTextFieldProps<Values>): React.JSX.Element {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { validate: text => validateText(text, rules) },
  });

  return (
    <Field label={textBoxProps.label} hint={hint} error={fieldState.error?.message}>
      <TextBox
        ref={field.ref}
        value={field.value}
        onChangeText={field.onChange}
        isInvalid={fieldState.invalid}
        {...textBoxProps}
      />
    </Field>
  );
}
