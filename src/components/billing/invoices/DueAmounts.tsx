import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceTotals } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { Amount, AppText } from '../../common';

type DueAmountsProps = { totals: InvoiceTotals };

/** The figures of a summary card: what is due soon, and under it what is due later. */
export function DueAmounts({ totals }: DueAmountsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { dueSoonAmount, dueLaterAmount, dueLaterCount } = totals;

  return (
    <>
      <Amount amount={dueSoonAmount} currency={currency} variant="display" color="onPrimary" />
      {dueLaterCount > 0 && (
        <AppText variant="caption" color="mutedOnPrimary">
          {t('dueDates.laterAmount', {
            amount: formatAmount(dueLaterAmount, currency),
            count: dueLaterCount,
          })}
        </AppText>
      )}
    </>
  );
}
