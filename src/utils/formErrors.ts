import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { ApiError } from './apiError';
import { getFieldErrorMessage } from './errorMessages';
import { showErrorToast } from './toasts';

/** Shows a 422's errors at their fields, and any other error as a toast. */
export function showFormError<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  error: unknown,
): void {
  const fieldErrors = Object.entries(
    error instanceof ApiError ? (error.problem.fieldErrors ?? {}) : {},
  )
    .map(([name, fieldError]) => ({
      name: name as FieldPath<Values>,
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
