import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../types/billing';
import { formatAmount, toCents } from '../../../utils/money';
import { joinDetails } from '../../../utils/text';
import { Amount, Card, Divider, ListRow } from '../../common';
import { InvoiceTaxRows } from './InvoiceTaxRows';

type InvoiceLineListProps = { invoice: Pick<Invoice, 'lines' | 'taxes' | 'amount' | 'currency'> };

export function InvoiceLineList({ invoice }: InvoiceLineListProps): React.JSX.Element {
  const { t } = useTranslation();
  const { lines, taxes, amount, currency } = invoice;

  function describeQuantity({ qty, price }: Invoice['lines'][number]): string | null {
    const isSingleDiscount = qty === 1 && toCents(price) < 0n;
    return isSingleDiscount
      ? null
      : t('invoices.quantityAndPrice', { quantity: qty, price: formatAmount(price, currency) });
  }

  return (
    <Card title={t('invoices.items')}>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.title}
          titleVariant="label"
          subtitle={joinDetails(
            describeQuantity(line),
            line.taxRate && t('taxes.included', { rate: line.taxRate }),
          )}
          trailing={<Amount amount={line.total} currency={currency} variant="label" />}
        />
      ))}
      <Divider />
      <ListRow
        title={t('invoices.total')}
        trailing={<Amount amount={amount} currency={currency} variant="button" color="link" />}
      />
      <InvoiceTaxRows taxes={taxes} currency={currency} />
    </Card>
  );
}
