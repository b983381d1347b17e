import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import type { ColumnFormValues, ColumnMapping, FieldDescriber } from '../../types/imports';
import { toColumnFormValues } from '../../utils/imports/columns';

export type ColumnForm = {
  form: UseFormReturn<ColumnFormValues>;
  mapping: ColumnMapping;
  describeField: FieldDescriber;
  lettersByField: ColumnFormValues['lettersByField'];
  /** Makes `letters` the columns of `field`, and takes them from any other field. */
  assignColumns: (field: string, letters: string[]) => void;
};

export function useColumnForm(mapping: ColumnMapping, describeField: FieldDescriber): ColumnForm {
  const form = useForm<ColumnFormValues>({ defaultValues: toColumnFormValues(mapping) });
  const lettersByField = useWatch({ control: form.control, name: 'lettersByField' });
  const { isSubmitted } = form.formState;

  function setLetters(field: string, letters: string[]): void {
    form.setValue(`lettersByField.${field}`, letters, { shouldDirty: true });
  }

  function assignColumns(field: string, letters: string[]): void {
    for (const [otherField, otherLetters] of Object.entries(lettersByField)) {
      if (otherLetters?.some(letter => letters.includes(letter))) {
        setLetters(
          otherField,
          otherLetters.filter(letter => !letters.includes(letter)),
        );
      }
    }
    setLetters(field, letters);
    if (isSubmitted) {
      void form.trigger();
    }
  }

  return { form, mapping, describeField, lettersByField, assignColumns };
}
