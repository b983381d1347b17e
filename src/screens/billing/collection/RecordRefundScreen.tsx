import { useTranslation } from 'react-i18next';
import { ReceivablesLoader } from '../../../components/billing/collection/ReceivablesLoader';
import { RefundForm } from '../../../components/billing/collection/RefundForm';
import type { ScreenProps } from '../../../types/navigation';

export function RecordRefundScreen({ route }: ScreenProps<'RecordRefund'>): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <ReceivablesLoader
      accountId={route.params.accountId}
      title={t('collection.refund.title')}
      renderForm={receivables => <RefundForm receivables={receivables} />}
    />
  );
}
