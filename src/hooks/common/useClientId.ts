import { useState } from 'react';
import { createClientId } from '../../utils/clientId';

/** Returns one id while a form is open, so that a retry after a lost response creates no second record. */
export function useClientId(): string {
  const [clientId] = useState(createClientId);
  return clientId;
}
