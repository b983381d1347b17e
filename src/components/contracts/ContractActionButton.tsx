import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useContractAction } from '../../hooks/contracts/useContractMutations';
import { useOverlapLookup } from '../../hooks/contracts/useOverlapLookup';
import { useTermPreview } from '../../hooks/contracts/useRent';
import type { Contract, ContractAction } from '../../types/contracts';
import { describeOverlap } from '../../utils/contracts/contracts';
import { showErrorToast, showToast } from '../../utils/toasts';
import { ImmediateIssueList } from '../billing/issuing/ImmediateIssueList';
import { Button, ConfirmDialog } from '../common';

type ContractActionButtonProps = { contract: Contract; action: ContractAction };

export function ContractActionButton({
  contract,
  action,
}: ContractActionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const contractAction = useContractAction(contract.id);
  const overlapLookup = useOverlapLookup();
  const termPreview = useTermPreview(contract.id);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await contractAction.mutateAsync(action);
    showToast(t(`contracts.actions.${action}.done`));
  });

  function openReopenDialog(): void {
    const { billingAccountId, startDate, endDate } = contract;
    Promise.all([
      overlapLookup.mutateAsync(contract),
      termPreview.mutateAsync({ billingAccountId, startDate, endDate, isReopened: true }),
    ]).then(openDialog, showErrorToast);
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t(`contracts.actions.${action}.label`)}
        isLoading={overlapLookup.isPending || termPreview.isPending}
        onPress={action === 'reopen' ? openReopenDialog : openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`contracts.actions.${action}.title`)}
        message={
          overlapLookup.data
            ? describeOverlap(overlapLookup.data, calendar)
            : t(`contracts.actions.${action}.message`, {
                context: contract.rent ? 'rent' : undefined,
              })
        }
        confirmLabel={t(`contracts.actions.${action}.confirm`)}
        confirmVariant={action === 'end' ? 'destructive' : 'primary'}
      >
        <ImmediateIssueList preview={termPreview.data} />
      </ConfirmDialog>
    </>
  );
}
