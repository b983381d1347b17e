import { useTranslation } from 'react-i18next';
import { useDecideReport, type ReportDecision } from '../../hooks/chats/useDecideReport';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { showToast } from '../../utils/toasts';
import { Button, ConfirmDialog } from '../common';

type ReportDecisionButtonProps = { messageId: string; decision: ReportDecision };

export function ReportDecisionButton({
  messageId,
  decision,
}: ReportDecisionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const decideReport = useDecideReport(messageId);
  const isRemoval = decision === 'remove';
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await decideReport.mutateAsync(decision);
    showToast(t(`chats.reports.${decision}.done`));
  });

  return (
    <>
      <Button
        variant={isRemoval ? 'destructive' : 'secondary'}
        label={t(`chats.reports.${decision}.label`)}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`chats.reports.${decision}.title`)}
        message={t(`chats.reports.${decision}.message`)}
        confirmLabel={t(`chats.reports.${decision}.confirm`)}
        confirmVariant={isRemoval ? 'destructive' : 'primary'}
      />
    </>
  );
}
