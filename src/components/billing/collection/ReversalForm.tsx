import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { useBillingAccount } from '../../../hooks/memberships/useBillingAccounts';
import type { Refund } from '../../../types/collection';
import { formatAmount } from '../../../utils/money';
import { closeScreen } from '../../../utils/navigation';
import { joinDetails } from '../../../utils/text';
import { showToast } from '../../../utils/toasts';
import { Amount, AppText, Card, DetailRow, Divider, FormLayout, ScreenHeader } from '../../common';
import { NoteField } from './NoteField';

type ReversalFormProps = PropsWithChildren<{
  action: 'paymentReversal' | 'refundReversal';
  accountId: string;
  record: Pick<Refund, 'amount' | 'method' | 'note'>;
  /** The record covers several accounts. */
  isShared?: boolean;
  onSubmit: (reason: string) => Promise<unknown>;
}>;

/** `children` are further details of the payment or the refund. */
export function ReversalForm({
  action,
  accountId,
  record,
  isShared = false,
  onSubmit,
  children,
}: ReversalFormProps): React.JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { currency } = useServerConfig();
  const { data: account } = useBillingAccount(accountId);
  const form = useForm({ defaultValues: { reason: '' } });

  async function submitReversal({ reason }: { reason: string }): Promise<void> {
    await onSubmit(reason);
    showToast(t(`collection.${action}.done`));
    closeScreen(navigation);
  }

  return (
    <FormLayout
      form={form}
      header={
        <ScreenHeader
          title={t(`collection.${action}.title`)}
          subtitle={joinDetails(account?.name, account?.className)}
        />
      }
      submitLabel={t('collection.reverse', { amount: formatAmount(record.amount, currency) })}
      submitVariant="destructive"
      onSubmit={submitReversal}
    >
      <Card title={t(`collection.${action}.heading`)}>
        <Amount amount={record.amount} currency={currency} variant="display" color="link" />
        <Divider />
        {children}
        <DetailRow
          label={t('collection.method')}
          value={t(`collection.methods.${record.method}`)}
        />
        <DetailRow label={t('collection.note')} value={record.note} />
      </Card>
      <Card>
        <NoteField
          control={form.control}
          name="reason"
          label={t('billing.reason')}
          hint={t(isShared ? 'collection.sharedNoteHint' : 'collection.noteHint')}
          isRequired
        />
      </Card>
      <AppText variant="caption" color="mutedText" align="center">
        {t(`collection.${action}.explanation`)}
      </AppText>
    </FormLayout>
  );
}
