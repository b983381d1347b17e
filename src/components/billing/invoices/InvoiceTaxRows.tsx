import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../types/billing';
import { formatAmount } from '../../../utils/money';
import { DetailRow } from '../../common';

type InvoiceTaxRowsProps = Pick<Invoice, 'taxes' | 'currency'>;

export function InvoiceTaxRows({ taxes = [], currency }: InvoiceTaxRowsProps): React.JSX.Element {
  const { t } = useTranslation();
  return (
    <>
      {taxes.map(({ rate, netAmount, taxAmount }) => (
        <Fragment key={rate}>
          <DetailRow
            label={t('taxes.netAmount', { rate })}
            value={formatAmount(netAmount, currency)}
          />
          <DetailRow
            label={t('taxes.taxAmount', { rate })}
            value={formatAmount(taxAmount, currency)}
          />
        </Fragment>
      ))}
    </>
  );
}
