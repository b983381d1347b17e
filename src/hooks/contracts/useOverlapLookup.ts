import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { listContracts } from '../../services/contracts/contractService';
import type { Contract } from '../../types/contracts';

type Tenancy = Pick<Contract, 'section' | 'propertyId' | 'number' | 'startDate' | 'endDate'> & {
  /** Undefined for a new contract. */
  id?: string;
};

async function findOverlappingContract(tenancy: Tenancy): Promise<Contract | null> {
  const { id, section, propertyId, number, startDate, endDate } = tenancy;
  if (propertyId === null) {
    return null;
  }
  const { items } = await listContracts({
    scope: 'section',
    section,
    propertyId,
    from: startDate,
    to: endDate,
  });
  // The number identifies a new contract that an earlier attempt saved without a response.
  return items.find(contract => contract.id !== id && contract.number !== number.trim()) ?? null;
}

/** Finds another contract that covers the same property on at least one day. It is never cached. */
export function useOverlapLookup(): UseMutationResult<Contract | null, Error, Tenancy> {
  return useMutation({ mutationFn: findOverlappingContract });
}
