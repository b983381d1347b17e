import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useInvoiceBatches } from '../../../hooks/billing/batches/useInvoiceBatches';
import type { Invoice } from '../../../types/billing';
import { replaceScreen } from '../../../utils/navigation';
import { Overline } from '../../common';
import { InvoiceBatchCard } from './InvoiceBatchCard';

type RelatedBatchProps = { invoice: Invoice };

/** Links to the batch of `invoice`, while that has other invoices to void. */
export function RelatedBatch({ invoice }: RelatedBatchProps): React.JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const batch = useInvoiceBatches({ section: invoice.section, invoiceId: invoice.id }).data?.[0];

  if (!batch || batch.voidableCount < 2) {
    return null;
  }
  return (
    <>
      <Overline>{t('billing.batches.related')}</Overline>
      <InvoiceBatchCard
        batch={batch}
        onPress={() => replaceScreen(navigation, 'InvoiceBatch', { batchId: batch.id })}
      />
    </>
  );
}
