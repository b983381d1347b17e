import { useTranslation } from 'react-i18next';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { useApproveListing } from '../../hooks/listings/useListingReports';
import type { ListingApproval } from '../../types/listings';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type ApproveListingButtonProps = { listingId: string; approval: ListingApproval };

export function ApproveListingButton({
  listingId,
  approval,
}: ApproveListingButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const approveListing = useApproveListing(listingId);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await approveListing.mutateAsync(approval);
    showToast(t(`listingReports.${approval}.done`));
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t(`listingReports.${approval}.label`)}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`listingReports.${approval}.title`)}
        message={t(`listingReports.${approval}.message`)}
        confirmLabel={t(`listingReports.${approval}.confirm`)}
        confirmVariant="primary"
      />
    </>
  );
}
