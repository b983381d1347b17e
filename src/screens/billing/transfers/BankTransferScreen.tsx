import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { TransferDetails } from '../../../components/billing/transfers/TransferDetails';
import {
  Banner,
  Button,
  EmptyState,
  ScreenFallback,
  ScreenHeader,
  ScreenLayout,
  StaleDataBanner,
} from '../../../components/common';
import { useTransferPlan } from '../../../hooks/billing/transfers/useTransferPlan';
import { useShareTransferText } from '../../../hooks/billing/transfers/useTransferSharing';
import type { ScreenProps } from '../../../types/navigation';
import { createShareText, describeTransferInvoices } from '../../../utils/billing/transfers';

export function BankTransferScreen({
  route,
  navigation,
}: ScreenProps<'BankTransfer'>): React.JSX.Element {
  const { t } = useTranslation();
  const invoiceIds = route.params.invoiceIds.split(',');
  const transferQuery = useTransferPlan(route.params.section, invoiceIds);
  const shareText = useShareTransferText();
  const title = t('transfers.title');

  if (!transferQuery.data) {
    return <ScreenFallback title={title} query={transferQuery} />;
  }
  const { invoices, transfer, isExact } = transferQuery.data;
  const omittedCount = invoiceIds.length - invoices.length;

  if (!transfer) {
    const reason = invoices.length === 0 ? 'nothingPayable' : 'noBankAccount';
    return (
      <ScreenLayout header={<ScreenHeader title={title} />} onRefresh={transferQuery.refetch}>
        <EmptyState
          icon={reason === 'nothingPayable' ? CircleCheck : Landmark}
          title={t(`transfers.${reason}.title`)}
          message={t(`transfers.${reason}.message`)}
          action={{ label: t('transfers.goBack'), onPress: navigation.goBack }}
        />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={<ScreenHeader title={title} subtitle={describeTransferInvoices(invoices)} />}
      footer={
        <Button
          variant="secondary"
          icon={Share}
          label={t('transfers.share')}
          onPress={() => shareText.mutate(createShareText(transfer, invoices))}
        />
      }
      onRefresh={transferQuery.refetch}
    >
      <StaleDataBanner query={transferQuery} />
      {omittedCount > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={t('transfers.omitted', { count: omittedCount })}
        />
      )}
      {!isExact && <Banner icon={TriangleAlert} tone="warning" message={t('transfers.inexact')} />}
      <TransferDetails transfer={transfer} invoices={invoices} />
    </ScreenLayout>
  );
}
