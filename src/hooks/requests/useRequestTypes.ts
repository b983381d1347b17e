import type { Section } from '../../types/api';
import type { RequestType } from '../../types/requests';
import { getOwnAccounts } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
import { useServerConfig } from '../common/useServerConfig';
import { useRequestSections } from './useRequestSections';

/** Lists the types that the user can request in `section`. A cleaning needs a home there. */
export function useRequestTypes(section: Section): RequestType[] {
  const { typesBySection } = useServerConfig().requests;
  const hasAccount = getOwnAccounts(useSessionUser(), section).length > 0;
  const types = useRequestSections().includes(section) ? typesBySection[section] : [];
  return types.filter(type => type !== 'cleaning' || hasAccount);
}
