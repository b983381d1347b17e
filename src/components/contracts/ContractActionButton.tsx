import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useContractAction } from '../../hooks/contracts/useContractMutations';
import { useOverlapLookup } from '../../hooks/contracts/useOverlapLookup';
import type { Contract, ContractAction } from '../../types/contracts';
import { describeOverlap } from '../../utils/contracts/contracts';
import { showErrorToast, showToast } from '../../utils/toasts';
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
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await contractAction.mutateAsync(action);
    showToast(t(`contracts.actions.${action}.done`));
  });

  function openReopenDialog(): void {
    overlapLookup.mutate(contract, {
      onSuccess: openDialog,
      onError: error => showErrorToast(error),
    });
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t(`contracts.actions.${action}.label`)}
        isLoading={overlapLookup.isPending}
        onPress={action === 'reopen' ? openReopenDialog : openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`contracts.actions.${action}.title`)}
        message={
          overlapLookup.data
            ? describeOverlap(overlapLookup.data, calendar)
            : t(`contracts.actions.${action}.${contract.rent ? 'rentMessage' : 'message'}`)
        }
        confirmLabel={t(`contracts.actions.${action}.confirm`)}
        confirmVariant={action === 'end' ? 'destructive' : 'primary'}
      />
    </>
  );
}
