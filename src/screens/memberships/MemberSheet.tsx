import { BottomSheet } from '../../components/common';
import { MemberDetails } from '../../components/memberships/MemberDetails';
import type { Member } from '../../types/memberships';
import { getMemberName } from '../../utils/memberships/members';
import { MemberActions } from './MemberActions';

type MemberSheetProps = { member: Member; onDismiss: () => void };

export function MemberSheet({ member, onDismiss }: MemberSheetProps): React.JSX.Element {
  const hasActions = member.canReview || member.canRevoke;
  return (
    <BottomSheet
      isVisible
      title={getMemberName(member)}
      footer={hasActions && <MemberActions member={member} onSuccess={onDismiss} />}
      onDismiss={onDismiss}
    >
      <MemberDetails member={member} />
    </BottomSheet>
  );
}
