import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePaymentHorizon } from '../../../hooks/billing/invoices/usePaymentHorizon';
import type { InvoiceSelection } from '../../../hooks/billing/payments/useInvoiceSelection';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { Invoice } from '../../../types/billing';
import { isPartPaid } from '../../../utils/billing/invoiceAmounts';
import { describeOwnInvoice } from '../../../utils/billing/invoices';
import { Amount, Badge, Button, OptionRow, Overline } from '../../common';

type InvoiceOptionsProps = { selection: InvoiceSelection; showsAccount: boolean };

/** The checkboxes of Pay all. Invoices that are due later form a second group. */
export function InvoiceOptions({
  selection,
  showsAccount,
}: InvoiceOptionsProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { dayCount, isDueLater } = usePaymentHorizon();
  const { invoices, selectedInvoices, setSelected } = selection;
  const dueSoonInvoices = invoices.filter(invoice => !isDueLater(invoice));
  const dueLaterInvoices = invoices.filter(isDueLater);
  const isSelected = (invoice: Invoice): boolean => selectedInvoices.includes(invoice);
  const areAllLaterSelected = dueLaterInvoices.every(isSelected);

  function renderOption(invoice: Invoice): React.JSX.Element {
    return (
      <OptionRow
        key={invoice.id}
        role="checkbox"
        title={invoice.title}
        subtitle={describeOwnInvoice(invoice, calendar, showsAccount)}
        trailing={
          <>
            <Amount amount={invoice.amountDue} currency={invoice.currency} variant="label" />
            {isPartPaid(invoice) && <Badge label={t('invoices.status.part_paid')} tone="info" />}
          </>
        }
        isClamped
        isSelected={isSelected(invoice)}
        onPress={() => setSelected([invoice], !isSelected(invoice))}
      />
    );
  }

  if (dueLaterInvoices.length === 0) {
    return <View>{dueSoonInvoices.map(renderOption)}</View>;
  }
  return (
    <View>
      <Overline>
        {t(dueSoonInvoices.length > 0 ? 'dueDates.soon' : 'dueDates.nothingSoon', { dayCount })}
      </Overline>
      {dueSoonInvoices.map(renderOption)}
      <View style={styles.heading}>
        <Overline>{t('dueDates.later')}</Overline>
        <Button
          variant="text"
          label={t(areAllLaterSelected ? 'dueDates.clearLater' : 'dueDates.selectLater')}
          onPress={() => setSelected(dueLaterInvoices, !areAllLaterSelected)}
        />
      </View>
      {dueLaterInvoices.map(renderOption)}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
