import { SECTIONS } from '../../config/sections';
import type { Section } from '../../types/api';
import { hasMembership } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
import { useServerConfig } from '../common/useServerConfig';

/** Lists the sections in which the user can make a request. The city is open to everyone. */
export function useRequestSections(): Section[] {
  const user = useSessionUser();
  const { typesBySection } = useServerConfig().requests;

  return SECTIONS.filter(
    section =>
      typesBySection[section].length > 0 && (section === 'city' || hasMembership(user, section)),
  );
}
