import { CancelledError } from '@tanstack/react-query';
import { isCancel } from 'axios';
import type { ErrorSource } from '../types/errorReports';
import type { Unsubscribe } from '../types/subscriptions';
import { AlreadySavedError, ApiError } from './apiError';

type ErrorListener = (error: unknown, source: ErrorSource) => void;

const listeners = new Set<ErrorListener>();

export function subscribeToUnexpectedErrors(listener: ErrorListener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Ignores a cancelled or failed request: the server logs its own faults. */
export function reportIfUnexpected(error: unknown, source: ErrorSource): void {
  const isExpected =
    error instanceof ApiError ||
    error instanceof AlreadySavedError ||
    error instanceof CancelledError ||
    isCancel(error);
  if (!isExpected) {
    listeners.forEach(listener => listener(error, source));
  }
}
