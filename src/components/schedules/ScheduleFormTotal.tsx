import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { ScheduleFormValues } from '../../types/schedules';
import { sumLines, validateTotal } from '../../utils/billing/invoiceForm';
import { formatAmount, multiplyAmount } from '../../utils/money';
import { Amount, ListRow } from '../common';

type ScheduleFormTotalProps = { control: Control<ScheduleFormValues>; closedPeriodCount: number };

export function ScheduleFormTotal({
  control,
  closedPeriodCount,
}: ScheduleFormTotalProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const [lines, priceKind, dateKind, monthCount, chosenDates] = useWatch({
    control,
    name: ['lines', 'priceKind', 'dateKind', 'monthCount', 'chosenDates'],
  });
  const amount = sumLines(lines);
  const totalError = validateTotal(amount);
  const typedMonthCount = /^\d{1,3}$/.test(monthCount.trim()) ? Number(monthCount) : 0;
  const count = dateKind === 'monthly' ? typedMonthCount : chosenDates.length;
  const caption =
    priceKind === 'total'
      ? t('schedules.form.dividedInto', { count: closedPeriodCount + count })
      : t('schedules.form.repeatedTotal', {
          count,
          total: formatAmount(multiplyAmount(amount, count), currency),
        });

  return (
    <ListRow
      title={t(`schedules.form.totals.${priceKind}`)}
      subtitle={totalError ?? caption}
      trailing={
        <Amount
          amount={amount}
          currency={currency}
          variant="heading"
          color={totalError ? 'danger' : 'link'}
        />
      }
    />
  );
}
