import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { SavePreview } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { ConfirmDialog } from '../../common';

type ImmediateIssuesDialogProps = {
  preview: SavePreview;
  onResolve: (isConfirmed: boolean) => void;
};

/** Names the invoices that saving a schedule or a rent will issue at once. */
export function ImmediateIssuesDialog({
  preview: { immediateIssues },
  onResolve,
}: ImmediateIssuesDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const count = immediateIssues.reduce((sum, { invoiceCount }) => sum + invoiceCount, 0);
  const lines = immediateIssues.map(({ dueDate, invoiceCount, totalAmount }) =>
    t('schedules.immediate.line', {
      count: invoiceCount,
      total: formatAmount(totalAmount, currency),
      date: calendar.formatShortDate(dueDate),
    }),
  );

  return (
    <ConfirmDialog
      isVisible
      title={t('schedules.immediate.title', { count })}
      message={lines.join('\n')}
      confirmLabel={t(
        count > 0 ? 'schedules.immediate.confirm' : 'schedules.immediate.confirmEmpty',
      )}
      confirmVariant="accent"
      dismissLabel={t('common.discardDialog.dismiss')}
      onConfirm={() => onResolve(true)}
      onDismiss={() => onResolve(false)}
    />
  );
}
