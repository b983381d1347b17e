import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { SchoolClass } from '../../../types/memberships';
import { formatAmount, multiplyAmount } from '../../../utils/money';
import { ConfirmDialog } from '../../common';

type ClassInvoicesDialogProps = {
  schoolClass: SchoolClass;
  invoiceAmount: string;
  onResolve: (isConfirmed: boolean) => void;
};

export function ClassInvoicesDialog({
  schoolClass,
  invoiceAmount,
  onResolve,
}: ClassInvoicesDialogProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const count = schoolClass.studentCount;

  return (
    <ConfirmDialog
      isVisible
      title={t('billing.issue.classDialog.title', { count })}
      message={t('billing.issue.classDialog.message', {
        name: schoolClass.name,
        amount: formatAmount(invoiceAmount, currency),
        total: formatAmount(multiplyAmount(invoiceAmount, count), currency),
      })}
      confirmLabel={t('billing.issue.classDialog.confirm', { count })}
      confirmVariant="accent"
      onConfirm={() => onResolve(true)}
      onDismiss={() => onResolve(false)}
    />
  );
}
