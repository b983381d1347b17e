import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useReviewMembers } from '../../hooks/memberships/useMembers';
import type { Member, ReviewAction } from '../../types/memberships';
import { getMemberName, needsIdentityCheck } from '../../utils/memberships/members';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type BulkReviewButtonProps = { action: ReviewAction; members: Member[] };

export function BulkReviewButton({ action, members }: BulkReviewButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const reviewMembers = useReviewMembers(action);
  const count = members.length;
  const [name] = members.map(getMemberName);
  const isApproval = action === 'approve';
  const unverifiedCount = members.filter(needsIdentityCheck).length;

  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await reviewMembers.mutateAsync(members);
    showToast(t(`members.${action}.done`, { count }));
  });

  return (
    <>
      <Button
        variant={isApproval ? 'accent' : 'secondary'}
        label={t(`members.${action}.selected`, { total: count })}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`members.${action}.title`, { count, name })}
        message={
          isApproval && unverifiedCount > 0
            ? t('members.unverifiedWarning', { count: unverifiedCount })
            : t(`members.${action}.message`)
        }
        confirmLabel={t(`members.${action}.confirm`)}
        confirmVariant={isApproval ? 'accent' : 'destructive'}
      />
    </>
  );
}
