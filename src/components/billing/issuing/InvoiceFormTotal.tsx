import { useWatch, type Control } from 'react-hook-form';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { InvoiceFormValues } from '../../../types/billing';
import { sumLines, validateTotal } from '../../../utils/billing/invoiceForm';
import { Amount, ListRow } from '../../common';

type InvoiceFormTotalProps = { control: Control<InvoiceFormValues>; label: string };

export function InvoiceFormTotal({ control, label }: InvoiceFormTotalProps): React.JSX.Element {
  const { currency } = useServerConfig();
  const lines = useWatch({ control, name: 'lines' });
  const total = sumLines(lines);
  const totalError = validateTotal(total);

  return (
    <ListRow
      title={label}
      subtitle={totalError}
      trailing={
        <Amount
          amount={total}
          currency={currency}
          variant="heading"
          color={totalError ? 'danger' : 'link'}
        />
      }
    />
  );
}
