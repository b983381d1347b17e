import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components/common';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useContractAction } from '../../hooks/contracts/useContractMutations';
import type { ContractAction } from '../../types/contracts';
import { showToast } from '../../utils/toasts';

type ContractActionButtonProps = { contractId: string; action: ContractAction };

export function ContractActionButton({
  contractId,
  action,
}: ContractActionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const contractAction = useContractAction(contractId);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await contractAction.mutateAsync(action);
    showToast(t(`contracts.actions.${action}.done`));
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t(`contracts.actions.${action}.label`)}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`contracts.actions.${action}.title`)}
        message={t(`contracts.actions.${action}.message`)}
        confirmLabel={t(`contracts.actions.${action}.confirm`)}
        confirmVariant={action === 'end' ? 'destructive' : 'primary'}
      />
    </>
  );
}
