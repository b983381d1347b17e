import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useOpenInvoices } from '../../../hooks/billing/invoices/useInvoices';
import { useInvoiceSelection } from '../../../hooks/billing/payments/useInvoiceSelection';
import { usePayInvoices } from '../../../hooks/billing/payments/usePayment';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Section } from '../../../types/api';
import type { InvoiceScope } from '../../../types/billing';
import { getTransferRoute } from '../../../utils/billing/transfers';
import { getErrorMessage } from '../../../utils/errorMessages';
import {
  Amount,
  AppText,
  Banner,
  BottomSheet,
  ChipGroup,
  Divider,
  ListRow,
  QueryFallback,
} from '../../common';
import { InvoiceOptions } from './InvoiceOptions';
import { PaymentButtons } from './PaymentButtons';

type PayAllSheetProps = {
  scope: InvoiceScope;
  showsAccount: boolean;
  /** The link path that the checkout returns to. */
  returnPath: string;
  onDismiss: () => void;
};

export function PayAllSheet({
  scope,
  showsAccount,
  returnPath,
  onDismiss,
}: PayAllSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency, limits } = useServerConfig();
  const limit = limits.paymentMaxInvoiceCount;
  const invoicesQuery = useOpenInvoices(scope, limit);
  const payInvoices = usePayInvoices(returnPath);
  const openInvoices = invoicesQuery.data;
  const selection = useInvoiceSelection(openInvoices);
  const { section, selectedInvoices, total } = selection;
  const selectedIds = selectedInvoices.map(invoice => invoice.id);
  const unconfirmedTitles = selectedInvoices
    .filter(invoice => invoice.hasUnconfirmedPayment)
    .map(invoice => invoice.title);

  function openTransfer(selectedSection: Section): void {
    onDismiss();
    navigation.navigate('BankTransfer', getTransferRoute(selectedSection, selectedInvoices));
  }

  const footer = section && (
    <>
      <Divider />
      {payInvoices.error && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(payInvoices.error)} />
      )}
      <ListRow
        title={t('payments.payAll.selected', { count: selectedIds.length })}
        trailing={<Amount amount={total} currency={currency} variant="heading" color="link" />}
      />
      <PaymentButtons
        section={section}
        amount={total}
        currency={currency}
        isDisabled={selectedIds.length === 0}
        isLoading={payInvoices.isPending}
        onPress={() => payInvoices.mutate(selectedIds, { onSuccess: onDismiss })}
        onPayByTransfer={() => openTransfer(section)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t('payments.payAll.title')}
      footer={invoicesQuery.data && footer}
      onDismiss={onDismiss}
    >
      {!invoicesQuery.data && <QueryFallback query={invoicesQuery} blockHeights={[56, 56, 56]} />}
      {unconfirmedTitles.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('payments.unconfirmedTitle')}
          message={t('payments.payAll.unconfirmedMessage', {
            titles: unconfirmedTitles.join(', '),
          })}
        />
      )}
      {selection.sections.length > 1 && (
        <>
          <AppText color="mutedText">{t('payments.payAll.sectionHint')}</AppText>
          <ChipGroup
            label={t('invoices.filterByAccount')}
            options={selection.sections.map(value => ({ value, label: t(`sections.${value}`) }))}
            value={section}
            onChange={selection.selectSection}
          />
        </>
      )}
      <InvoiceOptions selection={selection} showsAccount={showsAccount} />
      {openInvoices?.some(invoice => invoice.status === 'pending') && (
        <AppText variant="caption" color="mutedText">
          {t('payments.payAll.pendingHint')}
        </AppText>
      )}
      {invoicesQuery.hasMore && (
        <AppText variant="caption" color="mutedText">
          {t('payments.payAll.limitHint', { limit })}
        </AppText>
      )}
    </BottomSheet>
  );
}
