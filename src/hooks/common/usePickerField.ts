import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

export type FormPickerProps<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  isRequired?: boolean;
  /** Returns an error message or undefined. */
  validate?: (value: string, formValues: Values) => string | undefined;
  /** A field whose `validate` reads this value. After a submission, it is revalidated with it. */
  dependentField?: FieldPath<Values>;
};

type PickerFieldState = {
  value: string;
  selectValue: (value: string) => void;
  fieldProps: { label: string; hint?: string; error?: string; onPress: () => void };
  sheetProps: { title: string; isVisible: boolean; onDismiss: () => void };
};

/** Connects a form value to a PickerField and to the BottomSheet that it opens. */
export function usePickerField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  isRequired = false,
  validate,
  dependentField,
}: FormPickerProps<Values>): PickerFieldState {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const { field, fieldState } = useController({
    control,
    name,
    rules: {
      required: isRequired && t('fieldErrors.choice_required'),
      validate,
      deps: dependentField,
    },
  });

  function selectValue(value: string): void {
    field.onChange(value);
    setIsOpen(false);
  }

  return {
    value: field.value,
    selectValue,
    fieldProps: { label, hint, error: fieldState.error?.message, onPress: () => setIsOpen(true) },
    sheetProps: { title: label, isVisible: isOpen, onDismiss: () => setIsOpen(false) },
  };
}
