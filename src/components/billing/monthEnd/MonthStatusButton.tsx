import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useTranslation } from 'react-i18next';
import { useChangeMonthStatus } from '../../../hooks/billing/monthEnd/useMonthReport';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useConfirmedAction } from '../../../hooks/common/useConfirmedAction';
import type { SectionMonth } from '../../../types/monthEnd';
import { showToast } from '../../../utils/toasts';
import { Button, ConfirmDialog } from '../../common';

type MonthStatusButtonProps = { period: SectionMonth; action: 'close' | 'reopen' };

export function MonthStatusButton({ period, action }: MonthStatusButtonProps): React.JSX.Element {
  const { t } = useTranslation();
  const month = useCalendar().formatMonthName(period.month);
  const changeStatus = useChangeMonthStatus(period);
  const { openDialog, dialogProps } = useConfirmedAction(async () => {
    await changeStatus.mutateAsync(action);
    showToast(t(`monthEnd.${action}.done`));
  });

  return (
    <>
      <Button
        variant={action === 'close' ? 'primary' : 'secondary'}
        icon={action === 'close' ? Lock : LockOpen}
        label={t(`monthEnd.${action}.action`, { month })}
        onPress={openDialog}
      />
      <ConfirmDialog
        {...dialogProps}
        title={t(`monthEnd.${action}.title`, { month })}
        message={t(`monthEnd.${action}.message`)}
        confirmLabel={t(`monthEnd.${action}.confirm`)}
        confirmVariant="primary"
      />
    </>
  );
}
