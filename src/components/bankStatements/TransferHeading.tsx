import { useTranslation } from 'react-i18next';
import { useCalendar } from '../../hooks/common/useCalendar';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { BankTransfer } from '../../types/bankStatements';
import { isPositiveAmount } from '../../utils/money';
import { joinDetails } from '../../utils/text';
import { Amount, ListRow } from '../common';

type TransferHeadingProps = { transfer: BankTransfer; isClamped?: boolean };

/** The payer, the date, the text and the amount, as the bank reported them. */
export function TransferHeading({ transfer, isClamped }: TransferHeadingProps): React.JSX.Element {
  const { t } = useTranslation();
  const calendar = useCalendar();
  const { currency } = useServerConfig();
  const { payerName, bookedOn, text, amount } = transfer;

  return (
    <ListRow
      isClamped={isClamped}
      title={payerName ?? t('bankTransfers.transfer')}
      subtitle={joinDetails(
        calendar.formatShortDate(bookedOn),
        text ? t('bankTransfers.quotedText', { text }) : t('bankTransfers.noText'),
      )}
      trailing={
        <Amount
          amount={amount}
          currency={currency}
          variant="button"
          color={isPositiveAmount(amount) ? 'link' : 'danger'}
        />
      }
    />
  );
}
