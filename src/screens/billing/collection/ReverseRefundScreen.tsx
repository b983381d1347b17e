import { useTranslation } from 'react-i18next';
import { ReversalForm } from '../../../components/billing/collection/ReversalForm';
import { ScreenFallback } from '../../../components/common';
import { useReverseRefund } from '../../../hooks/billing/collection/usePostings';
import { useRefund } from '../../../hooks/billing/collection/useReceivables';
import type { ScreenProps } from '../../../types/navigation';

export function ReverseRefundScreen({ route }: ScreenProps<'ReverseRefund'>): React.JSX.Element {
  const { t } = useTranslation();
  const { accountId, refundId } = route.params;
  const refundQuery = useRefund(accountId, refundId);
  const reverseRefund = useReverseRefund(accountId, refundId);

  if (!refundQuery.data) {
    return <ScreenFallback title={t('collection.refundReversal.title')} query={refundQuery} />;
  }
  return (
    <ReversalForm
      action="refundReversal"
      accountId={accountId}
      record={refundQuery.data}
      onSubmit={reverseRefund.mutateAsync}
    />
  );
}
