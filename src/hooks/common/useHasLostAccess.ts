import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { isAccessError } from '../../utils/apiError';

/** Keeps its value during a refetch, which clears the error of a query without data. */
export function useHasLostAccess({
  error,
  isFetching,
}: Pick<UseQueryResult, 'error' | 'isFetching'>): boolean {
  const [hadLostAccess, setHadLostAccess] = useState(false);
  const hasLostAccess = isAccessError(error) || (isFetching && hadLostAccess);
  if (hasLostAccess !== hadLostAccess) {
    setHadLostAccess(hasLostAccess);
  }
  return hasLostAccess;
}
