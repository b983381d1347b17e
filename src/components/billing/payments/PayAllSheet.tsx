import CircleAlert from 'lucide-react-native/icons/circle-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenInvoices } from '../../../hooks/billing/invoices/useInvoices';
import { useInvoiceSelection } from '../../../hooks/billing/payments/useInvoiceSelection';
import { usePayInvoices } from '../../../hooks/billing/payments/usePayment';
import { useCalendar } from '../../../hooks/common/useCalendar';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceScope } from '../../../types/billing';
import { describeOwnInvoice } from '../../../utils/billing/invoices';
import { getErrorMessage } from '../../../utils/errorMessages';
import {
  Amount,
  AppText,
  Banner,
  BottomSheet,
  ChipGroup,
  Divider,
  ListRow,
  OptionRow,
  QueryFallback,
} from '../../common';
import { PayButton } from './PayButton';

type PayAllSheetProps = { scope: InvoiceScope; showsAccount: boolean; onDismiss: () => void };

export function PayAllSheet({
  scope,
  showsAccount,
  onDismiss,
}: PayAllSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency, limits } = useServerConfig();
  const limit = limits.paymentMaxInvoiceCount;
  const invoicesQuery = useOpenInvoices(scope, limit);
  const payInvoices = usePayInvoices(scope.section);
  const openInvoices = invoicesQuery.data?.items;
  const selection = useInvoiceSelection(openInvoices);
  const { selectedInvoices, total } = selection;
  const selectedIds = selectedInvoices.map(invoice => invoice.id);
  const unconfirmedTitles = selectedInvoices
    .filter(invoice => invoice.hasUnconfirmedPayment)
    .map(invoice => invoice.title);

  const footer = (
    <>
      <Divider />
      {payInvoices.error && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(payInvoices.error)} />
      )}
      <ListRow
        title={t('payments.payAll.selected', { count: selectedIds.length })}
        trailing={<Amount amount={total} currency={currency} variant="heading" color="link" />}
      />
      <PayButton
        amount={total}
        currency={currency}
        isDisabled={selectedIds.length === 0}
        isLoading={payInvoices.isPending}
        onPress={() => payInvoices.mutate(selectedIds, { onSuccess: onDismiss })}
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
            value={selection.section}
            onChange={selection.selectSection}
          />
        </>
      )}
      <View>
        {selection.invoices.map(invoice => (
          <OptionRow
            key={invoice.id}
            role="checkbox"
            title={invoice.title}
            subtitle={describeOwnInvoice(invoice, calendar, showsAccount)}
            trailing={
              <Amount amount={invoice.amount} currency={invoice.currency} variant="label" />
            }
            isClamped
            isSelected={selectedIds.includes(invoice.id)}
            onPress={() => selection.toggleInvoice(invoice.id)}
          />
        ))}
      </View>
      {openInvoices?.some(invoice => invoice.status === 'pending') && (
        <AppText variant="caption" color="mutedText">
          {t('payments.payAll.pendingHint')}
        </AppText>
      )}
      {Boolean(invoicesQuery.data?.nextCursor) && (
        <AppText variant="caption" color="mutedText">
          {t('payments.payAll.limitHint', { limit })}
        </AppText>
      )}
    </BottomSheet>
  );
}
