import ChartPie from 'lucide-react-native/icons/chart-pie';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Landmark from 'lucide-react-native/icons/landmark';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAcceptsTransfers } from '../../../hooks/billing/issuers/useIssuer';
import { usePayInvoice } from '../../../hooks/billing/payments/usePayment';
import { useCalendar } from '../../../hooks/common/useCalendar';
import type { InvoiceDetail } from '../../../types/billing';
import { validatePartAmount } from '../../../utils/billing/payments';
import { getErrorMessage } from '../../../utils/errorMessages';
import {
  formatAmount,
  multiplyDecimals,
  parseTypedAmount,
  subtractAmount,
} from '../../../utils/money';
import {
  Banner,
  BottomSheet,
  Divider,
  FormTextField,
  IconTile,
  ListRow,
  MenuRows,
} from '../../common';
import { PayButton } from './PayButton';

/** Two parents usually pay half each. */
const SUGGESTED_SHARE = '0.5';

type OtherWaysSheetProps = {
  invoice: InvoiceDetail;
  onPayByTransfer: () => void;
  onDismiss: () => void;
};

/** Offers a bank transfer, and an online payment of a part. */
export function OtherWaysSheet({
  invoice,
  onPayByTransfer,
  onDismiss,
}: OtherWaysSheetProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { amountDue, currency, dueDate } = invoice;
  const acceptsTransfers = useAcceptsTransfers(invoice.section);
  const payInvoice = usePayInvoice(invoice.id);
  const { control, handleSubmit } = useForm({
    defaultValues: { amountText: multiplyDecimals(amountDue, SUGGESTED_SHARE) },
  });
  const amountText = useWatch({ control, name: 'amountText' });
  const amount = parseTypedAmount(amountText) ?? '0.00';
  const isOverdue = dueDate < calendar.getToday();
  const submitPayment = handleSubmit(() => payInvoice.mutate({ amount }, { onSuccess: onDismiss }));

  function describeRemainder(): string | undefined {
    if (validatePartAmount(amountText, invoice)) {
      return undefined;
    }
    const remainder = formatAmount(subtractAmount(amountDue, amount), currency);
    return amount === amountDue
      ? t('payments.part.noRemainder')
      : t('payments.part.remainder', { amount: remainder });
  }

  const footer = (
    <>
      {payInvoice.error && (
        <Banner icon={CircleAlert} tone="danger" message={getErrorMessage(payInvoice.error)} />
      )}
      <PayButton
        amount={amount}
        currency={currency}
        isLoading={payInvoice.isPending}
        onPress={submitPayment}
      />
    </>
  );

  return (
    <BottomSheet isVisible title={t('payments.otherWays')} footer={footer} onDismiss={onDismiss}>
      {acceptsTransfers && (
        <View>
          <MenuRows
            items={[
              {
                icon: Landmark,
                title: t('transfers.title'),
                subtitle: t('transfers.hint'),
                onPress: onPayByTransfer,
              },
            ]}
          />
          <Divider />
        </View>
      )}
      <ListRow
        leading={<IconTile icon={ChartPie} tone="info" />}
        title={t('payments.part.title')}
        subtitle={t(isOverdue ? 'payments.part.overdueExplanation' : 'payments.part.explanation', {
          amount: formatAmount(amountDue, currency),
          date: calendar.formatShortDate(dueDate),
        })}
      />
      <FormTextField
        control={control}
        name="amountText"
        label={t('payments.part.amount', { currency })}
        hint={describeRemainder()}
        rules={{ isRequired: true, validate: text => validatePartAmount(text, invoice) }}
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
      />
    </BottomSheet>
  );
}
