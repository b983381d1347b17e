import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from './apiError';
import { getFieldErrorMessage } from './errorMessages';
import { showErrorToast } from './toasts';

/** Names the form field for each path of a 422's `fieldErrors` that differs from it. */
export type FieldNamesByApiPath<Values extends FieldValues> = Record<string, FieldPath<Values>>;

/** Shows a 422's errors at their fields, and any other error as a toast. */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
  fieldNames: FieldNamesByApiPath<Values> = {},
): void {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? (error.problem.fieldErrors ?? {}) : {},
  )
    .map(([apiPath, fieldError]) => ({
      name: fieldNames[apiPath] ?? (apiPath as FieldPath<Values>),
      message: getFieldErrorMessage(fieldError),
    }))
    .filter(({ name }) => form.getValues(name) !== undefined);

  if (fieldErrors.length === 0) {
    showErrorToast(error);
  }
  fieldErrors.forEach(({ name, message }, index) =>
    form.setError(name, { message }, { shouldFocus: index === 0 }),
  );
}
