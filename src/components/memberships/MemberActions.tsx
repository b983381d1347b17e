import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChangeMembership } from '../../hooks/memberships/useMembers';
import type { Member, MembershipAction } from '../../types/memberships';
import { getErrorMessage } from '../../utils/errorMessages';
import { showToast } from '../../utils/toasts';
import { Banner, Button, ButtonRow } from '../common';

export type DestructiveAction = Exclude<MembershipAction, 'approve'>;

type MemberActionsProps = {
  member: Member;
  actionToConfirm: DestructiveAction | null;
  onActionToConfirmChange: (action: DestructiveAction | null) => void;
  onSuccess: () => void;
};

/** The footer of a sheet. It shows errors inline, because a sheet covers toasts. */
export function MemberActions({
  member,
  actionToConfirm,
  onActionToConfirmChange,
  onSuccess,
}: MemberActionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useChangeMembership(member.id);

  function runAction(action: MembershipAction): void {
    mutate(action, {
      onSuccess() {
        showToast(t(`members.${action}.done`, { count: 1 }));
        onSuccess();
      },
    });
  }

  function renderConfirmation(action: DestructiveAction): ReactElement {
    return (
      <>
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
          onPress={() => onActionToConfirmChange(null)}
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
          onPress={() => onActionToConfirmChange(destructiveAction)}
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
