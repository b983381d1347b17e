import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { Debtor } from '../../../types/monthEnd';
import { formatAmount, toCents } from '../../../utils/money';
import { joinDetails, joinNames } from '../../../utils/text';
import { Amount, Card, DetailRow, Divider, ListRow } from '../../common';
import { DEBT_AGES } from './debtAges';

type DebtorCardProps = { debtor: Debtor; onPress: () => void };

export function DebtorCard({ debtor, onPress }: DebtorCardProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { name, className, payerNames, amount, debts } = debtor;

  return (
    <Card onPress={onPress}>
      <ListRow
        isClamped
        title={joinDetails(name, className)}
        subtitle={payerNames.length > 0 ? joinNames(payerNames) : undefined}
        trailing={<Amount amount={amount} currency={currency} variant="button" color="link" />}
      />
      <Divider />
      {DEBT_AGES.filter(({ age }) => toCents(debts[age]) > 0n).map(({ age, color }) => (
        <DetailRow
          key={age}
          label={t(`monthEnd.ages.${age}`)}
          value={formatAmount(debts[age], currency)}
          valueColor={color}
        />
      ))}
    </Card>
  );
}
