import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';

/** A form that follows a record: when `values` change, the fields that the user has edited stay. */
export function useRecordForm<Values extends FieldValues>(values: Values): UseFormReturn<Values> {
  const form = useForm({ values, resetOptions: { keepDirtyValues: true } });
  // keepDirtyValues needs a subscription to dirtyFields, which reading the property creates.
  void form.formState.dirtyFields;
  return form;
}
