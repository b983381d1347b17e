import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ButtonRow } from '../../components/common';
import { useChangeMembership } from '../../hooks/memberships/useMembers';
import type { Member, MembershipAction } from '../../types/memberships';
import { getErrorMessage } from '../../utils/errorMessages';
import { getMemberName } from '../../utils/memberships/members';
import { showToast } from '../../utils/toasts';

type MemberActionsProps = { member: Member; onSuccess: () => void };

/** The footer of a sheet. It confirms and shows errors inline, because a sheet covers toasts. */
export function MemberActions({ member, onSuccess }: MemberActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useChangeMembership(member.id);
  const [actionToConfirm, setActionToConfirm] = useState<'reject' | 'revoke' | null>(null);

  function runAction(action: MembershipAction): void {
    mutate(action, {
      onSuccess() {
        showToast(t(`members.${action}.done`, { count: 1 }));
        onSuccess();
      },
    });
  }

  function renderConfirmation(action: 'reject' | 'revoke'): ReactElement {
    return (
      <>
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t(`members.${action}.title`, { name: getMemberName(member), count: 1 })}
          message={t(`members.${action}.message`)}
        />
        <Button
          variant="destructive"
          label={t(`members.${action}.confirm`)}
          isLoading={isPending}
          onPress={() => runAction(action)}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isPending}
          onPress={() => setActionToConfirm(null)}
        />
      </>
    );
  }

  function renderButtons(): ReactElement {
    const destructiveAction = member.canReview ? 'reject' : 'revoke';
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t(`members.${destructiveAction}.action`)}
          isDisabled={isPending}
          onPress={() => setActionToConfirm(destructiveAction)}
        />
        {member.canReview && (
          <Button
            variant="accent"
            label={t('members.approve.action')}
            isLoading={isPending}
            onPress={() => runAction('approve')}
          />
        )}
      </ButtonRow>
    );
  }

  return (
    <>
      {error && <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(error)} />}
      {actionToConfirm ? renderConfirmation(actionToConfirm) : renderButtons()}
    </>
  );
}
