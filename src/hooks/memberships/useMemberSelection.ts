import { useState } from 'react';
import type { Member } from '../../types/memberships';
import { useServerConfig } from '../common/useServerConfig';

export type MemberSelection = {
  /** The members that `selectAll` selects. */
  selectableMembers: Member[];
  selectedMembers: Member[];
  toggleMember: (member: Member) => void;
  selectAll: () => void;
  clearSelection: () => void;
};

/** Only listed members count as selected, so nobody is approved while a search hides them. */
export function useMemberSelection(members: Member[]): MemberSelection {
  const { limits } = useServerConfig();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const reviewableMembers = members.filter(member => member.canReview);
  const selectableMembers = reviewableMembers.slice(0, limits.membershipReviewMaxCount);

  function toggleMember({ id }: Member): void {
    setSelectedIds(ids =>
      ids.includes(id) ? ids.filter(otherId => otherId !== id) : [...ids, id],
    );
  }

  return {
    selectableMembers,
    selectedMembers: reviewableMembers.filter(member => selectedIds.includes(member.id)),
    toggleMember,
    selectAll: () => setSelectedIds(selectableMembers.map(member => member.id)),
    clearSelection: () => setSelectedIds([]),
  };
}
