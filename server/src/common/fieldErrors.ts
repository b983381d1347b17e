import type * as z from 'zod';
import type { FieldError } from './schemas.js';

const MAX_FIELD_ERROR_COUNT = 100;

function getMinimumCode({ origin, minimum }: z.core.$ZodIssueTooSmall): string {
  if (origin === 'string') {
    return minimum === 1 ? 'required' : 'too_short';
  }
  return origin === 'array' ? 'too_few' : 'too_small';
}

function getMaximumCode({ origin }: z.core.$ZodIssueTooBig): string {
  if (origin === 'string') {
    return 'too_long';
  }
  return origin === 'array' ? 'too_many' : 'too_large';
}

function toFieldError(issue: z.core.$ZodIssue): FieldError {
  const { message } = issue;
  switch (issue.code) {
    case 'too_small':
      return { code: getMinimumCode(issue), message, limit: Number(issue.minimum) };
    case 'too_big':
      return { code: getMaximumCode(issue), message, limit: Number(issue.maximum) };
    case 'custom':
      return { code: 'invalid', message, ...issue.params };
    default:
      return { code: 'invalid', message };
  }
}

/** A value that matches no option of a union gets the issues of the option with the fewest. */
function expandUnionIssue(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  const options = issue.code === 'invalid_union' ? issue.errors : [];
  const [closestOption] = options.toSorted((left, right) => left.length - right.length);
  return (
    closestOption?.map(inner => ({ ...inner, path: [...issue.path, ...inner.path] })) ?? [issue]
  );
}

/** Returns the first issue of each field. A refinement sets its code with `params: { code, limit }`. */
export function toFieldErrors(error: z.ZodError): Record<string, FieldError> {
  const fieldErrors: Record<string, FieldError> = {};
  for (const issue of error.issues.slice(0, MAX_FIELD_ERROR_COUNT).flatMap(expandUnionIssue)) {
    fieldErrors[issue.path.join('.') || 'body'] ??= toFieldError(issue);
  }
  return fieldErrors;
}
