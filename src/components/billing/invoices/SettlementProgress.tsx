import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../config/theme';
import type { Invoice } from '../../../types/billing';
import { describeSettledAmount, getSettledAmount } from '../../../utils/billing/invoiceAmounts';
import { calculatePercent, isPositiveAmount } from '../../../utils/money';
import { AppText, ProgressBar } from '../../common';

type SettlementProgressProps = { invoice: Invoice };

/** Appears once a payment or a credit note has reduced the invoice. */
export function SettlementProgress({ invoice }: SettlementProgressProps): React.JSX.Element | null {
  const settledAmount = getSettledAmount(invoice);
  if (!isPositiveAmount(settledAmount)) {
    return null;
  }

  const description = describeSettledAmount(invoice);
  return (
    <View style={styles.progress}>
      <ProgressBar
        label={description}
        percent={calculatePercent(settledAmount, invoice.amount)}
        color="accent"
      />
      <AppText variant="caption" color="mutedText">
        {description}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs, marginTop: spacing.xs },
});
