import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../components/common';
import { useRefreshThreads } from '../../hooks/chats/useThreadLists';
import { useConfirmedAction } from '../../hooks/common/useConfirmedAction';
import { useIsOnline } from '../../hooks/common/useIsOnline';
import { dismissMessageReport, removeMessage } from '../../services/api/chatService';
import { showToast } from '../../utils/toasts';

const DECISIONS = {
  dismiss: { sendDecision: dismissMessageReport, variant: 'secondary', confirmVariant: 'primary' },
  remove: { sendDecision: removeMessage, variant: 'destructive', confirmVariant: 'destructive' },
} as const;

type ReportDecisionButtonProps = { messageId: string; decision: keyof typeof DECISIONS };

export function ReportDecisionButton({
  messageId,
  decision,
}: ReportDecisionButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refreshThreads = useRefreshThreads();
  const { sendDecision, variant, confirmVariant } = DECISIONS[decision];
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    // A refusal means that another manager decided first, so the list is refetched then too.
    await sendDecision(messageId).finally(refreshThreads);
    showToast(t(`chats.reports.${decision}.done`));
  });

  return (
    <>
      <Button
        variant={variant}
        label={t(`chats.reports.${decision}.label`)}
        isDisabled={!isOnline}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`chats.reports.${decision}.title`)}
        message={t(`chats.reports.${decision}.message`)}
        confirmLabel={t(`chats.reports.${decision}.confirm`)}
        confirmVariant={confirmVariant}
      />
    </>
  );
}
