import type { User } from '../../types/api';
import { getActiveMemberships } from './memberships';

/** Returns a value that changes whenever `user` gains or loses a role or a membership. */
export function getAccessKey(user: User | null): string {
  return user ? [...user.roles, ...getActiveMemberships(user).map(({ id }) => id)].join() : '';
}

export function hasLostAccess(previousKey: string, currentKey: string): boolean {
  const currentGrants = currentKey.split(',');
  return previousKey.split(',').some(grant => grant !== '' && !currentGrants.includes(grant));
}
