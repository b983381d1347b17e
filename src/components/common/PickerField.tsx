import { Field, type FieldProps } from './Field';
import { PickerBox, type PickerBoxProps } from './PickerBox';

type PickerFieldProps = FieldProps & Pick<PickerBoxProps, 'valueText' | 'icon' | 'onPress'>;

/** A PickerBox with its label and message. */
export function PickerField({ hint, error, ...boxProps }: PickerFieldProps): React.JSX.Element {
  return (
    <Field label={boxProps.label} hint={hint} error={error}>
      <PickerBox {...boxProps} isInvalid={error !== undefined} />
    </Field>
  );
}
