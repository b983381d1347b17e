import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { InvoiceBatchCard } from '../../../components/billing/batches/InvoiceBatchCard';
import { EmptyState, PagedList, ScreenHeader, ScreenLayout } from '../../../components/common';
import { useInvoiceBatches } from '../../../hooks/billing/batches/useInvoiceBatches';
import type { ScreenProps } from '../../../types/navigation';

export function InvoiceBatchesScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceBatches'>): React.JSX.Element {
  const { t } = useTranslation();
  const { section } = route.params;
  const batchesQuery = useInvoiceBatches({ section });

  return (
    <ScreenLayout
      header={
        <ScreenHeader title={t('billing.batches.title')} subtitle={t(`sections.${section}`)} />
      }
      isScrollable={false}
    >
      <PagedList
        query={batchesQuery}
        renderItem={batch => (
          <InvoiceBatchCard
            batch={batch}
            onPress={() => navigation.navigate('InvoiceBatch', { batchId: batch.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Layers}
            title={t('billing.batches.emptyTitle')}
            message={t(
              section === 'school'
                ? 'billing.batches.emptySchoolMessage'
                : 'billing.batches.emptyMessage',
            )}
          />
        }
      />
    </ScreenLayout>
  );
}
