import BellRing from 'lucide-react-native/icons/bell-ring';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBankStatementSummary } from '../../../hooks/bankStatements/useBankStatements';
import {
  useReminderRun,
  useSendOverdueReminders,
} from '../../../hooks/billing/collection/useCollection';
import { useOnChange } from '../../../hooks/common/useOnChange';
import type { BillingSection } from '../../../types/billing';
import { countWaitingTransfers } from '../../../utils/bankStatements/statements';
import { showToast } from '../../../utils/toasts';
import { Banner, Button, ConfirmDialog } from '../../common';
import { ReminderProgress } from './ReminderProgress';

type OverdueRemindersButtonProps = { section: BillingSection };

export function OverdueRemindersButton({
  section,
}: OverdueRemindersButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const sendOverdueReminders = useSendOverdueReminders();
  const [isConfirming, setIsConfirming] = useState(false);
  const run = useReminderRun(section);
  const waitingCount = countWaitingTransfers(useBankStatementSummary(section));

  useOnChange(run && Number(run.isRunning), () => {
    if (run?.isRunning === false) {
      showToast(t('billing.remindAll.done', { count: run.sentCount }));
    }
  });

  function sendReminders(): void {
    setIsConfirming(false);
    sendOverdueReminders.mutate(section, {
      onSuccess: ({ invoiceCount: count, isQueued }) =>
        showToast(t(isQueued ? 'billing.remindAll.queued' : 'billing.remindAll.done', { count })),
    });
  }

  if (run?.isRunning) {
    return <ReminderProgress run={run} />;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={BellRing}
        label={t('billing.remindAll.action')}
        isLoading={sendOverdueReminders.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('billing.remindAll.title')}
        message={t('billing.remindAll.message')}
        confirmLabel={t('billing.remindAll.confirm')}
        confirmVariant="primary"
        onConfirm={sendReminders}
        onDismiss={() => setIsConfirming(false)}
      >
        {waitingCount > 0 && (
          <Banner
            icon={TriangleAlert}
            tone="warning"
            message={t('bankStatements.reminderWarning', { count: waitingCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
