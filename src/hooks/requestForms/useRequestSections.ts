import { SECTIONS } from '../../config/sections';
import type { Section } from '../../types/api';
import { getActiveMemberships } from '../../utils/memberships/memberships';
import { useSessionUser } from '../auth/useSessionUser';
import { useServerConfig } from '../common/useServerConfig';

/** Lists the sections in which the user can make a request. The city is open to everyone. */
export function useRequestSections(): Section[] {
  const user = useSessionUser();
  const { typesBySection } = useServerConfig().requests;
  const ownSections = user ? getActiveMemberships(user).map(({ section }) => section) : [];

  return SECTIONS.filter(
    section =>
      typesBySection[section].length > 0 && (section === 'city' || ownSections.includes(section)),
  );
}
