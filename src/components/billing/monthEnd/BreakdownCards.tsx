import { useTranslation } from 'react-i18next';
import { useServerConfig } from '../../../hooks/common/useServerConfig';
import type { MonthReport } from '../../../types/monthEnd';
import { formatAmount } from '../../../utils/money';
import { Card, DetailRow } from '../../common';

type BreakdownCardsProps = { report: MonthReport };

/** The money received by method and the tax by rate. A card without rows is left out. */
export function BreakdownCards({ report }: BreakdownCardsProps): React.JSX.Element {
  const { t } = useTranslation();
  const { currency } = useServerConfig();
  const { receivedByMethod, taxes } = report;

  return (
    <>
      {receivedByMethod.length > 0 && (
        <Card title={t('monthEnd.receivedBy')}>
          {receivedByMethod.map(({ method, amount }) => (
            <DetailRow
              key={method}
              label={t(`monthEnd.methods.${method}`)}
              value={formatAmount(amount, currency)}
            />
          ))}
        </Card>
      )}
      {taxes.length > 0 && (
        <Card title={t('monthEnd.tax')}>
          {taxes.map(({ rate, netAmount, taxAmount }) => (
            <DetailRow
              key={rate}
              label={t('monthEnd.taxRow', { rate, amount: formatAmount(netAmount, currency) })}
              value={formatAmount(taxAmount, currency)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
