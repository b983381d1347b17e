import type { User } from '../../types/api';
import { getActiveMemberships, getPayerMemberships } from './memberships';

/** Returns a value that changes whenever `user` gains or loses a role, a membership or its billing. */
export function getAccessKey(user: User | null): string {
  return [
    ...(user?.roles ?? []),
    ...getActiveMemberships(user).map(({ id }) => id),
    ...getPayerMemberships(user).map(({ id }) => `billing:${id}`),
  ].join();
}

export function hasLostAccess(previousKey: string, currentKey: string): boolean {
  const currentGrants = currentKey.split(',');
  return previousKey.split(',').some(grant => grant !== '' && !currentGrants.includes(grant));
}
