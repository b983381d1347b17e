import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { InvoiceBatchSummary } from '../../../components/billing/batches/InvoiceBatchSummary';
import { NoteField } from '../../../components/billing/collection/NoteField';
import {
  AppText,
  Banner,
  Card,
  FormLayout,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../../components/common';
import {
  useInvoiceBatch,
  useVoidInvoiceBatch,
} from '../../../hooks/billing/batches/useInvoiceBatches';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { ScreenProps } from '../../../types/navigation';
import { getBatchTitle } from '../../../utils/billing/invoiceBatches';
import { formatAmount } from '../../../utils/money';
import { showToast } from '../../../utils/toasts';

export function InvoiceBatchScreen({ route }: ScreenProps<'InvoiceBatch'>): React.JSX.Element {
  const { t } = useTranslation();
  const { batchId } = route.params;
  const { currency } = useServerConfig();
  const batchQuery = useInvoiceBatch(batchId);
  const voidBatch = useVoidInvoiceBatch(batchId);
  const form = useForm({ defaultValues: { reason: '' } });

  async function voidInvoices({ reason }: { reason: string }): Promise<void> {
    const { invoiceCount: count, totalAmount } = await voidBatch.mutateAsync(reason);
    showToast(t('billing.batches.voided', { count, total: formatAmount(totalAmount, currency) }));
  }

  if (!batchQuery.data) {
    return <ScreenFallback title={t('billing.batches.title')} query={batchQuery} />;
  }
  const batch = batchQuery.data;
  const header = (
    <ScreenHeader title={getBatchTitle(batch)} subtitle={t('billing.batches.title')} />
  );

  if (batch.voidableCount === 0) {
    return (
      <ScreenLayout header={header}>
        <InvoiceBatchSummary batch={batch} />
        <Banner
          icon={CircleCheck}
          tone="neutral"
          message={t(
            batch.unpaidCount > 0 ? 'billing.batches.cannotVoid' : 'billing.batches.nothingToVoid',
          )}
        />
      </ScreenLayout>
    );
  }
  return (
    <FormLayout
      form={form}
      header={header}
      submitLabel={t('billing.batches.submit', { count: batch.voidableCount })}
      submitVariant="destructive"
      onSubmit={voidInvoices}
    >
      <StaleDataBanner query={batchQuery} />
      <InvoiceBatchSummary batch={batch} />
      {batch.pendingCount > 0 && (
        <Banner
          icon={Clock}
          tone="warning"
          message={t('billing.batches.pending', { count: batch.pendingCount })}
        />
      )}
      <Card title={t('billing.batches.voidHeading')}>
        <NoteField control={form.control} name="reason" label={t('billing.reason')} isRequired />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t('billing.batches.explanation')}
      </AppText>
    </FormLayout>
  );
}
