import { useTranslation } from 'react-i18next';
import { PaymentForm } from '../../../components/billing/collection/PaymentForm';
import { ReceivablesLoader } from '../../../components/billing/collection/ReceivablesLoader';
import type { ScreenProps } from '../../../types/navigation';

export function RecordAccountPaymentScreen({
  route,
}: ScreenProps<'RecordAccountPayment'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId, ...defaults } = route.params;
  return (
    <ReceivablesLoader
      accountId={accountId}
      title={t('collection.payment.title')}
      renderForm={receivables => <PaymentForm receivables={receivables} defaults={defaults} />}
    />
  );
}
