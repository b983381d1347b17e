import { useServerConfig } from '../../../hooks/common/useServerConfig';
import { formatAmount, toCents } from '../../../utils/money';
import { DetailRow } from '../../common';

type ChangeRowProps = { label: string; amount: string; isDeducted: boolean };

/** Shows what an amount adds to, or takes from, the sum that is owed. */
export function ChangeRow({ label, amount, isDeducted }: ChangeRowProps): React.JSX.Element {
  const { currency } = useServerConfig();
  const changeCents = isDeducted ? -toCents(amount) : toCents(amount);
  const sign = changeCents < 0n ? '−' : '+';
  const magnitude = formatAmount(amount.replace('-', ''), currency);
  return <DetailRow label={label} value={changeCents === 0n ? magnitude : sign + magnitude} />;
}
