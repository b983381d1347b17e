import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../hooks/common/useServerConfig';
import type { InvoiceFormValues } from '../../types/billing';
import { sumDraftLines, toDraftLines } from '../../utils/invoices/invoiceForm';
import { toCents } from '../../utils/money';
import { Amount, ListRow } from '../common';

type InvoiceFormTotalProps = { control: Control<InvoiceFormValues>; label: string };

export function InvoiceFormTotal({ control, label }: InvoiceFormTotalProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const lines = useWatch({ control, name: 'lines' });
  const total = sumDraftLines(toDraftLines(lines));
  const isNegative = toCents(total) < 0;

  return (
    <ListRow
      title={label}
      subtitle={isNegative ? t('fieldErrors.negative_total') : undefined}
      trailing={
        <Amount
          amount={total}
          currency={currency}
          variant="heading"
          color={isNegative ? 'danger' : 'link'}
        />
      }
    />
  );
}
