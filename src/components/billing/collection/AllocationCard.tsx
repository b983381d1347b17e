import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type {
  OpenInvoice,
  PaymentFormValues,
  PaymentPlan,
  PlannedAllocation,
  Receivables,
} from '../../../types/collection';
import { getAccountShortName } from '../../../utils/memberships/memberships';
import {
  formatAmount,
  isPositiveAmount,
  multiplyAmount,
  subtractAmount,
  sumAmounts,
} from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { Amount, AppText, Card, Divider, ListRow, Overline, Touchable } from '../../common';
import { AllocationField } from './AllocationField';
import { SiblingPicker } from './SiblingPicker';

type AllocationCardProps = {
  form: UseFormReturn<PaymentFormValues>;
  receivables: Receivables;
  /** The invoices that the payment can go to. */
  invoices: OpenInvoice[];
  plan: PaymentPlan;
  /** False when the screen has its own way to choose accounts. */
  offersSiblings?: boolean;
};

/** Shows where a payment goes, and lets the manager change that. */
export function AllocationCard({
  form,
  receivables,
  invoices,
  plan,
  offersSiblings = true,
}: AllocationCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { isManual, siblingIds } = useWatch({ control: form.control, name: 'choice' });
  const { section, account, siblings } = receivables;
  const { explicitAllocations, implicitAllocations, creditAmount } = plan;
  const excessAmount = multiplyAmount(creditAmount, -1);
  const hasRemainder = implicitAllocations.length > 0 || isPositiveAmount(creditAmount);

  function toggleManualMode(): void {
    const typedAmounts = Object.fromEntries(
      receivables.invoices.map(({ id }) => [
        id,
        explicitAllocations.find(({ invoice }) => invoice.id === id)?.amount ?? '',
      ]),
    );
    form.clearErrors('choice');
    form.setValue('choice', { siblingIds, typedAmounts, isManual: !isManual });
  }

  function getAccountName({ billingAccountId }: OpenInvoice): string | null {
    const { name } = siblings.find(({ id }) => id === billingAccountId) ?? account;
    return siblingIds.length > 0 ? getAccountShortName(section, name) : null;
  }

  function renderAllocation({ invoice, amount }: PlannedAllocation): ReactNode {
    const remainingAmount = subtractAmount(invoice.amountDue, amount);
    const outcome = isPositiveAmount(remainingAmount)
      ? t('collection.allocation.stillDue', { amount: formatAmount(remainingAmount, currency) })
      : t('collection.allocation.paidInFull');
    return (
      <ListRow
        key={invoice.id}
        title={invoice.title}
        titleVariant="label"
        subtitle={joinDetails(getAccountName(invoice) ?? invoice.number, outcome)}
        trailing={<Amount amount={amount} currency={currency} variant="label" />}
      />
    );
  }

  return (
    <Card>
      <View style={styles.header}>
        <Overline>{t('collection.allocation.title')}</Overline>
        {invoices.length > 0 && (
          <Touchable onPress={toggleManualMode} style={styles.modeButton}>
            <AppText variant="label" color="link">
              {t(isManual ? 'collection.allocation.reset' : 'collection.allocation.change')}
            </AppText>
          </Touchable>
        )}
      </View>
      {isManual
        ? invoices.map(invoice => (
            <AllocationField
              key={invoice.id}
              control={form.control}
              invoice={invoice}
              accountName={getAccountName(invoice)}
            />
          ))
        : explicitAllocations.map(renderAllocation)}
      {isManual && hasRemainder && <Overline>{t('collection.allocation.remainder')}</Overline>}
      {implicitAllocations.map(renderAllocation)}
      {isPositiveAmount(creditAmount) && (
        <ListRow
          title={t('collection.credit')}
          titleVariant="label"
          subtitle={joinDetails(
            getAccountShortName(section, account.name),
            t('collection.allocation.creditHint'),
          )}
          trailing={<Amount amount={creditAmount} currency={currency} variant="label" />}
        />
      )}
      {isPositiveAmount(excessAmount) && (
        <AppText role="alert" variant="captionMedium" color="danger">
          {t('collection.allocation.excess', { amount: formatAmount(excessAmount, currency) })}
        </AppText>
      )}
      {!isManual && explicitAllocations.length === 0 && !hasRemainder && (
        <AppText variant="caption" color="mutedText">
          {t('collection.allocation.empty', {
            count: invoices.length,
            amount: formatAmount(sumAmounts(invoices.map(invoice => invoice.amountDue)), currency),
          })}
        </AppText>
      )}
      {offersSiblings && siblings.length > 0 && (
        <>
          <Divider />
          <SiblingPicker control={form.control} receivables={receivables} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  modeButton: { alignItems: 'flex-end', justifyContent: 'center', marginVertical: -spacing.md },
});
