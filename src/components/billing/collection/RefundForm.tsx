import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRecordRefund } from '../../../hooks/billing/collection/usePostings';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Receivables, RefundFields } from '../../../types/collection';
import { readTypedAmount } from '../../../utils/billing/paymentPlan';
import { formatAmount, isPositiveAmount } from '../../../utils/money';
import { closeScreen } from '../../../utils/navigation';
import { joinDetails } from '../../../utils/text';
import { showToast } from '../../../utils/toasts';
import { AppText, Card, DetailRow, FormLayout, ScreenHeader } from '../../common';
import { AmountField } from './AmountField';
import { MethodField } from './MethodField';
import { NoteField } from './NoteField';

type RefundFormProps = { receivables: Receivables };

export function RefundForm({ receivables }: RefundFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useServerConfig();
  const { account, refundDueAmount, creditAmount } = receivables;
  const recordRefund = useRecordRefund(account.id);
  const form = useForm<Required<RefundFields>>({
    defaultValues: {
      method: 'bank_transfer',
      amount: [refundDueAmount, creditAmount].find(isPositiveAmount) ?? '',
      note: '',
    },
  });
  const amount = readTypedAmount(useWatch({ control: form.control, name: 'amount' }));

  async function submitRefund({ method, note }: Required<RefundFields>): Promise<void> {
    await recordRefund.mutateAsync({ method, amount, note: note.trim() || undefined });
    showToast(t('collection.refund.done'));
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t('collection.refund.title')}
          subtitle={joinDetails(account.name, account.className)}
        />
      }
      submitLabel={
        isPositiveAmount(amount)
          ? t('collection.refund.submit', { amount: formatAmount(amount, currency) })
          : t('collection.refund.title')
      }
      onSubmit={submitRefund}
    >
      <Card title={t('collection.refund.available')}>
        <DetailRow
          label={t('invoices.refundDue')}
          value={formatAmount(refundDueAmount, currency)}
        />
        <DetailRow label={t('collection.credit')} value={formatAmount(creditAmount, currency)} />
      </Card>
      <Card>
        <MethodField
          control={form.control}
          name="method"
          methods={['bank_transfer', 'cash', 'online']}
        />
        <AmountField control={form.control} name="amount" />
        <NoteField
          control={form.control}
          name="note"
          label={t('collection.optionalNote')}
          hint={t('collection.noteHint')}
        />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t('collection.refund.explanation')}
      </AppText>
    </FormLayout>
  );
}
