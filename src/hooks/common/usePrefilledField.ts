import { useRef } from 'react';
import type { FieldPathByValue, FieldPathValue, FieldValues, UseFormReturn } from 'react-hook-form';

type PrefilledField<Value> = {
  /** Sets a value that was derived from another field, unless the user has entered their own. */
  suggestValue: (value: Value) => void;
  /** As `suggestValue`, but also replaces the user's own value. */
  applyValue: (value: Value) => void;
};

/** Makes field `name` follow its source. `initialPrefill` is a default value that came from that source. */
export function usePrefilledField<
  Values extends FieldValues,
  Name extends FieldPathByValue<Values, string>,
>(
  form: UseFormReturn<Values>,
  name: Name,
  initialPrefill: string = '',
): PrefilledField<FieldPathValue<Values, Name>> {
  const prefillRef = useRef(initialPrefill);

  function applyValue(value: FieldPathValue<Values, Name>): void {
    prefillRef.current = value;
    form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
  }

  function suggestValue(value: FieldPathValue<Values, Name>): void {
    const currentValue: string = form.getValues(name);
    if (currentValue.trim() === '' || currentValue === prefillRef.current) {
      applyValue(value);
    }
  }

  return { suggestValue, applyValue };
}
