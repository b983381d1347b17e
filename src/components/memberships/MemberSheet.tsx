import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Member } from '../../types/memberships';
import { getMemberName } from '../../utils/memberships/members';
import { Banner, BottomSheet } from '../common';
import { MemberActions, type DestructiveAction } from './MemberActions';
import { MemberDetails } from './MemberDetails';
import { RoleDetails } from './RoleDetails';

type MemberSheetProps = { member: Member; onDismiss: () => void };

export function MemberSheet({ member, onDismiss }: MemberSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const [actionToConfirm, setActionToConfirm] = useState<DestructiveAction | null>(null);
  const name = getMemberName(member);
  const hasActions = member.canReview || member.canRevoke;

  return (
    <BottomSheet
      isVisible
      title={name}
      footer={
        hasActions && (
          <MemberActions
            member={member}
            actionToConfirm={actionToConfirm}
            onActionToConfirmChange={setActionToConfirm}
            onSuccess={onDismiss}
          />
        )
      }
      onDismiss={onDismiss}
    >
      {actionToConfirm ? (
        <>
          <Banner
            icon={TriangleAlert}
            tone="danger"
            title={t(`members.${actionToConfirm}.title`, { name, count: 1 })}
            message={t(`members.${actionToConfirm}.message`)}
          />
          <RoleDetails assignment={member} />
        </>
      ) : (
        <MemberDetails member={member} />
      )}
    </BottomSheet>
  );
}
