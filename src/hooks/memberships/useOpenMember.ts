import { useState } from 'react';
import type { Member } from '../../types/memberships';

/** The member whose sheet is open. It follows `members`, and stays open if it leaves them. */
export function useOpenMember(
  members: Member[] | undefined,
): [Member | null, (member: Member | null) => void] {
  const [openMember, setOpenMember] = useState<Member | null>(null);
  return [members?.find(({ id }) => id === openMember?.id) ?? openMember, setOpenMember];
}
